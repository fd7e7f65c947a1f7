import { Icon } from '../ui/Icon';

export function TimerTabButton() {
  return <Icon name="timer" />;
}
