import { expect } from '@playwright/test';

import { API_URL } from './settings';

/** The API starts while the preview builds, so either may be ready first. */
export default async function waitForApi() {
  await expect(async () => {
    const response = await fetch(`${API_URL}/health`);
    expect(response.status).toBe(200);
  }, `GET ${API_URL}/health`).toPass({ intervals: [200], timeout: 60_000 });
}
