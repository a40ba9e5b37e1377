import { Field } from '../../../components/ui/Field';
import { createOptions } from '../../../components/ui/option';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import {
  PRICE_TYPE_LABELS,
  TRANSMISSION_LABELS,
  WHEEL_PIECES_LABELS,
} from '../../../constants/listingLabels';
import type { SearchCriteria } from '../../../store/searchSlice';
import type { Filter } from './types';

/** A filter whose section is a segmented control: Any, then one segment for each label. */
function createChoiceFilter<Parameter extends keyof SearchCriteria>(
  parameter: Parameter,
  title: string,
  labels: Record<SearchCriteria[Parameter] & string, string>,
): Filter {
  const choices = createOptions<string>(labels);
  const findChoice = (
    criteria: SearchCriteria,
  ): (typeof choices)[number] | undefined =>
    choices.find(choice => choice.value === criteria[parameter]);
  return {
    parameters: [parameter],
    formatLabel: criteria => findChoice(criteria)?.label,
    Section: ({ criteria, onChange }) => (
      <Field label={title}>
        <SegmentedControl
          label={title}
          options={[{ value: undefined, label: 'Any' }, ...choices]}
          value={findChoice(criteria)?.value}
          onChange={value => onChange({ [parameter]: value })}
        />
      </Field>
    ),
  };
}

export const wheelPiecesFilter: Filter = {
  ...createChoiceFilter('wheelPieces', 'Construction', WHEEL_PIECES_LABELS),
  category: 'wheels',
};

export const transmissionFilter: Filter = {
  ...createChoiceFilter('transmission', 'Transmission', TRANSMISSION_LABELS),
  category: 'vehicles',
};

export const priceTypeFilter = createChoiceFilter(
  'priceType',
  'Price type',
  PRICE_TYPE_LABELS,
);
