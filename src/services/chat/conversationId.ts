export type ConversationKey = { listingId: string; buyerId: string };

export function formatConversationId(key: ConversationKey): string {
  return `${key.listingId}_${key.buyerId}`;
}

export function parseConversationId(id: string): ConversationKey {
  const [listingId = '', buyerId = ''] = id.split('_');
  return { listingId, buyerId };
}
