import type { Page } from '@playwright/test';

/** The preview ignores `maxFontSizeMultiplier`, so the tab labels' limit is repeated here. */
const MAX_TAB_FONT_SCALE = 1.1;

/** Scales font sizes and line heights, but not boxes or icons, as a phone does. */
export async function applyFontScale(page: Page, fontScale: number) {
  const tabFontScale = Math.min(fontScale, MAX_TAB_FONT_SCALE);
  const rules = `
    body, input, textarea { text-size-adjust: ${fontScale * 100}% }
    [role='tab'] { text-size-adjust: ${tabFontScale * 100}% }
  `;
  await page.addInitScript(cssText => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(cssText);
    document.adoptedStyleSheets = [styleSheet];
  }, rules);
}
