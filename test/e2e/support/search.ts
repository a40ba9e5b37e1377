import type { Page } from '@playwright/test';

export async function openSearchTab(page: Page) {
  await page.getByRole('tab', { name: 'Search' }).click();
}

export async function submitKeyword(page: Page, keyword: string) {
  await page.getByRole('searchbox').fill(keyword);
  await page.getByRole('searchbox').press('Enter');
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getCards(page: Page, title?: string) {
  return page.getByRole('link', { name: title });
}
