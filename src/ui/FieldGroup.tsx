import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldGroupProps {
  label?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An uppercase label above any control or row of controls, and an error below it. */
export function FieldGroup({ label, error, style, children }: FieldGroupProps) {
  return (
    <View style={[styles.group, style]}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
