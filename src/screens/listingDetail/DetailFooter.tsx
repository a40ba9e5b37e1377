import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { BuyerActionBar } from './BuyerActionBar';
import { OwnerActionBar } from './OwnerActionBar';
import type { ListingDetailProps } from './types';

export function DetailFooter({ listing }: ListingDetailProps): ReactElement {
  const isOwner = useAppSelector(selectUserId) === listing.sellerId;
  return isOwner ? (
    <OwnerActionBar listing={listing} />
  ) : (
    <BuyerActionBar listing={listing} />
  );
}
