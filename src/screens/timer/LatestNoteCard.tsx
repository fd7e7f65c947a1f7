import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { DAYS_PER_WEEK, toDayNumber } from '../../domain/dates';
import { formatDate } from '../../domain/format';
import { findLatestNoteEvent } from '../../domain/latestNote';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { SPACING } from '../../ui/theme/tokens';

function formatNoteDate(date: LocalDate, today: LocalDate): string {
  const ageDays = toDayNumber(today) - toDayNumber(date);
  if (ageDays === 0) {
    return 'Today';
  }
  return formatDate(date, ageDays > 0 && ageDays < DAYS_PER_WEEK ? 'weekday' : 'short');
}

/** The start of the task's latest note; a press shows all of it. Renders nothing without a note. */
export function LatestNoteCard({ taskId, palette }: { taskId: string; palette: TimerPalette }) {
  const eventsByMonth = useAppStore(state => state.data.eventsByMonth);
  const today = useAppStore(state => state.today);
  const event = useMemo(() => findLatestNoteEvent(eventsByMonth, taskId), [eventsByMonth, taskId]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!event) {
    return null;
  }
  const title = `Last note · ${formatNoteDate(event.date, today)}`;

  return (
    <>
      <Card
        padding="none"
        label={`${title}, ${event.note}`}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.cardBorder }]}
      >
        <AppText variant="label" color={palette.mutedText}>
          {title}
        </AppText>
        <AppText color={palette.text} numberOfLines={2}>
          {event.note}
        </AppText>
      </Card>
      <Sheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title="Last note"
        subtitle={formatDate(event.date, 'long')}
      >
        <AppText selectable>{event.note}</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The scroll view would clip the shadow.
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    boxShadow: 'none',
  },
});
