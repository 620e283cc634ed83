import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { createDisplay } from './display';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

it.each([
  ['portrait', 'PORTRAIT_UP'],
  ['landscapeLeft', 'LANDSCAPE_RIGHT'],
  ['landscapeRight', 'LANDSCAPE_LEFT'],
])('locks %s as %s', async (orientation, lockName) => {
  await createDisplay().lockOrientation(orientation);

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[lockName]);
});
