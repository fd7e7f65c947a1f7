import { ScreenFrame } from '../../ui/ScreenFrame';

export function StarterPlansScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
