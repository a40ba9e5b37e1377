import EyeOff from 'lucide-react-native/icons/eye-off';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import type { Schemas } from '../../services/api/types';

export type StatusNoticeProps = {
  listing: Pick<Schemas['ListingDetail'], 'status' | 'hideReason'>;
};

export function StatusNotice({
  listing: { status, hideReason },
}: StatusNoticeProps): ReactElement | null {
  if (status === 'sold') {
    return (
      <Notice
        icon={Tag}
        iconColor="danger"
        message="This one has sold and is no longer on offer."
      />
    );
  }
  if (status === 'hidden') {
    const reasonLine = hideReason ? `\nReason: ${hideReason}` : '';
    return (
      <Notice
        icon={EyeOff}
        iconColor="danger"
        message={`A moderator hid this listing. Buyers can’t see it.${reasonLine}`}
      />
    );
  }
  return null;
}
