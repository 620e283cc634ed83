import { createNoticeStore } from './noticeStore';

function buildNotice(title, message = 'Details.') {
  return { kind: 'info', title, message };
}

function createStoreWith(...notices) {
  const store = createNoticeStore();
  notices.forEach(store.showNotice);
  return store;
}

it('queues a notice behind the earlier ones', () => {
  const store = createStoreWith(buildNotice('First'));

  store.showNotice(buildNotice('Second'));

  expect(store.getState().queue).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});

it('replaces a queued notice of the same title', () => {
  const store = createStoreWith(buildNotice('Saved', 'One file.'));

  store.showNotice(buildNotice('Saved', 'Two files.'));

  expect(store.getState().queue).toMatchObject([{ title: 'Saved', message: 'Two files.' }]);
});

it('ignores a null notice', () => {
  expect(createStoreWith(null).getState().queue).toEqual([]);
});

it('dismisses only the given notice', () => {
  const firstNotice = buildNotice('First');
  const store = createStoreWith(firstNotice, buildNotice('Second'));

  store.dismissNotice(firstNotice);

  expect(store.getState().queue).toMatchObject([{ title: 'Second' }]);
});

it('keeps a replacement when the replaced notice is dismissed', () => {
  const replacedNotice = buildNotice('Saved', 'One file.');
  const store = createStoreWith(replacedNotice, buildNotice('Saved', 'Two files.'));

  store.dismissNotice(replacedNotice);

  expect(store.getState().queue).toMatchObject([{ message: 'Two files.' }]);
});

it('hides the technical message of an error', () => {
  const store = createNoticeStore();

  store.showError('Couldn’t share', new Error('uri is null'));

  expect(store.getState().queue).toEqual([
    { kind: 'error', title: 'Couldn’t share', message: 'Something went wrong. Please try again.' },
  ]);
});

it('offers the system settings for a permission error', () => {
  const store = createNoticeStore();

  store.showError('Couldn’t record', { code: 'ERR_MICROPHONE_PERMISSION' });

  expect(store.getState().queue).toMatchObject([{ action: 'openSystemSettings' }]);
});
