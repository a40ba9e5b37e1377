import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import type { SheetController } from '../../components/ui/useSheet';

export type SpellingSheetProps = {
  sheet: SheetController;
  typedQuery: string;
  correctedQuery: string;
  /** Runs once the sheet has closed. */
  onSelect: (query: string) => void;
};

/** A word that no listing contains is either a typo or the rare part that an alert is for. */
export function SpellingSheet({
  sheet,
  typedQuery,
  correctedQuery,
  onSelect,
}: SpellingSheetProps): ReactElement {
  const selectQuery = (query: string): void =>
    sheet.closeThen(() => onSelect(query));
  return (
    <Sheet
      sheet={sheet}
      title="Which spelling?"
      footer={
        <>
          <Button
            label="Save as corrected"
            onPress={() => selectQuery(correctedQuery)}
          />
          <Button
            label="Save as I typed it"
            variant="secondary"
            onPress={() => selectQuery(typedQuery)}
          />
        </>
      }
    >
      <Text color="secondary">
        You typed “{typedQuery}”, and these results are for “{correctedQuery}”.
        Alerts follow the spelling that you save.
      </Text>
    </Sheet>
  );
}
