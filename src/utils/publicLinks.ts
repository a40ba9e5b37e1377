/** The prefix of the server's web pages that the app also opens. */
export function buildPublicLinkPrefix(apiUrl: string): string {
  return `${apiUrl.replace(/\/$/, '')}/public/`;
}

export function buildListingLink(apiUrl: string, listingId: string): string {
  return `${buildPublicLinkPrefix(apiUrl)}listings/${listingId}`;
}
