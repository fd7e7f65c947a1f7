import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PracticeEvent } from '../../domain/schemas';
import { DIARY_PAGE_SIZE, listDiaryEvents } from '../../domain/taskHistory';
import { useAppStore } from '../../hooks/useAppStore';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { GUTTER, SPACING } from '../../ui/theme/tokens';
import { EventCard } from '../shared/EventCard';

/** The header fills most of the first screen. */
const INITIAL_CARD_COUNT = 3;
/** The scroll offset at which the task's name has left the screen. */
const HEADING_HEIGHT = 40;

function renderEvent({ item }: ListRenderItemInfo<PracticeEvent>) {
  return <EventCard event={item} variant="date" style={styles.card} />;
}

function EmptyDiary() {
  return (
    <Card padding="rows">
      <ListRow
        isGrouped
        badge={{ icon: 'notebook-pen', color: 'slate' }}
        title="No entries yet"
        subtitle="Each practice appears here with its note."
      />
    </Card>
  );
}

interface TaskDiaryListProps {
  taskId: string;
  header: ReactElement;
  /** A footer below the list already clears the home indicator. */
  hasFooter: boolean;
  onHeadingVisibilityChange: (isVisible: boolean) => void;
}

/** The task's events, newest first. Each page is read when the list nears its end. */
export function TaskDiaryList({
  taskId,
  header,
  hasFooter,
  onHeadingVisibilityChange,
}: TaskDiaryListProps) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const eventsByMonth = useAppStore(state => state.data.eventsByMonth);
  const [maxCount, setMaxCount] = useState(DIARY_PAGE_SIZE);
  const events = useMemo(
    () => listDiaryEvents(eventsByMonth, taskId, maxCount),
    [eventsByMonth, taskId, maxCount],
  );

  return (
    <FlatList
      testID="task-diary"
      data={events}
      keyExtractor={event => event.id}
      renderItem={renderEvent}
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyDiary}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={7}
      onEndReached={() => setMaxCount(events.length + DIARY_PAGE_SIZE)}
      onScroll={({ nativeEvent }) =>
        onHeadingVisibilityChange(nativeEvent.contentOffset.y < HEADING_HEIGHT)
      }
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SPACING.lg + (hasFooter ? 0 : bottomInset) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  card: { marginBottom: SPACING.sm },
});
