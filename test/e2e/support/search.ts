import type { Page } from '@playwright/test';

export async function submitKeyword(page: Page, keyword: string) {
  await page.getByRole('searchbox').fill(keyword);
  await page.getByRole('searchbox').press('Enter');
}

export function getCards(page: Page, title?: string) {
  return page.getByRole('link', { name: title });
}
