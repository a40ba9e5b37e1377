import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { Icon } from '../../components/ui/Icon';
import { createOptions } from '../../components/ui/option';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSheet } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import type { ListingSearch } from '../../services/api/searchApi';
import type { Schemas } from '../../services/api/types';
import { selectAreaPlace } from '../../store/areaSlice';
import { useAppSelector } from '../../store/hooks';

type Sort = Schemas['SearchSort'];

const SORT_LABELS: Record<Sort, string> = {
  newest: 'Newest',
  nearest: 'Nearest',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
};

export type SortButtonProps = {
  query: ListingSearch;
  onChange: (sort: Sort) => void;
};

/** Nearest is offered once a place is known. */
export function SortButton({ query, onChange }: SortButtonProps): ReactElement {
  const sheet = useSheet();
  const place = useAppSelector(selectAreaPlace);
  const { currencyCode } = usePlatform().locale;
  const sort = query.sort ?? 'newest';
  const priceDescription = `Listings in ${query.currency ?? currencyCode}, and free ones`;
  const descriptions: Record<Sort, string> = {
    newest: 'Featured ads first',
    nearest: `From ${place?.placeName ?? 'your position'}`,
    price_asc: priceDescription,
    price_desc: priceDescription,
  };
  const options = createOptions(SORT_LABELS)
    .filter(({ value }) => value !== 'nearest' || place !== null)
    .map(option => ({ ...option, description: descriptions[option.value] }));
  return (
    <>
      <Touchable
        aria-label={`Sort: ${SORT_LABELS[sort]}`}
        onPress={sheet.open}
        hitSlop={{ top: 13, bottom: 13 }}
        style={tw`shrink flex-row items-center gap-1`}
      >
        <Text
          variant="control"
          color="secondary"
          numberOfLines={1}
          style={tw`shrink`}
        >
          {SORT_LABELS[sort]}
        </Text>
        <Icon glyph={ChevronDown} size={14} color="secondary" />
      </Touchable>
      <OptionSheet
        sheet={sheet}
        title="Sort by"
        options={options}
        value={sort}
        onChange={onChange}
      />
    </>
  );
}
