import { screen } from 'expo-router/testing-library';

import { getButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderUntouchedTake() {
  const { services, user } = await renderApp();
  await user.press(getButton('Start recording'));
  await advanceTime(3000);
  return services;
}

describe('no touches during a take (react-native-vision-camera#1177)', () => {
  it('leave the screen awake', async () => {
    const { captureEngine, display } = await renderUntouchedTake();

    expect(captureEngine.recorder).not.toBeNull();
    expect([...display.keepAwakeTags]).toEqual(['camera']);
  });

  it('let the screen sleep once Camera unmounts', async () => {
    const { display } = await renderUntouchedTake();

    screen.unmount();
    await advanceTime(0);

    expect([...display.keepAwakeTags]).toEqual([]);
  });
});
