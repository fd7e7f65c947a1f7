import { useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '../../domain/format';
import type { PracticeEvent } from '../../domain/schemas';
import type { StackScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { InputBox } from '../../ui/InputBox';
import { Placeholder } from '../../ui/Placeholder';
import { StackScreen } from '../../ui/StackScreen';
import { GUTTER, SPACING } from '../../ui/theme/tokens';
import { SearchResultCard } from './SearchResultCard';
import { useNoteSearch } from './useNoteSearch';

/** Every key press renders the mounted cards again, so few are kept off screen. */
const LIST_WINDOW = { initialNumToRender: 6, maxToRenderPerBatch: 6, windowSize: 3 };

export function NoteSearchScreen({ navigation }: StackScreenProps<'NoteSearch'>) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const listRef = useRef<FlatList<PracticeEvent>>(null);
  const [query, setQuery] = useState('');
  const { searchedQuery, terms, events, isIndexing } = useNoteSearch(query);

  const changeQuery = (text: string) => {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const hasTerms = terms.length > 0;
  const status = isIndexing ? 'Searching…' : formatCount(events.length, 'note');

  return (
    <StackScreen title="Search notes" onBack={navigation.goBack} isScrollable={false}>
      <View style={styles.searchBox}>
        <InputBox
          label="Search"
          isLabelHidden
          icon="search"
          placeholder="Find a word"
          value={query}
          onChangeText={changeQuery}
          onSubmitEditing={Keyboard.dismiss}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            query !== '' && (
              <IconButton
                variant="plain"
                icon="x"
                iconSize={18}
                color="onSurfaceVariant"
                label="Clear search"
                onPress={() => changeQuery('')}
              />
            )
          }
        />
      </View>
      <FlatList
        ref={listRef}
        data={events}
        renderItem={({ item }) => <SearchResultCard event={item} terms={terms} />}
        {...LIST_WINDOW}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset + SPACING.lg }]}
        ListHeaderComponent={
          <>
            {hasTerms && (events.length > 0 || isIndexing) && (
              <AppText variant="label" aria-live="polite" style={styles.status}>
                {status}
              </AppText>
            )}
            {hasTerms && events.length === 0 && !isIndexing && (
              <Placeholder
                isCompact
                icon="search"
                color="slate"
                title="No notes found"
                text={`No note mentions “${searchedQuery}”. Try a shorter or different word.`}
              />
            )}
            {!hasTerms && (
              <Placeholder
                isCompact
                icon="notebook-pen"
                title="Search your diary"
                text="Find a piece, a tempo or anything else you wrote in a note. Capitals and accents don’t matter."
              />
            )}
          </>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  searchBox: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: GUTTER },
  status: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
