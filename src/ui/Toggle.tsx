import { StyleSheet } from 'react-native';
import { PressableScale } from './PressableScale';
import { FIELD_HEIGHT } from './theme/tokens';
import { ToggleTrack } from './ToggleTrack';

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch without visible text, as high as an input. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  return (
    <PressableScale
      role="switch"
      label={label}
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <ToggleTrack isOn={value} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: FIELD_HEIGHT, justifyContent: 'center' },
});
