import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import {
  findBatchEndIndex,
  indexNotes,
  listMonthsNewestFirst,
  parseSearchTerms,
  searchNotes,
} from '../../domain/noteSearch';
import { useAppStore } from '../../hooks/useAppStore';

/**
 * Searches the months that are indexed so far. Indexing runs newest first, one batch per timeout,
 * so that key presses are handled between batches.
 */
export function useNoteSearch(query: string) {
  const months = listMonthsNewestFirst(useAppStore(state => state.data.eventsByMonth));
  const [indexedMonthCount, setIndexedMonthCount] = useState(() => findBatchEndIndex(months, 0));
  const isIndexing = indexedMonthCount < months.length;

  useEffect(() => {
    if (!isIndexing) {
      return undefined;
    }
    const timeout = setTimeout(() => {
      const endIndex = findBatchEndIndex(months, indexedMonthCount);
      months.slice(indexedMonthCount, endIndex).forEach(indexNotes);
      setIndexedMonthCount(endIndex);
    }, 0);
    return () => clearTimeout(timeout);
  }, [isIndexing, months, indexedMonthCount]);

  const searchedQuery = useDeferredValue(query).trim();
  const terms = useMemo(() => parseSearchTerms(searchedQuery), [searchedQuery]);
  const events = useMemo(
    () => searchNotes(months.slice(0, indexedMonthCount), terms),
    [months, indexedMonthCount, terms],
  );

  return { searchedQuery, terms, events, isIndexing };
}
