import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AreaControl } from '../../components/area/AreaControl';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Sheet } from '../../components/ui/Sheet';
import { TextButton } from '../../components/ui/TextButton';
import type { SheetController } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCountListingsQuery } from '../../services/api/searchApi';
import type { SearchCriteria } from '../../store/searchSlice';
import {
  areCriteriaValid,
  listOfferedFilters,
  normalizeCriteria,
  removeAllFilters,
} from './filters/filters';
import { formatResultCount } from './resultCount';
import { useSearchQuery } from './useSearchQuery';

type ApplyButtonProps = { draft: SearchCriteria; onPress: () => void };

function ApplyButton({ draft, onPress }: ApplyButtonProps): ReactElement {
  const countedDraft = useDebouncedValue(draft);
  const query = useSearchQuery(countedDraft);
  const { currentData: count } = useCountListingsQuery(
    query && areCriteriaValid(countedDraft) ? query : skipToken,
  );
  const isCounted = count !== undefined && draft === countedDraft;
  return (
    <Button
      label={`Show ${isCounted ? formatResultCount(count) : 'results'}`}
      isDisabled={!areCriteriaValid(draft)}
      onPress={onPress}
    />
  );
}

export type FilterSheetProps = {
  sheet: SheetController;
  criteria: SearchCriteria;
  onApply: (criteria: SearchCriteria) => void;
};

/** Edits a draft, which the button applies. The area is shared with Browse and applies at once. */
export function FilterSheet({
  sheet,
  criteria,
  onApply,
}: FilterSheetProps): ReactElement {
  const [draft, setDraft] = useState(criteria);
  const [resetCount, setResetCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(sheet.isOpen);
  if (sheet.isOpen !== wasOpen) {
    setWasOpen(sheet.isOpen);
    if (sheet.isOpen) {
      setDraft(criteria);
    }
  }

  const changeDraft = (changes: SearchCriteria): void =>
    setDraft(current => normalizeCriteria({ ...current, ...changes }));
  const resetDraft = (): void => {
    setDraft(removeAllFilters);
    setResetCount(resetCount + 1);
  };
  const applyDraft = (): void => {
    onApply(draft);
    sheet.close();
  };

  return (
    <Sheet
      sheet={sheet}
      title="Filters"
      headerAction={
        <TextButton label="Reset" variant="cardTitle" onPress={resetDraft} />
      }
      footer={<ApplyButton draft={draft} onPress={applyDraft} />}
    >
      {/* The key discards the text that the number fields hold. */}
      <View key={resetCount} style={tw`flex-row flex-wrap gap-x-3 gap-y-4`}>
        {listOfferedFilters(draft).map(
          ({ parameters, isHalfWidth, Section }) =>
            Section && (
              <View
                key={parameters[0]}
                style={isHalfWidth ? tw`w-2/5 grow` : tw`w-full`}
              >
                <Section
                  criteria={draft}
                  onChange={changeDraft}
                  onLeave={sheet.closeThen}
                />
              </View>
            ),
        )}
      </View>
      <Field label="Area">
        <AreaControl />
      </Field>
    </Sheet>
  );
}
