import type { ReactElement } from 'react';

import { formatPrice } from '../../../components/listing/listingText';
import { centerOnPlace } from '../../../components/map/cameraCommands';
import { MapMarker } from '../../../components/map/MapMarker';
import { useViewport } from '../../../components/map/viewport';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { tw } from '../../../constants/theme';
import { formatCount } from '../../../utils/text';
import type { PinGroup } from './clusters';

export type PinMarkerProps = {
  group: PinGroup;
  isSelected: boolean;
  onSelect: () => void;
};

/** A price or a count. A cluster zooms in, and is selected as a whole when no zoom level splits it. */
export function PinMarker({
  group: { pins, coordinates, expansionZoom },
  isSelected,
  onSelect,
}: PinMarkerProps): ReactElement {
  const viewport = useViewport();
  const isCluster = pins.length > 1;
  const price = formatPrice(pins[0]);
  return (
    <MapMarker coordinates={coordinates} isRaised={isSelected}>
      <Touchable
        aria-label={
          isCluster ? formatCount(pins.length, 'listing') : `Listing, ${price}`
        }
        aria-expanded={isSelected}
        hitSlop={isCluster ? 2 : 7}
        onPress={() =>
          expansionZoom === null
            ? onSelect()
            : centerOnPlace(viewport, coordinates, expansionZoom)
        }
        style={[
          tw`items-center justify-center rounded-full`,
          isCluster
            ? tw`min-h-10 min-w-10 border-2 border-accent bg-surface-elevated px-1.5`
            : tw`min-h-7.5 border border-background bg-primary px-2.5`,
          isSelected && tw`bg-accent`,
        ]}
      >
        <Text
          variant="figure"
          color={isCluster && !isSelected ? 'primary' : 'on-accent'}
          numberOfLines={1}
          style={tw`text-[13px]`}
        >
          {isCluster ? pins.length : price}
        </Text>
      </Touchable>
    </MapMarker>
  );
}
