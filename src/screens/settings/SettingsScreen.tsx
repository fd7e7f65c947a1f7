import { ScreenFrame } from '../../ui/ScreenFrame';

export function SettingsScreen() {
  return <ScreenFrame>{null}</ScreenFrame>;
}
