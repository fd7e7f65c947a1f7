import { ScreenFrame } from '../../ui/ScreenFrame';

export function EventEditorScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
