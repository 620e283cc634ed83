import { act, screen } from 'expo-router/testing-library';

import { metadataOnlyRenderer } from '../../dev/fakes/MediaRenderer';
import { getButton, performGesture, pressControl } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

// Jest runs without the React Compiler, so each render of Camera or a preview reaches this view.
const PreviewView = jest.fn(() => null);

/** Presses each `[role, name]` in turn, then starts counting renders. */
async function renderCamera(...controls) {
  const renderer = { ...metadataOnlyRenderer, createPreviewView: () => PreviewView };
  const app = await renderApp({ renderer });
  for (const [role, name] of controls) await pressControl(app.user, role, name);
  PreviewView.mockClear();
  return app;
}

it('counts a render of the Camera screen', async () => {
  const { user } = await renderCamera();

  await pressControl(user, 'button', 'Guides');

  expect(PreviewView).toHaveBeenCalled();
});

describe('neither Camera nor a preview renders for', () => {
  it('the timer', async () => {
    await renderCamera(['button', 'Start recording']);

    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveTextContent(/00:03/);
    expect(PreviewView).not.toHaveBeenCalled();
  });

  it('the audio meter', async () => {
    const { services } = await renderCamera();
    const onAudioLevel = jest.fn();
    services.captureEngine.addListener('audioLevelChanged', onAudioLevel);

    await advanceTime(1000);

    expect(onAudioLevel).toHaveBeenCalledTimes(10);
    expect(PreviewView).not.toHaveBeenCalled();
  });

  it('the level', async () => {
    const { services } = await renderCamera(['button', 'Guides'], ['switch', 'Level']);

    act(() => services.motionSensor.setGravity({ x: -0.2, y: -0.98, z: 0 }));
    await advanceTime(500);

    expect(screen.getAllByTestId('horizon-line', { includeHiddenElements: true })).toHaveLength(2);
    expect(PreviewView).not.toHaveBeenCalled();
  });

  it('an exposure drag', async () => {
    await renderCamera();
    await performGesture('vertical-focus-tap', { x: 50, y: 50 });

    await performGesture('vertical-exposure-pan', { translationY: 0 }, { translationY: 40 });

    expect(screen.getByText('−0.5 EV')).toBeOnTheScreen();
    expect(PreviewView).not.toHaveBeenCalled();
  });

  it('a reframe drag', async () => {
    await renderCamera(['switch', 'Reframe']);

    await performGesture('vertical-reframe-pan', { translationX: 0 }, { translationX: 40 });

    expect(getButton('Reset vertical frame')).toBeOnTheScreen();
    expect(PreviewView).not.toHaveBeenCalled();
  });

  it('a zoom drag', async () => {
    await renderCamera(['radio', 'Dual lens']);

    await performGesture('zoom-pan', { y: 100 }, { y: 0 });

    expect(screen.getByLabelText('Vertical zoom')).toHaveAccessibilityValue({ text: '8×' });
    expect(PreviewView).not.toHaveBeenCalled();
  });
});
