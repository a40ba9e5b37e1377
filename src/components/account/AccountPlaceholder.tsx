import type { ReactElement } from 'react';
import { tw } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** The loading and error states of a signed-in user whose account is not cached. */
export function AccountPlaceholder(): ReactElement {
  const { error, refetch } = useCurrentUser();

  if (error) {
    return (
      <ErrorState
        title="Couldn’t load your account"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <Skeleton style={tw`px-margin`}>
      <SkeletonBlock style={tw`h-23 rounded-card`} />
    </Skeleton>
  );
}
