import { locateFile } from '@/takes/locateFile';

import { listRecords, type TestApp } from '../../support/launchStores';

/** Looks up each file of each listed take as playback does. `available` means that it plays. */
export function listFileStates(app: TestApp): Promise<string[][]> {
  const getState = async (file) => (await locateFile(app.services, file)).state;
  return Promise.all(listRecords(app).map(({ files }) => Promise.all(files.map(getState))));
}
