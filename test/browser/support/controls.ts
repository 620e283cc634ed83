import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string) {
  return getButton(page, name).click();
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function toggleSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name }).click();
}

/** Waits until a confirmation sheet has slid in. */
export async function waitForPrompt(page: Page) {
  const cancelButton = page.getByRole('dialog').getByRole('button', { name: 'Cancel' });
  await expect(cancelButton).toBeInViewport({ ratio: 1 });
}

/** Waits for the sheet first, because a click would scroll it into view instead. */
export async function pressSheetButton(page: Page, name: string) {
  await waitForPrompt(page);
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
