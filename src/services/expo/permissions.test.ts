import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { nativeCaptureEngine } from '@modules/capture-engine';

import { createPermissions } from './permissions';

jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('@modules/capture-engine', () => ({
  nativeCaptureEngine: { getPermissionStatus: jest.fn(), requestPermission: jest.fn() },
}));

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'all' };
const LIMITED = { ...GRANTED, accessPrivileges: 'limited' };

function buildPermissions({ readWrite, writeOnly = readWrite, androidApiLevel = 29 }) {
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ ios: '18.0', android: androidApiLevel }));
  getPermissionsAsync.mockImplementation(async (isWriteOnly) =>
    isWriteOnly ? writeOnly : readWrite,
  );
  return createPermissions();
}

it('reads the camera status from the engine', async () => {
  nativeCaptureEngine.getPermissionStatus.mockResolvedValue({
    status: 'denied',
    canAskAgain: true,
  });

  const status = await createPermissions().getPermissionStatus('camera');

  expect(nativeCaptureEngine.getPermissionStatus).toHaveBeenCalledWith('camera');
  expect(status).toEqual({ state: 'denied', canAskAgain: true });
});

it('requests the microphone through the engine', async () => {
  nativeCaptureEngine.requestPermission.mockResolvedValue({ status: 'granted', canAskAgain: true });

  const status = await createPermissions().requestPermission('microphone');

  expect(nativeCaptureEngine.requestPermission).toHaveBeenCalledWith('microphone');
  expect(status).toEqual({ state: 'granted', canAskAgain: true });
});

it.each([
  ['undetermined', true, { readWrite: UNDETERMINED }],
  ['granted', true, { readWrite: GRANTED }],
  ['limited', true, { readWrite: LIMITED }],
  ['addOnly', false, { readWrite: DENIED, writeOnly: GRANTED }],
  ['denied', false, { readWrite: DENIED }],
])('reports the library as %s', async (state, canAskAgain, responses) => {
  const status = await buildPermissions(responses).getPermissionStatus('library');

  expect(status).toEqual({ state, canAskAgain });
});

it('resolves a library request with the response to the prompt', async () => {
  requestPermissionsAsync.mockResolvedValueOnce(LIMITED);

  const status = await buildPermissions({ readWrite: UNDETERMINED }).requestPermission('library');

  expect(status.state).toBe('limited');
});

if (Platform.OS === 'android') {
  it.each([30, 33, 36])(
    'reports the library as granted on API level %i',
    async (androidApiLevel) => {
      const permissions = buildPermissions({ readWrite: UNDETERMINED, androidApiLevel });

      expect((await permissions.getPermissionStatus('library')).state).toBe('granted');
    },
  );
}
