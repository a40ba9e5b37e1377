export const FALLBACK_ERROR_MESSAGE =
  'Something went wrong on our side. Try again.';

export const ALREADY_REVIEWED_MESSAGE = 'You’ve already reviewed this listing.';

/** User text by the server's error code. */
export const ERROR_MESSAGES: Record<string, string> = {
  authentication_required: 'Sign in to continue.',
  invalid_credentials: 'That e-mail and password don’t match.',
  image_too_large: 'This photo is too large. Choose a smaller one.',
  images_missing: 'A photo is no longer available. Remove it and add it again.',
  invalid_image: 'This file isn’t a photo we can read. Choose another.',
  seller_required: 'Only the seller can change this listing.',
  favorite_limit_reached: 'Your favorites are full. Remove one to add another.',
  saved_search_limit_reached:
    'You can save up to 25 searches. Delete one to save another.',
  not_found: 'This is no longer available.',
  offline: 'You’re offline. Check your connection and try again.',
  credit_unavailable: 'That credit has already been used.',
  invalid_status_transition: 'This listing has changed in the meantime.',
  listing_not_active: 'This listing is no longer on sale.',
  store_unavailable: 'Your app store isn’t responding. Please try again.',
  accepted_offer_required: 'Accept an offer before you reserve the listing.',
  listing_not_negotiable: 'This listing no longer takes offers.',
  listing_reserved: 'This listing is reserved for another buyer.',
  listing_unavailable:
    'This listing is no longer available, so the conversation is closed.',
  offer_already_open: 'There’s already an offer waiting for an answer.',
  offer_not_open: 'That offer is no longer open.',
  own_listing: 'This is your own listing.',
  recipient_blocked: 'You blocked this user.',
  recipient_unavailable: 'This user can’t receive your messages.',
  account_suspended:
    'This account has been suspended for breaking the terms of use.',
  action_not_applicable: 'Another moderator has already dealt with this.',
  already_reviewed: ALREADY_REVIEWED_MESSAGE,
  listing_hidden: 'A moderator hid this listing, so it can’t be changed.',
  moderator_protected: 'A moderator can’t be suspended.',
  moderator_required: 'Only moderators can do this.',
  own_content: 'You can’t report or moderate your own content.',
  review_hidden: 'A moderator hid this review, so it can’t be changed.',
  too_many_requests: 'That was a lot at once. Wait a moment and try again.',
  vehicle_limit_reached: 'Your garage is full. Remove a car first.',
  verification_required: 'Verify your e-mail and phone first.',
};
