import type { Page } from '@playwright/test';

import { captureState } from './support/captureState';
import type { Scenario } from '../../dev/browser/scenario';
import {
  openApp,
  pressButton,
  recordTake,
  toggleSwitch,
  waitForMediaTime,
} from '../browser/support';
import { openDeviceTest } from '../browser/support/settings';

async function startTest(page: Page, scenario: Scenario, buttonName = 'Test this format') {
  await openApp(page, scenario, '/device-test');
  await pressButton(page, buttonName);
}

async function finishTest(page: Page, scenario: Scenario, buttonName?: string) {
  await startTest(page, scenario, buttonName);
  await page.getByRole('button', { name: /^(Test|Try) again$/ }).waitFor();
}

captureState('device-test-idle', (page) => openApp(page, {}, '/device-test'));

captureState('device-test-running', async (page) => {
  await startTest(page, {}, 'Test every format');
  await waitForMediaTime(page, 500);
});

captureState('device-test-passed', (page) => finishTest(page, {}));

captureState('device-test-dropped-frames', (page) => finishTest(page, { fault: 'dropped-frames' }));

captureState('device-test-every-format', (page) =>
  finishTest(page, { device: 'single-lens', fault: 'drift' }, 'Test every format'),
);

captureState('device-test-error', (page) => finishTest(page, { fault: 'interruption' }));

captureState('device-test-camera-unavailable', (page) =>
  openApp(page, { fault: 'no-formats' }, '/device-test'),
);

captureState('device-test-converting', async (page) => {
  await openApp(page, {}, '/settings');
  await page.evaluate(() => void fakeServices.mediaProcessor.suspendConversion());
  await toggleSwitch(page, 'Record in log');
  await toggleSwitch(page, 'Convert log');
  await pressButton(page, 'Back');
  await recordTake(page);
  await openDeviceTest(page);
  await page.getByText('A take is converting').waitFor();
});
