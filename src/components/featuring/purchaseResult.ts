import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { FeaturePurchase } from '../../services/api/billingApi';
import type { PurchaseOutcome } from '../../store/purchaseThunks';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import type { IconCircleProps } from '../ui/IconCircle';

export type PurchaseResult = Pick<IconCircleProps, 'icon' | 'tone'> & {
  title: string;
  message: string;
};

const PENDING_RESULT: PurchaseResult = {
  icon: Clock,
  tone: 'accent',
  title: 'Waiting for your payment',
  message:
    'Your app store hasn’t confirmed it yet. No need to pay again: the listing is featured as soon as it does, and you get the full time.',
};

const REJECTED_RESULT: PurchaseResult = {
  icon: TriangleAlert,
  tone: 'danger',
  title: 'Purchase could not be verified',
  message:
    'Your listing hasn’t changed. If you were charged, ask for a refund in your app store’s purchase history.',
};

function describeGrant(
  { days, featuredUntil }: FeaturePurchase,
  listingTitle: string,
): PurchaseResult {
  if (featuredUntil === null) {
    return {
      icon: Ticket,
      tone: 'featured',
      title: `${formatCount(days, 'day')} saved for later`,
      message:
        'This listing is no longer active, so we kept your purchase as a credit. Tap Feature on any active listing to use it.',
    };
  }
  return {
    icon: Check,
    tone: 'success',
    title: 'You’re at the top',
    message: `“${listingTitle}” is featured until ${formatDate(featuredUntil)}.`,
  };
}

/** Null while the seller can still choose an option. */
export function describeOutcome(
  outcome: PurchaseOutcome | null,
  listingTitle: string,
): PurchaseResult | null {
  switch (outcome?.status) {
    case 'verified':
      return describeGrant(outcome.purchase, listingTitle);
    case 'pending':
      return PENDING_RESULT;
    case 'rejected':
      return REJECTED_RESULT;
    default:
      return null;
  }
}
