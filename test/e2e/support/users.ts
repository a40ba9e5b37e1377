import type { components } from '../../../src/services/api/schema';
import { type ApiClient, createApiClient, waitForCode } from './api';

type Schemas = components['schemas'];

export type TestUser = Schemas['CurrentUser'] & {
  token: string;
  /** A client signed in as this user. */
  api: ApiClient;
};

export const PASSWORD = 'correct-horse-battery';
const DEMO_PASSWORD = 'boltyard-demo';

let userCount = 0;
let phoneNumberCount = 0;

/** 555-0100 to 555-0199 are reserved for fiction. */
function generatePhoneNumber() {
  phoneNumberCount += 1;
  return `+12135550${100 + (phoneNumberCount % 100)}`;
}

function buildTestUser({ token, user }: Schemas['SessionResponse']): TestUser {
  return { ...user, token, api: createApiClient(token) };
}

export async function createUnverifiedUser() {
  userCount += 1;
  const email = `user${userCount}@example.com`;
  const { data } = await createApiClient().POST('/auth/sign-up', {
    body: { email, password: PASSWORD, acceptedTerms: true },
  });
  return buildTestUser(data!);
}

/** Signs up, confirms both codes and completes the profile. */
export async function createUser(profile: Schemas['ProfileUpdate'] = {}) {
  const { api, email, token } = await createUnverifiedUser();
  await api.POST('/me/email-verification/confirm', {
    body: { code: await waitForCode(email) },
  });
  const phone = generatePhoneNumber();
  await api.POST('/me/phone-verification', { body: { phone } });
  await api.POST('/me/phone-verification/confirm', {
    body: { code: await waitForCode(phone) },
  });
  const { data } = await api.PATCH('/me', {
    body: { displayName: 'Alex Rivera', ...profile },
  });
  return buildTestUser({ token, user: data! });
}

/** Needs `withDemoData`. `login` is the part of the address before the @. */
export async function signInDemoUser(login: string) {
  const { data } = await createApiClient().POST('/auth/sign-in', {
    body: { email: `${login}@example.com`, password: DEMO_PASSWORD },
  });
  return buildTestUser(data!);
}
