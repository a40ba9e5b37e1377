import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { PlaceSheet } from '../place/PlaceSheet';
import { PickerField } from '../ui/PickerField';
import { useSheet } from '../ui/useSheet';
import { ListingField } from './ListingField';

export function LocationSection(): ReactElement {
  const sheet = useSheet();
  return (
    <ListingField
      name="place"
      validate={place => (place ? undefined : 'Choose where the item is')}
    >
      {({ value, onChange, error }) => (
        <>
          <PickerField
            label="Location"
            icon={MapPin}
            valueText={value?.placeName}
            placeholder="Choose"
            hint="Buyers see the area, never your address."
            error={error}
            onPress={sheet.open}
          />
          <PlaceSheet
            sheet={sheet}
            title="Where is it?"
            onSelect={place => onChange(place)}
          />
        </>
      )}
    </ListingField>
  );
}
