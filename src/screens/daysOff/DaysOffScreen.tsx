import { ScreenFrame } from '../../ui/ScreenFrame';

export function DaysOffScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
