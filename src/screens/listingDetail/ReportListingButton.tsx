import type { ReactElement } from 'react';

import { ReportButton } from '../../components/reports/ReportButton';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import type { ListingDetailProps } from './types';

export function ReportListingButton({
  listing,
}: ListingDetailProps): ReactElement | null {
  const isOwner = useAppSelector(selectUserId) === listing.sellerId;
  if (isOwner || listing.status === 'hidden') {
    return null;
  }
  return (
    <ReportButton
      variant="labelled"
      target={{ targetType: 'listing', targetId: listing.id }}
    />
  );
}
