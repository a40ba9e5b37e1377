import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { OwnedListing } from './OwnerActionsContext';

export type FeaturedEndProps = { listing: OwnedListing };

export function FeaturedEnd({
  listing: { isFeatured, featuredUntil },
}: FeaturedEndProps): ReactElement | null {
  if (!isFeatured || featuredUntil === null) {
    return null;
  }
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <Icon glyph={Zap} size={13} color="featured" isFilled />
      <Text variant="caption" color="featured" style={tw`shrink font-title`}>
        Featured until {formatDate(featuredUntil)}
      </Text>
    </View>
  );
}
