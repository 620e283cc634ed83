import { expect, openApp, pressButton, test } from './support';

test('acceptance 8: a stabilization mode shows its crop and shrinks the labels', async ({
  page,
}) => {
  const getLabel = (size: string) => page.getByText(size, { exact: true });
  await openApp(page);
  await expect(getLabel('2268×4032')).toBeVisible();
  await expect(getLabel('3024×1700')).toBeVisible();

  await pressButton(page, 'Open settings');
  await page.getByRole('radio', { name: 'Standard' }).click();

  await expect(page.getByRole('radio', { name: 'Standard', checked: true })).toContainText(
    '≈10% crop',
  );
  await pressButton(page, 'Back');
  await expect(getLabel('2040×3628')).toBeVisible();
  await expect(getLabel('2722×1530')).toBeVisible();
});
