import { expect, openApp, pressButton, test } from './support';

test('a sheet opens under Reduce Motion and takes the screen reader’s focus', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);

  await pressButton(page, 'Choose format');

  await expect(page.getByRole('heading', { name: 'Format' })).toBeInViewport();
  await expect
    .poll(() => page.evaluate(() => fakeServices.accessibility.focusedView?.textContent))
    .toBe('Format');
});
