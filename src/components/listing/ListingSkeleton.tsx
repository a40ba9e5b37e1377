import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { ROW_STYLES } from './ListingRow';

export type ListingSkeletonProps = { rowCount: number };

export function ListingSkeleton({
  rowCount,
}: ListingSkeletonProps): ReactElement {
  return (
    <Skeleton style={tw`gap-3 px-margin`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={ROW_STYLES.card}>
          <SkeletonBlock style={[ROW_STYLES.photo, tw`rounded-none`]} />
          <View style={[ROW_STYLES.body, tw`py-3.5`]}>
            <View style={tw`gap-2.5`}>
              <SkeletonBlock style={tw`h-3 w-5/6`} />
              <SkeletonBlock style={tw`h-3 w-1/2`} />
            </View>
            <SkeletonBlock style={tw`h-4.5 w-1/3`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
