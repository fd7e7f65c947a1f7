import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../ui/theme/tokens';

interface FieldRowProps {
  /** The narrowest usable width of a field at the default text size. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Fields of equal width side by side. They wrap when the text is too large for that. */
export function FieldRow({ minFieldWidth = 130, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.field, { flexBasis: minFieldWidth * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
