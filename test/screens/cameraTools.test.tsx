import { screen } from 'expo-router/testing-library';

import { buildDualCaps, buildSourceFormat } from '../support/captureBuilders';
import {
  getButton,
  performAccessibilityAction,
  performGesture,
  pressControl,
} from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

describe('a tool that the device lacks', () => {
  it.each([
    ['switch', 'Torch'],
    ['button', 'Switch camera'],
  ])('has no %s "%s"', async (role, name) => {
    await renderApp({ device: 'single-lens' });

    expect(screen.queryByRole(role, { name })).toBeNull();
  });

  it('has no torch on the front camera', async () => {
    const { user } = await renderApp();

    await pressControl(user, 'button', 'Switch camera');

    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });

  it('has no zoom step above the maximum', async () => {
    const format = buildSourceFormat(1920, 1080);
    const { user } = await renderApp({ device: buildDualCaps(format, format, 5) });

    await pressControl(user, 'radio', 'Dual lens');

    expect(getButton('Zoom 4×')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Zoom 8×' })).toBeNull();
  });

  it('offers a screen reader no lock', async () => {
    await renderApp({ device: 'single-lens' });

    expect(screen.getByLabelText('Vertical preview')).toHaveProp('accessibilityActions', [
      { name: 'activate', label: 'Focus on the center' },
    ]);
  });
});

it.each(['Torch', 'Reframe'])(
  'enables the native view of %s once the camera runs',
  async (name) => {
    await renderApp();

    expect(screen.getByRole('switch', { name }).props.accessibilityState.disabled).toBe(false);
  },
);

describe('a gesture', () => {
  it('raises the exposure by 1 EV over 80 pt after a tap', async () => {
    await renderApp();
    await performGesture('vertical-focus-tap', { x: 50, y: 50 });

    await performGesture('vertical-exposure-pan', { translationY: 0 }, { translationY: -80 });

    expect(screen.getByText('+1.0 EV')).toBeOnTheScreen();
  });

  it('locks on a long press', async () => {
    await renderApp();

    await performGesture('horizontal-lock-press', { x: 50, y: 50 });

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('zooms to 8× at the top of the column', async () => {
    const { services, user } = await renderApp();
    await pressControl(user, 'radio', 'Dual lens');

    await performGesture('zoom-pan', { y: 100 }, { y: 0 });

    expect(services.captureEngine.session.verticalZoom).toBe(8);
  });
});

describe('a screen reader', () => {
  it('adjusts the zoom', async () => {
    const { user } = await renderApp();
    await pressControl(user, 'radio', 'Dual lens');

    await performAccessibilityAction('Vertical zoom', 'increment');

    expect(screen.getByLabelText('Vertical zoom')).toHaveAccessibilityValue({ text: /^1[.,]3×$/ });
  });

  it('adjusts the exposure', async () => {
    await renderApp();
    await performAccessibilityAction('Vertical preview', 'activate');

    await performAccessibilityAction('Exposure', 'decrement');

    expect(screen.getByLabelText('Exposure')).toHaveAccessibilityValue({ text: '−0.5 EV' });
  });

  it('moves a crop', async () => {
    const { user } = await renderApp();
    await pressControl(user, 'switch', 'Reframe');

    await performAccessibilityAction('Vertical frame position', 'increment');

    expect(screen.getByLabelText('Vertical frame position')).toHaveAccessibilityValue({
      text: '62% from the left',
    });
  });
});

describe('guides', () => {
  async function renderWithGuide(role, name) {
    const { user } = await renderApp();
    await pressControl(user, 'button', 'Guides');
    await pressControl(user, role, name);
    await pressControl(user, 'button', 'Close');
  }

  it('draw thirds on both previews', async () => {
    await renderWithGuide('switch', 'Thirds');

    expect(screen.getAllByTestId('thirds-guide')).toHaveLength(2);
  });

  it('draw a safe zone on one preview', async () => {
    await renderWithGuide('radio', 'Reels');

    expect(screen.getAllByText('Reels safe zone')).toHaveLength(1);
  });
});

it('shows the countdown on both previews', async () => {
  const { user } = await renderApp();
  await pressControl(user, 'button', 'Countdown');

  await pressControl(user, 'button', 'Start recording');

  expect(screen.getAllByText('3')).toHaveLength(2);
});

it('announces each second of the countdown', async () => {
  const { services, user } = await renderApp();
  await pressControl(user, 'button', 'Countdown');
  await pressControl(user, 'button', 'Start recording');

  await advanceTime(1000);

  expect(services.accessibility.announcements).toEqual(['3', '2']);
});

it.each([
  ['microphone-unplugged', 'Microphone: USB microphone'],
  ['microphone-clipping', 'Microphone: Built-in, Too loud'],
  ['microphone-silent', 'Microphone: Built-in, Silent'],
])('with fault %s reads out "%s" before a take', async (fault, expectedLabel) => {
  await renderApp({ fault });

  await advanceTime(5000);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
