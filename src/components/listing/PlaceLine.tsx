import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, tw } from '../../constants/theme';
import { joinParts } from '../../utils/text';
import { Text } from '../ui/Text';
import type { ListingCardProps } from './types';
import { usePlaceLabel } from './usePlaceLabel';

export type PlaceLineProps = ListingCardProps & {
  /** Follows the distance. */
  suffix?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** A card's place and distance on one line. Only the place's name is ever truncated. */
export function PlaceLine({
  listing,
  suffix,
  color,
  style,
}: PlaceLineProps): ReactElement {
  const { name, distance } = usePlaceLabel(listing);
  const details = joinParts(distance, suffix);
  return (
    <View style={[tw`flex-row gap-[3px]`, style]}>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={tw`shrink`}
      >
        {name}
      </Text>
      {details !== '' && (
        <Text variant="caption" color={color} style={tw`shrink-0`}>
          · {details}
        </Text>
      )}
    </View>
  );
}
