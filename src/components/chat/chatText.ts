import type { Schemas } from '../../services/api/types';
import type { ChatMessage } from '../../services/chat/messageHistory';
import { formatMoney } from '../../utils/money';

type Listing = Schemas['ListingCard'];

const STATUS_LABELS: Partial<Record<Listing['status'], string>> = {
  sold: 'Sold',
  hidden: 'Unavailable',
  deleted: 'Deleted',
};

/** Null for a listing that is on offer to anyone. */
export function getAvailabilityLabel(listing: Listing): string | null {
  return (
    STATUS_LABELS[listing.status] ?? (listing.isReserved ? 'Reserved' : null)
  );
}

/** One line on a message, such as "Offered $2,100" or "You: Saturday works". */
export function describeMessage(message: ChatMessage, isOwn: boolean): string {
  const { offer, text } = message;
  const amount = offer ? formatMoney(offer.amountCents, offer.currency) : '';
  const descriptions: Record<ChatMessage['kind'], [string, string]> = {
    text: [`You: ${text}`, `${text}`],
    photo: ['You sent a photo', 'Sent a photo'],
    offer_made: [`You offered ${amount}`, `Offered ${amount}`],
    offer_accepted: [`You accepted ${amount}`, `Accepted your ${amount} offer`],
    offer_declined: [`You declined ${amount}`, `Declined your ${amount} offer`],
    offer_withdrawn: [
      `You withdrew your ${amount} offer`,
      `Withdrew the ${amount} offer`,
    ],
    offer_closed: [`The ${amount} offer closed`, `The ${amount} offer closed`],
    listing_reserved: ['You reserved the listing', 'Reserved for you'],
    listing_released: [
      'You released the reservation',
      'No longer reserved for you',
    ],
  };
  const [ownDescription, incomingDescription] = descriptions[message.kind];
  return isOwn ? ownDescription : incomingDescription;
}
