import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';

import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { tw } from '../../constants/theme';
import { DetailHeader, type DetailHeaderProps } from './DetailHeader';

/** The header turns solid when less than this share of the hero remains on screen. */
const MIN_VISIBLE_HERO_SHARE = 0.5;

export type DetailScrollViewProps = PropsWithChildren<{
  listing: DetailHeaderProps['listing'];
  hero: ReactNode;
}>;

/** The hero runs under the status bar and the header; the children follow as sections. */
export function DetailScrollView({
  listing,
  hero,
  children,
}: DetailScrollViewProps): ReactElement {
  const bottomInset = useBottomInset();
  const [heroHeight, setHeroHeight] = useState(0);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const solidOffset = heroHeight * (1 - MIN_VISIBLE_HERO_SHARE);
  return (
    <View style={tw`flex-1`}>
      <DetailHeader listing={listing} isSolid={isHeaderSolid} />
      <ScrollView
        testID="listing-detail"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > solidOffset)
        }
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        <View
          onLayout={({ nativeEvent }) =>
            setHeroHeight(nativeEvent.layout.height)
          }
          style={tw`mb-2`}
        >
          {hero}
        </View>
        <OfflineBanner offlineDetail="Details may have changed" />
        <View style={tw`gap-3.5 px-margin py-2`}>{children}</View>
      </ScrollView>
    </View>
  );
}
