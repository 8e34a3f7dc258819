import { discardCandidates } from '../../src/store/design-import-thunks';
import { checkJob } from '../../src/store/fit-thunks';
import {
  discardJobEdits,
  editJob,
  openJob,
} from '../../src/store/job-editor-thunks';
import { deleteJob } from '../../src/store/job-list-thunks';
import { deleteAllData } from '../../src/store/settings-thunks';
import { importImage } from '../../test/faults/import-image';
import {
  createWriteFailures,
  interceptWrites,
} from '../../test/faults/intercept-writes';
import { findMissingFiles } from '../../test/faults/invariants';
import {
  readStorage,
  readStorageAfterRestart,
  recordInterruptions,
  startFixtureSession,
} from '../../test/faults/storage-snapshots';
import { listStoredFiles, readStoredTable } from '../../test/stored-data';

describe('an import', () => {
  let expectedStorage;
  let writes;

  async function startEditing() {
    const session = await startFixtureSession();
    await session.runAction(openJob('booklet'));
    return session;
  }

  beforeAll(async () => {
    const session = await startEditing();
    expectedStorage = readStorage(session.libraries);
    writes = await recordInterruptions(session, () =>
      importImage(session, 'front'),
    );
  });

  async function importWithFailure(firstIndex) {
    const session = await startEditing();
    createWriteFailures(session.libraries)({ firstIndex, count: 1 });
    await importImage(session, 'front');
    return session;
  }

  it('that is killed before any write leaves no file after the next launch', async () => {
    for (const { libraries } of writes) {
      expect(await readStorageAfterRestart(libraries)).toEqual(expectedStorage);
    }
  });

  it('with any failed write gives either an error or a design with all its files', async () => {
    for (const writeIndex of writes.keys()) {
      const { libraries, store } = await importWithFailure(writeIndex);

      const { bySide, importError } = store.getState().candidates;
      const designs = Object.values(bySide).map(({ design }) => design);
      expect(designs).toHaveLength(importError ? 0 : 1);
      expect(findMissingFiles(designs, listStoredFiles(libraries))).toEqual([]);
    }
  });

  it('with any failed write leaves no file after the next launch', async () => {
    for (const writeIndex of writes.keys()) {
      const { libraries } = await importWithFailure(writeIndex);

      expect(await readStorageAfterRestart(libraries)).toEqual(expectedStorage);
    }
  });

  it('that the user leaves before any write keeps no candidate and no file', async () => {
    for (const writeIndex of writes.keys()) {
      const session = await startEditing();
      let writeCount = 0;
      interceptWrites(session.libraries, () => {
        if (writeCount++ === writeIndex) {
          session.store.dispatch(discardCandidates());
        }
      });

      await importImage(session, 'front');

      expect(session.store.getState().candidates.bySide).toEqual({});
      expect(readStorage(session.libraries)).toEqual(expectedStorage);
    }
  });
});

describe('a re-check that is still looking for its files', () => {
  it.each([
    ['the edits are discarded', discardJobEdits()],
    ['another job is opened', openJob('booklet')],
    ['the job is deleted', deleteJob('menu')],
  ])('stores nothing once %s', async (_, action) => {
    const { libraries, store, runAction } = await startFixtureSession();
    await runAction(openJob('menu'));
    await runAction(editJob({ quantity: 750 }));

    const pendingCheck = runAction(checkJob());
    store.dispatch(action);
    const expectedJobs = readStoredTable(libraries, 'jobs');
    await pendingCheck;

    expect(readStoredTable(libraries, 'jobs')).toEqual(expectedJobs);
  });
});

describe('"Delete all data"', () => {
  const EMPTY_STORAGE = { tables: {}, filePaths: [] };
  const TEMPORARY_PATHS = [
    '/caches/exports/Quote.png',
    '/caches/0F8FAD5B-D9CB-469F-A165-70867728950E.jpg',
    '/caches/7c9e6679-7425-40de-944b-e07fc1f90ae7.JPEG',
    '/caches/7c9e6679-7425-40de-944b-e07fc1f90ae7.PNG',
    '/tmp/rn_image_picker_lib_temp_7c9e6679.png',
  ];

  async function startWithTemporaryFiles() {
    const session = await startFixtureSession();
    const { fileSystem } = session.libraries;
    await fileSystem.mkdir('/caches/exports');
    for (const path of TEMPORARY_PATHS) {
      fileSystem.entries.set(path, new Uint8Array(1));
    }
    return session;
  }

  async function listWrites() {
    const session = await startWithTemporaryFiles();
    return recordInterruptions(session, () =>
      session.runAction(deleteAllData()),
    );
  }

  it('removes what the picker, the resizer and sharing have left', async () => {
    const { libraries, runAction } = await startWithTemporaryFiles();

    await runAction(deleteAllData());

    expect(readStorage(libraries)).toEqual(EMPTY_STORAGE);
  });

  it('leaves all the data or nothing after a kill before any write', async () => {
    const fullStorage = readStorage((await startFixtureSession()).libraries);

    for (const { libraries } of await listWrites()) {
      const storage = await readStorageAfterRestart(libraries);

      expect(storage).toEqual(
        storage.tables.jobs
          ? {
              ...fullStorage,
              filePaths: expect.arrayContaining(fullStorage.filePaths),
            }
          : EMPTY_STORAGE,
      );
    }
  });

  it('reports any failed write, and finishes on a second try', async () => {
    for (const firstIndex of (await listWrites()).keys()) {
      const { libraries, runAction } = await startWithTemporaryFiles();
      createWriteFailures(libraries)({ firstIndex, count: 1 });

      expect(await runAction(deleteAllData())).toBe(false);
      expect(await runAction(deleteAllData())).toBe(true);
      expect(readStorage(libraries)).toEqual(EMPTY_STORAGE);
    }
  });
});
