import { StyleSheet, View } from 'react-native';

import type { PracticeEvent } from '../../domain/schemas';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';
import { EventCard } from '../shared/EventCard';

export function UnplannedEventList({ events }: { events: PracticeEvent[] }) {
  if (events.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <SectionTitle title="Extra practice" />
      {events.map(event => (
        <EventCard key={event.id} event={event} variant="task" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.xs },
});
