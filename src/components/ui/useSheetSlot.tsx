import { Fragment, type ReactElement, useState } from 'react';

import { type SheetController, useSheet } from './useSheet';

type RenderSheet = (sheet: SheetController) => ReactElement;

export type SheetSlot = {
  sheetElement: ReactElement | null;
  /** Replaces the previous sheet, so each opening starts with new state. */
  showSheet: (render: RenderSheet) => void;
};

export function useSheetSlot(): SheetSlot {
  const sheet = useSheet();
  const [content, setContent] = useState<{
    key: number;
    render: RenderSheet;
  } | null>(null);
  return {
    sheetElement: content && (
      <Fragment key={content.key}>{content.render(sheet)}</Fragment>
    ),
    showSheet(render) {
      setContent(previous => ({ key: (previous?.key ?? 0) + 1, render }));
      sheet.open();
    },
  };
}
