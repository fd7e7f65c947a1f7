import { useState } from 'react';

const COLLAPSED_ITEM_COUNT = 5;

/** Shows the first few of `items`. `toggleProps` is for a button, and null when all of them fit. */
export function useCollapsedList<Item>(items: Item[], listName: string) {
  const [isExpanded, setIsExpanded] = useState(false);
  // A button that reveals one row would take the space of that row.
  const isCollapsible = items.length > COLLAPSED_ITEM_COUNT + 1;
  const label = isExpanded ? 'Show fewer' : `Show all ${items.length}`;
  return {
    visibleItems: isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ITEM_COUNT) : items,
    toggleProps: isCollapsible
      ? {
          label,
          accessibleName: `${label}, ${listName}`,
          onPress: () => setIsExpanded(!isExpanded),
        }
      : null,
  };
}
