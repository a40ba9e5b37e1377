import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { tw } from '../../constants/theme';

const CARD_COUNT = 3;

export function MyListingsSkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-3 px-margin`}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={tw`gap-3 p-3`}>
          <View style={tw`flex-row gap-3`}>
            <SkeletonBlock style={tw`size-20 rounded-input`} />
            <View style={tw`flex-1 gap-2.5 pt-1`}>
              <SkeletonBlock style={tw`h-4 w-5/6`} />
              <SkeletonBlock style={tw`h-4 w-1/3`} />
              <SkeletonBlock style={tw`h-3 w-2/3`} />
            </View>
          </View>
          <SkeletonBlock style={tw`h-10 rounded-full`} />
        </Card>
      ))}
    </Skeleton>
  );
}
