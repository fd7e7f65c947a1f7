import { ScreenFrame } from '../../ui/ScreenFrame';

export function TaskEditorScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
