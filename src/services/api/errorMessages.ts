export const FALLBACK_ERROR_MESSAGE =
  'Something went wrong on our side. Please try again.';

/** User text by the server's error code. */
export const ERROR_MESSAGES: Record<string, string> = {
  authentication_required: 'Sign in to continue.',
  invalid_credentials: 'That e-mail and password don’t match.',
  image_too_large: 'This photo is too large. Choose a smaller one.',
  images_missing: 'A photo is no longer available. Remove it and add it again.',
  invalid_image: 'This file isn’t a photo we can read. Choose another.',
  seller_required: 'Only the seller can change this listing.',
  not_found: 'This is no longer available.',
  offline: 'You’re offline. Check your connection and try again.',
  credit_unavailable: 'That credit has already been used.',
  invalid_status_transition: 'This listing has changed in the meantime.',
  listing_not_active: 'This listing is no longer on sale.',
  store_unavailable: 'Your app store isn’t responding. Please try again.',
  too_many_requests: 'That was a lot at once. Wait a moment and try again.',
  verification_required: 'Verify your e-mail and phone first.',
};
