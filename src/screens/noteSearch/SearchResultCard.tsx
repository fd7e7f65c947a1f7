import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { createSnippet } from '../../domain/noteSearchSnippet';
import type { PracticeEvent } from '../../domain/schemas';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { EventCard } from '../shared/EventCard';

interface SearchResultCardProps {
  event: PracticeEvent;
  terms: string[];
}

export const SearchResultCard = memo(function SearchResultCardContent({
  event,
  terms,
}: SearchResultCardProps) {
  const { colors } = useTheme();
  const snippet = createSnippet(event.note ?? '', terms).map(({ text, isMatch }, index) =>
    isMatch ? (
      <AppText
        key={index}
        variant="bodyStrong"
        color="onWarningContainer"
        style={{ backgroundColor: colors.warningContainer }}
      >
        {text}
      </AppText>
    ) : (
      text
    ),
  );
  return (
    <EventCard event={event} variant="taskAndDate" noteContent={snippet} style={styles.card} />
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
});
