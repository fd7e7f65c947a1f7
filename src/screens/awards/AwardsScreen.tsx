import { ScreenFrame } from '../../ui/ScreenFrame';

export function AwardsScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
