import { useState } from 'react';

import { type SheetController, useSheet } from './useSheet';

export type ItemSheet<Item> = {
  sheet: SheetController;
  /** Null until the first opening. It stays while the sheet closes. */
  item: Item | null;
  open: (item: Item) => void;
};

/** One sheet for a whole list. A sheet inside a row would change its item when the row is recycled. */
export function useItemSheet<Item>(): ItemSheet<Item> {
  const sheet = useSheet();
  const [item, setItem] = useState<Item | null>(null);
  const open = (nextItem: Item): void => {
    setItem(nextItem);
    sheet.open();
  };
  return { sheet, item, open };
}
