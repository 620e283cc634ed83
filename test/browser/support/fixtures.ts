import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, which also fails when the page throws or leaves a rejection unhandled. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
    await runTest(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
