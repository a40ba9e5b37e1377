import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { useGetListingQuery } from '../../services/api/listingsApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { AddPartButton } from './AddPartButton';
import type { ListingDetailProps } from './types';

/** Publishing a part opens its detail, from which the seller lists the donor's next part. */
export function NextPartButton({
  listing: { sellerId, publicDonor },
}: ListingDetailProps): ReactElement | null {
  const isOwner = useAppSelector(selectUserId) === sellerId;
  const { currentData: vehicle } = useGetListingQuery(
    isOwner && publicDonor ? publicDonor.id : skipToken,
  );
  return vehicle ? (
    <AddPartButton label="Add another part" vehicle={vehicle} />
  ) : null;
}
