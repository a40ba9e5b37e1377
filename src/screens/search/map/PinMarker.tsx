import type { ReactElement } from 'react';

import { formatPrice } from '../../../components/listing/listingText';
import {
  centerOnCoordinates,
  revealCoordinates,
} from '../../../components/map/cameraCommands';
import { MapMarker } from '../../../components/map/MapMarker';
import { useViewport } from '../../../components/map/viewport';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { tw } from '../../../constants/theme';
import { formatCount } from '../../../utils/text';
import type { PinGroup } from './clusters';

/** In points: the selected pin's card, the attribution below it, and a margin. */
const CARD_AREA_HEIGHT = 180;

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
  const handlePress = (): void => {
    if (expansionZoom === null) {
      onSelect();
      revealCoordinates(viewport, coordinates, CARD_AREA_HEIGHT);
    } else {
      centerOnCoordinates(viewport, coordinates, expansionZoom);
    }
  };
  return (
    <MapMarker coordinates={coordinates} isRaised={isSelected}>
      <Touchable
        aria-label={
          isCluster ? formatCount(pins.length, 'listing') : `Listing, ${price}`
        }
        aria-expanded={isSelected}
        hitSlop={isCluster ? 2 : 7}
        onPress={handlePress}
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
