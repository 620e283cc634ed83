import { expect, test } from './support';
import { openGallery } from './support/gallery';

test('Gallery mounts no further cells while Take Detail covers it', async ({ page }) => {
  await openGallery(page, 200);
  await expect(page.getByText('200 takes')).toBeVisible();

  await page.getByRole('link').first().click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  expect(await page.getByRole('link', { includeHidden: true }).count()).toBeLessThan(40);
});
