import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavoriteButton } from '../../components/favorite/FavoriteButton';
import { Gradient } from '../../components/ui/Gradient';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { ShareButton } from './ShareButton';

const FADE_DURATION_MS = 160;

export type DetailHeaderProps = {
  listing: Schemas['ListingCard'] | undefined;
  isSolid: boolean;
};

/** Floats over the photo, then turns solid and shows the title. */
export function DetailHeader({
  listing,
  isSolid,
}: DetailHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  const buttonVariant = isSolid ? 'surface' : 'overlay';
  return (
    <View
      pointerEvents={isSolid ? 'auto' : 'box-none'}
      style={[
        tw`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-margin pb-2`,
        { paddingTop: Math.max(insets.top, 8) + 6 },
      ]}
    >
      {/* Keeps the status bar legible over a light photo. */}
      <Gradient
        from={{ color: 'background', opacity: 0.45 }}
        to={{ color: 'background', opacity: 0 }}
      />
      <Animated.View
        testID="header-background"
        pointerEvents="none"
        style={[
          tw`absolute inset-0 border-b border-border bg-background`,
          backgroundStyle,
        ]}
      />
      <IconButton
        label="Back"
        icon={ChevronLeft}
        variant={buttonVariant}
        onPress={navigation.goBack}
      />
      <View pointerEvents="none" style={tw`flex-1 pl-1`}>
        {isSolid && (
          <Text variant="heading" numberOfLines={1}>
            {listing?.title}
          </Text>
        )}
      </View>
      {listing && <ShareButton listing={listing} variant={buttonVariant} />}
      {listing && listing.status !== 'hidden' && (
        <FavoriteButton listingId={listing.id} variant={buttonVariant} />
      )}
    </View>
  );
}
