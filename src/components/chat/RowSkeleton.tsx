import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export type RowSkeletonProps = { rowCount: number };

/** The shape of a conversation or notification row. */
export function RowSkeleton({ rowCount }: RowSkeletonProps): ReactElement {
  return (
    <Skeleton style={tw`px-margin`}>
      {Array.from({ length: rowCount }, (_value, index) => (
        <View key={index} style={tw`flex-row items-center gap-3.5 py-3`}>
          <SkeletonBlock style={tw`size-15 rounded-input`} />
          <View style={tw`flex-1 gap-2`}>
            <SkeletonBlock style={tw`h-3.5 w-2/5`} />
            <SkeletonBlock style={tw`h-3 w-3/5`} />
            <SkeletonBlock style={tw`h-3.5 w-4/5`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
