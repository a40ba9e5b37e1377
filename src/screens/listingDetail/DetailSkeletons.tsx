import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { tw } from '../../constants/theme';

export function SummarySkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-2.5`}>
      <SkeletonBlock style={tw`h-7.5 w-1/3`} />
      <SkeletonBlock style={tw`h-6 w-5/6`} />
      <SkeletonBlock style={tw`h-3.5 w-1/2`} />
      <SkeletonBlock style={tw`mt-1 h-15.5 rounded-card`} />
    </Skeleton>
  );
}

export function SectionsSkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-2.5 pt-1`}>
      <SkeletonBlock style={tw`h-3`} />
      <SkeletonBlock style={tw`h-3`} />
      <SkeletonBlock style={tw`h-3 w-2/3`} />
      <SkeletonBlock style={tw`mt-2 h-19 rounded-card`} />
    </Skeleton>
  );
}
