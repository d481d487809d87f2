import { useState } from 'react';

interface SheetItem<Item> {
  /** Stays set after `close`, so that the sheet keeps its content while it slides out. */
  item: Item | null;
  isOpen: boolean;
  open: (item: Item) => void;
  close: () => void;
}

/** The state of a sheet that shows one item of a list. */
export function useSheetItem<Item>(): SheetItem<Item> {
  const [state, setState] = useState({ item: null as Item | null, isOpen: false });
  return {
    ...state,
    open: (item) => setState({ item, isOpen: true }),
    close: () => setState(({ item }) => ({ item, isOpen: false })),
  };
}
