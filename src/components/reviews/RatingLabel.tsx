import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { formatCount, formatNumber } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { formatAverage, type Rating } from './ratings';

export type RatingLabelProps = { rating: Rating };

export function RatingLabel({ rating }: RatingLabelProps): ReactElement | null {
  if (rating.ratingCount === 0) {
    return null;
  }
  const average = formatAverage(rating);
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${average} from ${formatCount(rating.ratingCount, 'review')}`}
      style={tw`flex-row items-center gap-1`}
    >
      <Icon glyph={Star} size={14} color="featured" isFilled />
      <Text variant="figure">{average}</Text>
      <Text variant="secondary" color="secondary">
        ({formatNumber(rating.ratingCount)})
      </Text>
    </View>
  );
}
