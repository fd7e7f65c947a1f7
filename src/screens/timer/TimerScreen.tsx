import { ScreenFrame } from '../../ui/ScreenFrame';

export function TimerScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
