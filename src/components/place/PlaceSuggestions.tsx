import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { type Place, useSuggestPlacesQuery } from '../../services/api/geoApi';
import { selectAreaPlace } from '../../store/areaSlice';
import { useAppSelector } from '../../store/hooks';
import { ErrorState } from '../ui/ErrorState';
import { OptionRow } from '../ui/OptionRow';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export type PlaceSuggestionsProps = {
  query: string;
  onSelect: (place: Place) => void;
};

/** The earlier suggestions stay visible while those of a longer `query` load. */
export function PlaceSuggestions({
  query,
  onSelect,
}: PlaceSuggestionsProps): ReactElement {
  const debouncedQuery = useDebouncedValue(query);
  const origin = useAppSelector(selectAreaPlace);
  const { data, error, isFetching, refetch } = useSuggestPlacesQuery({
    q: debouncedQuery,
    lat: origin?.lat,
    lng: origin?.lng,
  });
  if (error && !isFetching) {
    return (
      <ErrorState
        title="Couldn’t look up places"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }
  if (!data?.items.length) {
    return (
      <View style={tw`items-center py-6`}>
        {isFetching ? (
          <Spinner />
        ) : (
          <Text color="secondary" style={tw`text-center`}>
            No place matches “{debouncedQuery}”. Try a nearby town.
          </Text>
        )}
      </View>
    );
  }
  return (
    <View>
      {data.items.map(place => (
        <OptionRow
          key={`${place.placeName} ${place.lat} ${place.lng}`}
          label={place.placeName}
          icon={MapPin}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}
