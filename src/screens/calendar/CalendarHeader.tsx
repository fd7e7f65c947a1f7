import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MonthKey } from '../../domain/dates';
import { toDateInMonth } from '../../domain/dates';
import { formatDate } from '../../domain/format';
import { clamp } from '../../domain/limits';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { PressableScale } from '../../ui/PressableScale';
import { GUTTER, SPACING } from '../../ui/theme/tokens';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/typography';

/** The gutters, the three buttons and the title's chevron. */
const RESERVED_WIDTH = 194;
/** An upper bound on the mean width of a title's characters, at the default text size. */
const TITLE_CHARACTER_WIDTH = 14.5;

interface CalendarHeaderProps {
  month: MonthKey;
  subtitle: string;
  onOpenPicker: () => void;
  onShiftMonth: (monthCount: number) => void;
}

export function CalendarHeader({
  month,
  subtitle,
  onOpenPicker,
  onShiftMonth,
}: CalendarHeaderProps) {
  const navigation = useStackNavigation();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const firstDate = toDateInMonth(month, 1);
  const fullTitle = formatDate(firstDate, 'monthYear');
  const getFittingScale = (text: string) =>
    (width - RESERVED_WIDTH) / (text.length * TITLE_CHARACTER_WIDTH);
  const isFullTitleFitting =
    getFittingScale(fullTitle) >= Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const title = isFullTitleFitting ? fullTitle : formatDate(firstDate, 'shortMonthYear');
  const maxTitleScale = clamp(getFittingScale(title), { min: 1, max: MAX_HEADER_FONT_SCALE });

  return (
    <View style={styles.header} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <PressableScale
        role="button"
        label={`Choose month, ${fullTitle}, ${subtitle}`}
        aria-live="polite"
        pressedScale={0.98}
        onPress={onOpenPicker}
        style={styles.titleButton}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="title"
            isHeader
            maxFontSizeMultiplier={maxTitleScale}
            style={styles.title}
          >
            {title}
          </AppText>
          <Icon name="chevron-down" size={16} color="onSurfaceVariant" strokeWidth={2.4} />
        </View>
        <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={maxTitleScale}>
          {subtitle}
        </AppText>
      </PressableScale>
      <View style={styles.actions}>
        <IconButton
          icon="search"
          label="Search notes"
          onPress={() => navigation.navigate('NoteSearch')}
        />
        <IconButton icon="chevron-left" label="Previous month" onPress={() => onShiftMonth(-1)} />
        <IconButton icon="chevron-right" label="Next month" onPress={() => onShiftMonth(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  titleButton: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: 6 },
});
