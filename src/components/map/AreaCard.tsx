import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Place } from '../../services/api/geoApi';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/Toast';
import { getDirectionsUrl } from './directions';
import { MapMarker } from './MapMarker';
import { TileMap } from './TileMap';

const MAP_SPAN_KM = 40;

export type AreaCardProps = { place: Place };

/** A listing's rounded location as a circle on a map, with Directions. */
export function AreaCard({ place }: AreaCardProps): ReactElement {
  const showToast = useShowToast();
  const openDirections = (): void => {
    Linking.openURL(getDirectionsUrl(place, Platform.OS)).catch(() =>
      showToast({ message: 'We couldn’t open a maps app.', isError: true }),
    );
  };
  return (
    <Card>
      <TileMap
        key={`${place.lat},${place.lng}`}
        label={`Map of the area around ${place.placeName}`}
        initialRegion={{ center: place, spanKm: MAP_SPAN_KM }}
        style={tw`h-36`}
      >
        <MapMarker coordinates={place}>
          <View
            style={tw`h-19 w-19 rounded-full border border-accent bg-accent-tint`}
          />
        </MapMarker>
      </TileMap>
      <View style={tw`flex-row items-center gap-3 px-3.5 py-3`}>
        <View style={tw`flex-1`}>
          <Text variant="cardTitle" numberOfLines={2}>
            {place.placeName}
          </Text>
          <Text variant="caption" color="secondary">
            Approximate area
          </Text>
        </View>
        <Button
          label="Directions"
          icon={Navigation}
          variant="secondary"
          size="small"
          onPress={openDirections}
        />
      </View>
    </Card>
  );
}
