import { ScreenFrame } from '../../ui/ScreenFrame';

export function NoteSearchScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
