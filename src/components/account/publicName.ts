import type { Schemas } from '../../services/api/types';

/** The name under which other users know `user`. */
export function getPublicName(
  user: Pick<Schemas['PublicUser'], 'businessName' | 'displayName'>,
): string {
  return user.businessName ?? user.displayName;
}
