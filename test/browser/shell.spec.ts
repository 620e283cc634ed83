import { expect, expectNoAxeViolations, openApp, test } from './support';
import { openErrorScreen } from './support/errorScreen';

test('an unknown route has no axe violations', async ({ page }) => {
  await openApp(page, {}, '/unknown');
  await page.getByRole('heading', { name: 'Nothing here' }).waitFor();

  await expectNoAxeViolations(page);
});

test('the error screen has no axe violations', async ({ page }) => {
  await openErrorScreen(page);

  await expectNoAxeViolations(page);
});

test('a sheet opens under Reduce Motion and takes the screen reader’s focus', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);

  await page.getByRole('button', { name: 'Choose format' }).click();

  await expect(page.getByRole('heading', { name: 'Format' })).toBeInViewport();
  await expect
    .poll(() => page.evaluate(() => fakeServices.accessibility.focusedView?.textContent))
    .toBe('Format');
});
