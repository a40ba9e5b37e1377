import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ErrorState } from '../../components/ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { tw } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { useGetListingQuery } from '../../services/api/listingsApi';
import { EditForm } from './EditForm';

const SKELETON_FIELD_HEIGHTS = [104, 52, 52, 44, 52];

function FormSkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-2 px-margin`}>
      {SKELETON_FIELD_HEIGHTS.flatMap((height, index) => [
        <SkeletonBlock key={`label-${index}`} style={tw`h-4.5 w-20`} />,
        <SkeletonBlock
          key={`input-${index}`}
          style={[tw`mb-2.5 rounded-input`, { height }]}
        />,
      ])}
    </Skeleton>
  );
}

type ListingLoaderProps = { listingId: string };

function ListingLoader({ listingId }: ListingLoaderProps): ReactElement {
  const { data, error, isFetching, refetch } = useGetListingQuery(listingId);
  if (data) {
    return <EditForm listing={data} />;
  }
  return error && !isFetching ? (
    <ErrorState
      title="Couldn’t load your listing"
      error={error}
      onRetry={() => void refetch()}
    />
  ) : (
    <FormSkeleton />
  );
}

export function EditListingScreen({
  route,
}: RootScreenProps<'EditListing'>): ReactElement {
  const { isVerified } = useCurrentUser();
  return (
    <Screen>
      <StackHeader title="Edit listing" />
      {isVerified ? (
        <ListingLoader listingId={route.params.listingId} />
      ) : (
        <SignUpPrompt
          icon={Pencil}
          title="Sign in to edit"
          message="Only the seller can change a listing."
        />
      )}
    </Screen>
  );
}
