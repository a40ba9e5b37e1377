import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { formatDate } from '../../utils/dates';
import { Notice } from '../ui/Notice';
import type { OwnedListing } from './OwnerActionsContext';

export type FeaturedWarningProps = { listing: OwnedListing };

/** For an action that takes a listing off sale while paid days remain. */
export function FeaturedWarning({
  listing: { isFeatured, featuredUntil },
}: FeaturedWarningProps): ReactElement | null {
  if (!isFeatured || featuredUntil === null) {
    return null;
  }
  return (
    <Notice
      icon={Zap}
      iconColor="featured"
      message={`It’s featured until ${formatDate(featuredUntil)}. The remaining days aren’t refunded and can’t move to another listing.`}
    />
  );
}
