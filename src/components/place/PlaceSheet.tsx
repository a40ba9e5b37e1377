import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { LIMITS } from '../../constants/limits';
import type { Place } from '../../services/api/geoApi';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import type { SheetController } from '../ui/useSheet';
import { DevicePlaceRow } from './DevicePlaceRow';
import { PlaceSuggestions } from './PlaceSuggestions';

export type PlaceSource = 'device' | 'typed';

type PlaceSearchProps = {
  onSelect: (place: Place, source: PlaceSource) => void;
};

function PlaceSearch({ onSelect }: PlaceSearchProps): ReactElement {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <>
      <TextField
        label="Town or ZIP code"
        placeholder="e.g. Torrance or 90501"
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.placeQuery.maxLength}
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="search"
        leading={<Icon glyph={Search} size={18} color="secondary" />}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <DevicePlaceRow onSelect={place => onSelect(place, 'device')} />
        {query !== '' && (
          <PlaceSuggestions
            query={query}
            onSelect={place => onSelect(place, 'typed')}
          />
        )}
      </ScrollView>
    </>
  );
}

export type PlaceSheetProps = PlaceSearchProps & {
  sheet: SheetController;
  title?: string;
};

/** Offers the device's position and a typed place, and closes on selection. */
export function PlaceSheet({
  sheet,
  title = 'Choose a place',
  onSelect,
}: PlaceSheetProps): ReactElement {
  return (
    <Sheet sheet={sheet} title={title} isFullHeight>
      <PlaceSearch
        onSelect={(place, source) => {
          onSelect(place, source);
          sheet.close();
        }}
      />
    </Sheet>
  );
}
