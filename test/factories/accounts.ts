import type { Schemas } from '../../src/services/api/types';

export function buildPublicUser(
  overrides: Partial<Schemas['PublicUser']> = {},
): Schemas['PublicUser'] {
  return {
    id: 'user-1',
    displayName: 'Kai Morgan',
    avatarUrl: null,
    isBusiness: false,
    businessName: null,
    businessType: null,
    createdAt: '2025-03-01T12:00:00Z',
    ...overrides,
  };
}

/** A user who has completed every step of the sign-up. */
export function buildCurrentUser(
  overrides: Partial<Schemas['CurrentUser']> = {},
): Schemas['CurrentUser'] {
  return {
    ...buildPublicUser(),
    email: 'kai@example.com',
    emailVerified: true,
    phone: '+12135550123',
    phoneVerified: true,
    profileCompleted: true,
    role: 'user',
    ...overrides,
  };
}

/** A user who has only entered an e-mail address and a password. */
export function buildUnverifiedUser(
  overrides: Partial<Schemas['CurrentUser']> = {},
): Schemas['CurrentUser'] {
  return buildCurrentUser({
    displayName: '',
    emailVerified: false,
    phone: null,
    phoneVerified: false,
    profileCompleted: false,
    ...overrides,
  });
}
