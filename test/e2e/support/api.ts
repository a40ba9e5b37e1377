import { expect } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../../src/services/api/schema';
import { API_URL } from './settings';

export type ApiClient = Client<paths>;

type OutboxMessage = {
  channel: 'email' | 'sms' | 'push' | 'social';
  to: string;
  body: string;
};

const CODE_PATTERN = /\b\d{6}\b/;

/** Paths, parameters and bodies are typed. A status of 400 or above throws. */
export function createApiClient(token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(
          `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
        );
      }
    },
  });
  return client;
}

/** Returns what the fake senders delivered to `recipient`, oldest first. */
export async function listOutboxMessages(recipient: string) {
  const response = await fetch(`${API_URL}/dev/outbox`);
  const messages = (await response.json()) as OutboxMessage[];
  return messages.filter(message => message.to === recipient);
}

/**
 * Waits for a code sent to an e-mail address or E.164 number. `index` selects
 * among the codes sent to it since the test began: 1 is the second.
 */
export async function waitForCode(recipient: string, index = 0) {
  let codes: string[] = [];
  await expect(async () => {
    const messages = await listOutboxMessages(recipient);
    codes = messages.flatMap(({ body }) => body.match(CODE_PATTERN) ?? []);
    expect(codes.length, `codes sent to ${recipient}`).toBeGreaterThan(index);
  }).toPass({ intervals: [50], timeout: 15_000 });
  return codes[index]!;
}
