import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { RowContent, type RowContentProps } from './RowContent';
import { SPACING } from './theme/tokens';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps extends RowContentProps {
  /** Text before the chevron: bold on a card, muted in a group. */
  value?: string;
  /** Controls outside the pressable area: at the end of the row, or below a card's large text. */
  trailing?: ReactNode;
  /** Omits the row's own card, for use inside `<Card padding="rows">` or a sheet. */
  isGrouped?: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** Defaults to the title, subtitle and value, separated by commas. */
  accessibleName?: string;
  onPress?: () => void;
  longPress?: PressableScaleProps['longPress'];
  style?: StyleProp<ViewStyle>;
}

/** A row with a badge, title and subtitle, as its own card or inside a group. */
export function ListRow({
  value,
  trailing,
  onPress,
  isGrouped = false,
  isHighlighted,
  isDisabled,
  accessibleName,
  longPress,
  style,
  ...contentProps
}: ListRowProps) {
  const textParts = [contentProps.title, contentProps.subtitle, value];
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && !isGrouped && Boolean(trailing);
  const mainStyle = [
    styles.main,
    isStacked ? styles.stackedMain : styles.inlineMain,
    isGrouped ? styles.groupedMain : styles.cardMain,
  ];
  const valueText = value !== undefined && (
    <AppText
      variant={isGrouped ? 'caption' : 'captionStrong'}
      color={isGrouped ? 'onSurfaceVariant' : 'onSurface'}
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      <RowContent {...contentProps} badgeSize={isGrouped ? 36 : 40}>
        {isLargeText && valueText}
      </RowContent>
      {!isLargeText && valueText}
      {onPress && !trailing && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </>
  );
  const row = (
    <>
      {onPress ? (
        <PressableScale
          role="button"
          label={accessibleName ?? textParts.filter(part => typeof part === 'string').join(', ')}
          disabled={isDisabled}
          onPress={onPress}
          longPress={longPress}
          pressedScale={0.98}
          style={mainStyle}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );

  if (isGrouped) {
    return <View style={[styles.row, style]}>{row}</View>;
  }
  return (
    <Card
      padding="none"
      isHighlighted={isHighlighted}
      style={[isStacked ? styles.stacked : styles.row, styles.card, style]}
    >
      {row}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  card: { paddingRight: SPACING.md },
  stacked: { alignItems: 'flex-end', paddingBottom: SPACING.sm },
  main: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  inlineMain: { flex: 1 },
  stackedMain: { alignSelf: 'stretch', marginBottom: -SPACING.sm },
  cardMain: { minHeight: 66, paddingLeft: 14, paddingVertical: SPACING.md },
  groupedMain: { minHeight: 54, paddingVertical: SPACING.sm },
  value: { maxWidth: '40%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
