import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).click();
}

export function waitForSheetToClose(page: Page) {
  return page.getByRole('dialog').waitFor({ state: 'detached' });
}
