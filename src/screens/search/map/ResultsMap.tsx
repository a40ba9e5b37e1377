import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../../components/layout/useBottomInset';
import { MapControls } from '../../../components/map/MapControls';
import { MIN_ZOOM, type Region } from '../../../components/map/projection';
import { TileMap, type VisibleArea } from '../../../components/map/TileMap';
import { Gradient } from '../../../components/ui/Gradient';
import { tw } from '../../../constants/theme';
import type { Coordinates } from '../../../platform/types';
import { selectArea, selectAreaQuery } from '../../../store/areaSlice';
import { useAppSelector } from '../../../store/hooks';
import { groupPins } from './clusters';
import { LocateButton } from './LocateButton';
import { MapStatus } from './MapStatus';
import { PinCards } from './PinCards';
import { PinMarker } from './PinMarker';
import type { MapPins } from './useMapPins';

const WORLDWIDE_SPAN_KM = 3000;
const WORLD_REGION: Region = { center: { lat: 30, lng: 0 }, spanKm: 40_000 };

function useInitialRegion(firstListing: Coordinates | undefined): Region {
  const { scope, place, radiusKm } = useAppSelector(selectArea);
  if (scope === 'local' && place) {
    return { center: place, spanKm: 2 * radiusKm };
  }
  const center = firstListing ?? place;
  return center ? { center, spanKm: WORLDWIDE_SPAN_KM } : WORLD_REGION;
}

export type ResultsMapProps = {
  pins: MapPins;
  /** A worldwide map opens around it. */
  firstListing: Coordinates | undefined;
  visibleArea: VisibleArea | undefined;
  onVisibleAreaChange: (area: VisibleArea) => void;
};

export function ResultsMap({
  pins,
  firstListing,
  visibleArea,
  onVisibleAreaChange,
}: ResultsMapProps): ReactElement {
  const area = useAppSelector(selectAreaQuery);
  const initialRegion = useInitialRegion(firstListing);
  const bottomInset = useBottomInset();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const zoom = visibleArea?.zoom ?? MIN_ZOOM;
  const groups = useMemo(() => groupPins(pins.items, zoom), [pins.items, zoom]);
  const cardIds = pins.items
    .map(pin => pin.id)
    .filter(id => selectedIds.includes(id));

  const overlay = (
    <View pointerEvents="box-none" style={tw`gap-2.5 pb-1.5`}>
      <View pointerEvents="box-none" style={tw`items-end px-margin`}>
        <MapControls>
          <LocateButton />
        </MapControls>
      </View>
      {cardIds.length > 0 && <PinCards listingIds={cardIds} />}
    </View>
  );

  return (
    <View style={tw`flex-1`}>
      {/* The key moves the map to an area chosen in the filter sheet. */}
      <TileMap
        key={JSON.stringify(area)}
        label="Map of results"
        initialRegion={initialRegion}
        interaction={{ onPress: () => setSelectedIds([]), onVisibleAreaChange }}
        bottomInset={bottomInset}
        overlay={overlay}
        style={tw`flex-1`}
      >
        {groups.map(group => (
          <PinMarker
            key={group.pins[0].id}
            group={group}
            isSelected={group.pins.some(pin => cardIds.includes(pin.id))}
            onSelect={() => setSelectedIds(group.pins.map(pin => pin.id))}
          />
        ))}
      </TileMap>
      <Gradient
        from={{ color: 'background' }}
        to={{ color: 'background', opacity: 0 }}
        style={tw`absolute inset-x-0 top-0 h-6`}
      />
      <MapStatus pins={pins} />
    </View>
  );
}
