import { useState } from 'react';

/** The chart item under the finger. It returns to `defaultIndex` whenever `items` is recalculated. */
export function useChartSelection<Item>(items: readonly Item[], defaultIndex: number) {
  const [selection, setSelection] = useState<{ items: readonly Item[]; index: number }>();
  const selectedIndex = selection?.items === items ? selection.index : defaultIndex;
  return {
    selectedIndex,
    selectedItem: items[selectedIndex],
    onSelect: (index: number) => setSelection({ items, index }),
  };
}
