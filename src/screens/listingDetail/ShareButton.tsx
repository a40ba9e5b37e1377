import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import {
  IconButton,
  type IconButtonProps,
} from '../../components/ui/IconButton';
import { useShowToast } from '../../components/ui/Toast';
import { usePlatform } from '../../platform/PlatformContext';
import type { Schemas } from '../../services/api/types';
import { buildListingLink } from '../../utils/publicLinks';

export type ShareButtonProps = Pick<IconButtonProps, 'variant'> & {
  listing: Schemas['ListingCard'];
};

/** Absent unless the listing is active, since only then does its public page show it. */
export function ShareButton({
  listing,
  variant,
}: ShareButtonProps): ReactElement | null {
  const { apiUrl, share } = usePlatform();
  const showToast = useShowToast();
  if (listing.status !== 'active') {
    return null;
  }
  const shareListing = (): void => {
    const url = buildListingLink(apiUrl, listing.id);
    share({ title: listing.title, url }).catch(() =>
      showToast({ message: 'We couldn’t share this listing.', isError: true }),
    );
  };
  return (
    <IconButton
      label="Share"
      icon={Share}
      variant={variant}
      onPress={shareListing}
    />
  );
}
