import {
  captureScreen,
  expect,
  getButton,
  openApp,
  test,
} from '../e2e/support';
import { API_URL } from '../e2e/support/settings';

test('a screen that crashes', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowError(/TypeError|RangeError/);
  await page.route(`${API_URL}/listings?*`, route =>
    route.fulfill({
      json: { items: [{ id: 'incomplete' }], nextCursor: null },
    }),
  );

  await openApp(page);

  await expect(getButton(page, 'Back to Browse')).toBeVisible();
  await captureScreen(page, 'crash-screen');
});
