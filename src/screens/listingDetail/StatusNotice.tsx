import EyeOff from 'lucide-react-native/icons/eye-off';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import type { ListingCardProps } from '../../components/listing/types';
import { Notice, type NoticeProps } from '../../components/ui/Notice';
import type { Schemas } from '../../services/api/types';

const NOTICES: Partial<Record<Schemas['ListingStatus'], NoticeProps>> = {
  sold: { icon: Tag, message: 'This one has sold and is no longer on offer.' },
  hidden: {
    icon: EyeOff,
    message: 'A moderator hid this listing. Buyers can’t see it.',
  },
};

export function StatusNotice({
  listing,
}: ListingCardProps): ReactElement | null {
  const notice = NOTICES[listing.status];
  return notice ? <Notice iconColor="danger" {...notice} /> : null;
}
