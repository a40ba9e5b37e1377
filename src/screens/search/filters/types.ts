import type { ComponentType } from 'react';

import type { Schemas } from '../../../services/api/types';
import type { SearchCriteria } from '../../../store/searchSlice';

/** In the sheet's draft, a number is NaN while its field holds unreadable text. */
export type FilterSectionProps = {
  criteria: SearchCriteria;
  onChange: (changes: SearchCriteria) => void;
  /** Closes the sheet, then runs `action`. */
  onLeave: (action: () => void) => void;
};

/** Everything that the Search tab knows about one filter. */
export type Filter = {
  /** Removing the filter clears these. */
  parameters: (keyof SearchCriteria)[];
  /** The filter exists only while this category is chosen. */
  category?: Schemas['Category'];
  /** The filter does not exist while this category is chosen. */
  excludedCategory?: Schemas['Category'];
  /** The text of the chip. Absent while the filter is not applied. */
  formatLabel: (criteria: SearchCriteria) => string | null | undefined;
  /** False while the section shows an error other than unreadable text. */
  isValid?: (criteria: SearchCriteria) => boolean;
  /** Absent when another filter's section edits this one. */
  Section?: ComponentType<FilterSectionProps>;
  /** The section shares a row of the sheet with its neighbour. */
  isHalfWidth?: boolean;
};
