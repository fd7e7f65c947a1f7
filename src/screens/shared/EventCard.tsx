import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatClock, formatCount, formatDiaryDate, formatDuration } from '../../domain/format';
import type { PracticeEvent } from '../../domain/schemas';
import { useAppStore } from '../../hooks/useAppStore';
import { useTaskAppearance } from '../../hooks/useTask';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { TaskBadge } from '../../ui/TaskBadge';
import { SPACING } from '../../ui/theme/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

const NOTE_LINE_COUNT = 4;

interface EventCardProps {
  event: PracticeEvent;
  /**
   * `task` suits a list of one day, `date` the diary of one task, and `taskAndDate` a list that
   * mixes both.
   */
  variant: 'task' | 'date' | 'taskAndDate';
  /** Inline text shown in place of the note, such as a search snippet. */
  noteContent?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An event in a list. Pressing it opens the event editor. */
export const EventCard = memo(function EventCardContent({
  event,
  variant,
  noteContent = event.note,
  style,
}: EventCardProps) {
  const navigation = useStackNavigation();
  const today = useAppStore(state => state.today);
  const { color, icon } = useTaskAppearance(event.taskId);
  const { formatTimestamp } = useTimeFormat();
  const isLargeText = useIsLargeText();

  const hasTask = variant !== 'date';
  const captionParts = [
    variant === 'task' ? formatTimestamp(event.startedAt) : formatDiaryDate(event.date, today),
    ...(event.repetitions === null ? [] : [formatCount(event.repetitions, 'repetition')]),
  ];
  const label = [
    hasTask && event.taskName,
    ...captionParts,
    formatDuration(event.durationSec),
    event.note,
  ]
    .filter(Boolean)
    .join(', ');
  // Without the prefix, a start time and a duration look alike.
  const prefix = variant === 'task' ? 'Started ' : '';
  const caption = prefix + captionParts.join(isLargeText ? '\n' : ' · ');

  return (
    <Card
      label={label}
      padding="none"
      onPress={() => navigation.navigate('EventEditor', { date: event.date, eventId: event.id })}
      style={[styles.card, style]}
    >
      {hasTask && !isLargeText && <TaskBadge color={color} icon={icon} />}
      <View style={styles.text}>
        <View style={[styles.titleRow, isLargeText && styles.wrappingRow]}>
          <AppText
            variant={hasTask ? 'bodyStrong' : 'caption'}
            color={hasTask ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.title}
          >
            {hasTask ? event.taskName : caption}
          </AppText>
          <AppText variant={hasTask ? 'bodyStrong' : 'captionStrong'}>
            {formatClock(event.durationSec)}
          </AppText>
        </View>
        {hasTask && (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
        {Boolean(noteContent) && (
          <AppText numberOfLines={NOTE_LINE_COUNT} style={styles.note}>
            {noteContent}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', columnGap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { marginTop: SPACING.xs },
});
