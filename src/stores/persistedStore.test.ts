import * as z from 'zod';

import { createNoticeStore } from './noticeStore';
import { createPersistedStore } from './persistedStore';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { flushPromises } from '../../test/support/fakeClock';

const schema = z.object({ fps: z.number().catch(30), codec: z.string().catch('hevc') });

function createHarness(storedJson?: string) {
  const entries = new Map(storedJson === undefined ? [] : [['settings', storedJson]]);
  const keyValueStore = new FakeKeyValueStore(entries);
  const noticeStore = createNoticeStore();
  const store = createPersistedStore('settings', schema, keyValueStore, noticeStore);
  return { entries, keyValueStore, noticeStore, store };
}

describe('loadState', () => {
  it.each([
    ['no entry', undefined, { fps: 30, codec: 'hevc' }],
    ['a complete entry', '{"fps":24,"codec":"h264"}', { fps: 24, codec: 'h264' }],
    ['a missing field', '{"fps":24}', { fps: 24, codec: 'hevc' }],
    ['an invalid field', '{"fps":"24","codec":"h264"}', { fps: 30, codec: 'h264' }],
    ['malformed JSON', '{"fps":', { fps: 30, codec: 'hevc' }],
    ['JSON that is not an object', 'null', { fps: 30, codec: 'hevc' }],
  ])('yields a complete state from %s', async (_, storedJson, expected) => {
    const { store } = createHarness(storedJson);

    await store.loadState();

    expect(store.getState()).toEqual(expected);
  });

  it('shows a notice when the read fails', async () => {
    const { store, keyValueStore, noticeStore } = createHarness();
    jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('Database is locked'));

    await store.loadState();

    expect(noticeStore.getState().queue).toMatchObject([{ title: 'Couldn’t read your settings' }]);
  });
});

describe('updateState', () => {
  async function updateWithFailingWrite(changes) {
    const harness = createHarness();
    jest.spyOn(harness.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk is full'));
    harness.store.updateState(changes);
    await flushPromises();
    return harness;
  }

  it('stores the change together with the other fields', async () => {
    const { store, entries } = createHarness('{"codec":"h264"}');
    await store.loadState();

    store.updateState({ fps: 60 });

    expect(entries.get('settings')).toBe('{"fps":60,"codec":"h264"}');
  });

  it('applies a change whose write fails', async () => {
    const { store } = await updateWithFailingWrite({ fps: 60 });

    expect(store.getState().fps).toBe(60);
  });

  it('shows a notice when the write fails', async () => {
    const { noticeStore } = await updateWithFailingWrite({ fps: 60 });

    expect(noticeStore.getState().queue).toMatchObject([{ title: 'Couldn’t save your settings' }]);
  });
});
