import type { Page } from '@playwright/test';

import type { PaymentOutcome } from '../../fakeBilling';

/** Presses one of the seller's buttons for the listing whose title contains `title`. */
export function pressOwnerAction(page: Page, title: string, name: string) {
  return page
    .getByRole('group', { name: title })
    .getByRole('button', { name, exact: true })
    .click();
}

export function setPaymentOutcome(page: Page, outcome: PaymentOutcome) {
  return page.evaluate(
    value => localStorage.setItem('preview.paymentOutcome', value),
    JSON.stringify(outcome),
  );
}

/** Pays in the open Feature sheet. */
export async function payForFeature(
  page: Page,
  outcome: PaymentOutcome = 'paid',
) {
  await setPaymentOutcome(page, outcome);
  await page.getByRole('button', { name: 'Feature for $4.99' }).click();
}

export function countUnfinishedTransactions(page: Page) {
  return page.evaluate(
    () =>
      (
        JSON.parse(
          localStorage.getItem('fakeBilling.transactions') ?? '[]',
        ) as unknown[]
      ).length,
  );
}
