import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../ui/theme/tokens';

interface FieldRowProps {
  /** For each child, its narrowest usable width at the default text size. */
  minWidths: number[];
  children: ReactNode;
}

/** Fields side by side, which share the spare width equally. They wrap when the text is large. */
export function FieldRow({ minWidths, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={[styles.field, { flexBasis: (minWidths[index] ?? 0) * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
