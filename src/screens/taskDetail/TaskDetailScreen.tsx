import { ScreenFrame } from '../../ui/ScreenFrame';

export function TaskDetailScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
