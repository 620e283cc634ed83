import { createNoticeStore } from './noticeStore';
import { createPermissionStore, selectHasCaptureAccess } from './permissionStore';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

function createHarness(options = {}) {
  const { permissions } = createFakeServices(options);
  const noticeStore = createNoticeStore();
  return { permissions, noticeStore, store: createPermissionStore(permissions, noticeStore) };
}

it.each([
  [undefined, false],
  ['camera-denied', false],
  ['microphone-denied', false],
  ['library-denied', true],
  ['granted', true],
])('reports capture access in scenario %s as %s', async (permissions, expected) => {
  const { store } = createHarness({ permissions });

  await store.refreshPermissions();

  expect(selectHasCaptureAccess(store.getState())).toBe(expected);
});

it('requests nothing when it refreshes', async () => {
  const { store, permissions } = createHarness();
  const requestPermission = jest.spyOn(permissions, 'requestPermission');

  await store.refreshPermissions();

  expect(requestPermission).not.toHaveBeenCalled();
});

it('changes only the requested permission', async () => {
  const { store } = createHarness({ deniedRequest: 'microphone' });

  await store.requestPermission('microphone');

  expect(store.getState()).toEqual({
    camera: { state: 'undetermined', canAskAgain: true },
    microphone: { state: 'denied', canAskAgain: false },
    library: { state: 'undetermined', canAskAgain: true },
  });
});

it('keeps the last statuses when a refresh fails', async () => {
  const { store, permissions } = createHarness({ permissions: 'granted' });
  await store.refreshPermissions();
  jest.spyOn(permissions, 'getPermissionStatus').mockRejectedValue(new Error('No activity'));

  await store.refreshPermissions();

  expect(selectHasCaptureAccess(store.getState())).toBe(true);
});

it.each([
  ['refreshPermissions', 'getPermissionStatus', 'Couldn’t check access'],
  ['requestPermission', 'requestPermission', 'Couldn’t check access'],
  ['openSystemSettings', 'openSystemSettings', 'Couldn’t open Settings'],
])('shows one notice when %s fails', async (actionName, serviceMethodName, title) => {
  const { store, permissions, noticeStore } = createHarness();
  jest.spyOn(permissions, serviceMethodName).mockRejectedValue(new Error('No activity'));

  await store[actionName]('camera');

  expect(noticeStore.getState().queue).toMatchObject([{ title }]);
});
