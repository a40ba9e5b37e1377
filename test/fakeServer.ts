import MockAdapter from 'axios-mock-adapter';

import { createHttpClient } from '../src/services/api/httpClient';
import type { Schemas } from '../src/services/api/types';

export const httpClient = createHttpClient('https://boltyard.example');

/** Answers the app's requests. A request without a handler gets 404. */
export const server = new MockAdapter(httpClient);

afterEach(() => server.reset());

export function buildErrorBody(
  code: string,
  fields: Record<string, string> | null = null,
): Schemas['ErrorResponse'] {
  return { error: { code, message: code, fields } };
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

/** The JSON bodies of the requests sent so far to `url`. */
export function listRequestBodies(
  method: 'post' | 'put' | 'patch' | 'delete',
  url: string,
): unknown[] {
  return server.history[method]
    .filter(request => request.url === url)
    .map(
      request =>
        JSON.parse((request.data as string | undefined) ?? 'null') as unknown,
    );
}
