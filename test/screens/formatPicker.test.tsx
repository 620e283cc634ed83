import { act, screen, within } from 'expo-router/testing-library';

import { getButton, pressControl } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderFormatPicker(settings = {}, device = 'all-capabilities') {
  const app = await renderApp({ device, settings });
  await pressControl(app.user, 'button', 'Choose format');
  return app;
}

function getRow(sensorSize) {
  return screen.getByRole('radio', { name: new RegExp(`^${sensorSize}[,.]`) });
}

it.each([
  [{}, 'Format', 6],
  [{ lastMode: 'dual' }, 'Dual lens format', 3],
  [{ cameraFacing: 'front' }, 'Front camera format', 4],
])('with %j is titled "%s" and lists %d formats', async (settings, title, expectedRowCount) => {
  await renderFormatPicker(settings);

  expect(within(screen.getByLabelText(title)).getAllByRole('radio')).toHaveLength(expectedRowCount);
});

it('checks the current format', async () => {
  await renderFormatPicker();

  expect(getRow('4032×3024')).toBeChecked();
});

it('tells a screen reader everything that a row shows', async () => {
  await renderFormatPicker();

  expect(getRow('4032×3024')).toHaveAccessibleName(
    '4032×3024, log. Sideways: vertical 1700×3024, horizontal 4032×2268. ' +
      'Upright: vertical 2268×4032, horizontal 3024×1700. 73° view · Up to 30 fps · Stabilization',
  );
});

it('shows the sizes after the stabilization crop', async () => {
  await renderFormatPicker({ stabilization: 'standard' });

  expect(getRow('4032×3024')).toHaveTextContent(/1530×2722.*3628×2040.*≈10% Standard crop/);
});

it('says which settings a format would turn off', async () => {
  await renderFormatPicker({ stabilization: 'standard', logEnabled: true });

  expect(getRow('3264×2448')).toHaveTextContent(/Turns stabilization off · Turns log off/);
});

it('says that a format would lower the frame rate', async () => {
  await renderFormatPicker({ fps: 60, lastFormatIds: { wide: 'wide-3840x2160' } });

  expect(getRow('4032×3024')).toHaveTextContent(/Changes to 30 fps/);
});

it('says when the encoder limits the sizes', async () => {
  await renderFormatPicker({}, 'galaxy-a51');

  expect(getRow('4000×3000')).toHaveTextContent(/Scaled to what this phone can encode/);
});

it('applies the selected format and returns to Camera', async () => {
  const { user } = await renderFormatPicker();

  await user.press(getRow('3264×2448'));

  expect(getButton('Choose format')).toHaveTextContent(/3264×2448/);
});

it('replaces the LOG badge with a notice when the format has no log', async () => {
  const { user } = await renderFormatPicker({ logEnabled: true });

  await user.press(getRow('3264×2448'));

  expect(screen.getByText('Log is off')).toBeOnTheScreen();
  expect(screen.queryByText('LOG')).toBeNull();
});

it('closes when a volume button starts a take', async () => {
  const { services } = await renderFormatPicker();

  await act(async () => services.captureEngine.simulateHardwareButton());
  await advanceTime(0);

  expect(screen.queryByLabelText('Formats')).toBeNull();
});
