import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { describeCalendarMonth, getCalendarMonth } from '../../domain/calendar';
import { getDayEvents } from '../../domain/events';
import type { PracticeEvent } from '../../domain/schemas';
import { usePracticeData } from '../../hooks/usePracticeData';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { SPACING } from '../../ui/theme/tokens';
import { useTabContentStyle } from '../../ui/useTabContentStyle';
import { EventCard } from '../shared/EventCard';
import { CalendarHeader } from './CalendarHeader';
import { DayOverview } from './DayOverview';
import { MonthCard } from './MonthCard';
import { MonthPickerSheet } from './MonthPickerSheet';
import { useCalendarSelection } from './useCalendarSelection';

/** The cards that fit below the month grid on a tall phone. */
const INITIAL_CARD_COUNT = 4;

function renderEventCard({ item }: ListRenderItemInfo<PracticeEvent>) {
  return <EventCard event={item} variant="task" style={styles.card} />;
}

/** With position keys, selecting another day updates the cards instead of mounting new ones. */
function getPositionKey(_event: PracticeEvent, index: number): string {
  return String(index);
}

export function CalendarScreen() {
  const data = usePracticeData();
  const contentStyle = useTabContentStyle();
  const { selectedDate, month, selectDate, selectMonth, shiftMonth } = useCalendarSelection();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const listRef = useRef<FlatList<PracticeEvent>>(null);
  useScrollToTop(listRef);

  const calendarMonth = useMemo(() => getCalendarMonth(data, month), [data, month]);
  const events = useMemo(
    () => getDayEvents(data.eventsByMonth, selectedDate),
    [data.eventsByMonth, selectedDate],
  );
  // The grid answers a tap first; the cards follow in the next render.
  const listedEvents = useDeferredValue(events);

  return (
    <ScreenFrame>
      <CalendarHeader
        month={month}
        subtitle={describeCalendarMonth(calendarMonth)}
        onOpenPicker={() => setIsPickerVisible(true)}
        onShiftMonth={shiftMonth}
      />
      <FlatList
        ref={listRef}
        data={listedEvents}
        renderItem={renderEventCard}
        keyExtractor={getPositionKey}
        initialNumToRender={INITIAL_CARD_COUNT}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <>
            <MonthCard
              calendarMonth={calendarMonth}
              selectedDate={selectedDate}
              onSelectDate={selectDate}
              onShiftMonth={shiftMonth}
            />
            <DayOverview date={selectedDate} events={events} />
          </>
        }
      />
      <MonthPickerSheet
        isVisible={isPickerVisible}
        selectedMonth={month}
        onSelect={selectMonth}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
});
