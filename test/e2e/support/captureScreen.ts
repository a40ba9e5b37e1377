import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../scripts/environment';

const FAILING_IMPACTS = ['serious', 'critical'];

/** A lazy image outside the viewport never loads, so it is not awaited. */
async function waitForFontsAndImages(page: Page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every(
        image =>
          image.complete || image.getBoundingClientRect().top > innerHeight,
      ),
  );
}

/** react-native-web removes the role of a modal that another covers, but leaves aria-modal. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude(COVERED_MODAL_SELECTOR)
    .options({ iframes: false, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} in ${node.html}`),
    );
}

/**
 * Writes screenshots/<size>/<name>.png. An accessibility violation fails the
 * test without stopping it, so that its later screens are still captured.
 */
export async function captureScreen(page: Page, name: string) {
  const size = test.info().project.name;
  await waitForFontsAndImages(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', size, `${name}.png`),
    animations: 'disabled',
  });
  expect
    .soft(await listAccessibilityViolations(page), `axe violations on ${name}`)
    .toEqual([]);
}

/** Hovering waits until the topmost sheet has stopped moving. */
export async function captureSheet(page: Page, name: string) {
  await page.getByRole('dialog').last().getByRole('heading').hover();
  await captureScreen(page, name);
}

export async function captureText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}
