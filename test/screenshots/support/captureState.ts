import type { Page } from '@playwright/test';

import { expect, test } from '../../browser/support';

// An iPhone SE, and an iPhone 15 in both orientations.
const SCREENS = [
  { width: 375, height: 667, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  { width: 393, height: 852, insets: { top: 59, bottom: 34, left: 0, right: 0 } },
  { width: 852, height: 393, insets: { top: 0, bottom: 21, left: 59, right: 59 } },
];

/** Longer than the app's longest animation. A live preview never yields two equal screenshots. */
const ANIMATION_DURATION_MS = 600;

/**
 * Declares one state of the app. `arrangeState` opens the app and leads it there, once per screen
 * size; the result is `build/screenshots/<name>-<width>x<height>.png`.
 */
export function captureState(name: string, arrangeState: (page: Page) => Promise<unknown>) {
  for (const { width, height, insets } of SCREENS) {
    const title = `${name}-${width}x${height}`;
    test(title, async ({ page }) => {
      await page.setViewportSize({ width, height });
      const cdpSession = await page.context().newCDPSession(page);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

      await arrangeState(page);

      await expect(page.locator('#root')).toHaveText(/\S/);
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || image.loading === 'lazy'),
      );
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `build/screenshots/${title}.png` });
    });
  }
}
