import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schedule } from '../../domain/schemas';
import { Chip } from '../../ui/Chip';
import { GUTTER, SPACING } from '../../ui/theme/tokens';

/** The width that stays visible before the selected chip. */
const SCROLL_MARGIN = 96;

interface ScheduleChipsProps {
  schedules: Schedule[];
  /** Undefined selects all schedules. */
  selectedId: string | undefined;
  onSelect: (scheduleId: string | undefined) => void;
  onCreate: () => void;
}

export function ScheduleChips({ schedules, selectedId, onSelect, onCreate }: ScheduleChipsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = selectedId === undefined ? 0 : (chipOffsets[selectedId] ?? 0);

  // The menu and the starter plans can select a chip that is off screen.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {schedules.length > 1 && (
        <Chip
          label="All"
          isSelected={selectedId === undefined}
          onPress={() => onSelect(undefined)}
        />
      )}
      {schedules.map(({ id, name, active }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets(offsets => ({ ...offsets, [id]: layout.x }))
          }
        >
          <Chip
            label={name}
            accessibleName={active ? name : `${name}, paused`}
            icon={active ? undefined : 'pause'}
            isMuted={!active}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
      <Chip label="New schedule" icon="plus" isMuted onPress={onCreate} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
