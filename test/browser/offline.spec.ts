import { existsSync } from 'node:fs';

import type { Request } from '@playwright/test';

import {
  chooseOption,
  expect,
  getButton,
  openApp,
  pressButton,
  pressSheetButton,
  recordTakeWithPhoto,
  requestAccess,
  test,
} from './support';
import { enableLog } from './support/settings';

/** The server answers any path, so the build directory decides what is an asset. */
function isOwnAssetRequest(request: Request, baseUrl: string): boolean {
  const { protocol, origin, pathname, search } = new URL(request.url());
  if (protocol === 'blob:') return true;
  const isPlainGet = request.method() === 'GET' && search === '';
  return (
    origin === baseUrl && isPlainGet && existsSync(`build/preview${decodeURIComponent(pathname)}`)
  );
}

test('acceptance 12: the whole flow works offline and requests only the app’s assets', async ({
  baseURL,
  context,
  page,
}) => {
  const requests: Request[] = [];
  const socketUrls: string[] = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));
  await openApp(page, { permissions: undefined });
  await expect(getButton(page, 'Continue')).toBeVisible();
  await context.setOffline(true);

  await requestAccess(page, ['Camera', 'Microphone', 'Photos']);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Choose format');
  await page
    .getByRole('radio', { name: /1920×1080/ })
    .last()
    .click();
  await enableLog(page);
  await recordTakeWithPhoto(page);
  await pressButton(page, 'Open gallery');
  await page.getByRole('link').click();
  await pressButton(page, 'Convert to Rec.709');
  await expect(page.getByText('Horizontal Rec.709 video')).toBeVisible();
  await chooseOption(page, 'Both');
  await pressButton(page, 'Play');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
  await pressButton(page, 'Vertical photo 1');
  await pressButton(page, 'Share photo');
  await pressButton(page, 'Back');
  await pressButton(page, 'Save to Photos');
  await expect(getButton(page, 'Saved to Photos')).toBeEnabled();
  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete whole take');
  await pressSheetButton(page, 'Delete from Photos too');
  await expect(page.getByText('No recordings yet')).toBeVisible();

  expect(requests.map((request) => request.resourceType())).toContain('script');
  const otherRequests = requests.filter((request) => !isOwnAssetRequest(request, baseURL));
  expect([...otherRequests.map((request) => request.url()), ...socketUrls]).toEqual([]);
});
