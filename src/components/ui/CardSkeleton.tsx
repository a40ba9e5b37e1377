import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

export type CardSkeletonProps = { rowCount: number };

/** Cards that each hold a picture, a title and a paragraph. */
export function CardSkeleton({ rowCount }: CardSkeletonProps): ReactElement {
  return (
    <Skeleton style={tw`gap-3 px-margin`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={tw`gap-3 p-3.5`}>
          <View style={tw`flex-row items-center gap-2.5`}>
            <SkeletonBlock style={tw`size-9 rounded-full`} />
            <SkeletonBlock style={tw`h-3 w-2/5`} />
          </View>
          <SkeletonBlock style={tw`h-3 w-full`} />
          <SkeletonBlock style={tw`h-3 w-2/3`} />
        </Card>
      ))}
    </Skeleton>
  );
}
