import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { CORNERS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface BaseProps {
  /** `rows` suits a group of `ListRow`s with `isGrouped`. */
  padding?: 'regular' | 'rows' | 'none';
  /** Draws the border in the brand colour, as for a running task. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

type PressProps = Pick<PressableScaleProps, 'label' | 'onPress'>;
type StaticProps = { [Key in keyof PressProps]?: undefined };

/**
 * A raised surface. With `onPress` and `label` the whole card is one button. It is not Paper's
 * `Surface`, which on iOS applies `flexBasis` and `minWidth` to an inner view, and mounts slower.
 */
export function Card({
  padding = 'regular',
  isHighlighted = false,
  style,
  children,
  ...pressProps
}: BaseProps & (PressProps | StaticProps)) {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    padding !== 'none' && styles[padding],
    {
      backgroundColor: colors.surface,
      borderColor: isHighlighted ? colors.chart : colors.outlineVariant,
      boxShadow: shadows.card,
    },
    style,
  ];
  if (!pressProps.onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <PressableScale role="button" pressedScale={0.98} style={cardStyle} {...pressProps}>
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: CORNERS.card },
  regular: { padding: SPACING.lg },
  rows: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
});
