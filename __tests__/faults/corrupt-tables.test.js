import { convertDataToTables } from '../../src/storage/tables';
import { markJobReady } from '../../src/store/fit-thunks';
import { openSavedJob } from '../../src/store/job-editor-thunks';
import { discardUnreadableData } from '../../src/store/lifecycle-thunks';
import { saveSettings } from '../../src/store/settings-thunks';
import storedValues from '../../test/cases/stored-data-v1.json';
import { createWriteFailures } from '../../test/faults/intercept-writes';
import {
  createFixtureLibraries,
  readStorage,
  recordInterruptions,
  startFixtureSession,
  startSession,
  TABLE_NAMES,
} from '../../test/faults/storage-snapshots';
import { listStoredFiles, readStoredTable } from '../../test/stored-data';

const TRUNCATED_TEXT = '[{"id":';

function startWithTableText(tableName, text = TRUNCATED_TEXT) {
  const libraries = createFixtureLibraries();
  libraries.mmkv.set(tableName, text);
  return startSession(libraries);
}

const getUnreadableTables = store => store.getState().session.unreadableTables;
const getTable = (store, tableName) =>
  convertDataToTables(store.getState().data)[tableName];
const omitStatuses = jobs => jobs.map(job => ({ ...job, status: undefined }));

describe.each(TABLE_NAMES)('the table %s', tableName => {
  const records = storedValues[tableName];

  it.each([
    ['an invalid record', [{ id: 7 }, ...records]],
    ['a repeated record', [...records, records[0]]],
  ])(
    'with %s is reported and loses nothing else',
    async (_, damagedRecords) => {
      const { store: undamagedStore } = await startFixtureSession();
      const { store } = await startWithTableText(
        tableName,
        JSON.stringify(damagedRecords),
      );

      expect(getUnreadableTables(store)).toEqual([tableName]);
      expect(getTable(store, tableName)).toEqual(
        getTable(undamagedStore, tableName),
      );
    },
  );

  describe('when truncated', () => {
    it('is copied to a recovery key, and no other key or file changes', async () => {
      const expected = createFixtureLibraries();
      expected.mmkv.set(tableName, TRUNCATED_TEXT);
      expected.mmkv.set(`recovery.${tableName}.1`, TRUNCATED_TEXT);

      const { libraries } = await startWithTableText(tableName);

      expect(libraries.mmkv.values).toEqual(expected.mmkv.values);
      expect(listStoredFiles(libraries)).toEqual(listStoredFiles(expected));
    });

    describe('and discarded', () => {
      let expectedStorage;
      let writes;

      beforeAll(async () => {
        const session = await startWithTableText(tableName);
        writes = await recordInterruptions(session, () =>
          session.runAction(discardUnreadableData()),
        );
        expectedStorage = readStorage(session.libraries);
      });

      async function discardAfterRestart(libraries) {
        const { runAction } = await startSession(libraries);
        await runAction(discardUnreadableData());
        return readStorage(libraries);
      }

      it('ends the same after a kill before any write', async () => {
        for (const { libraries } of writes) {
          expect(await discardAfterRestart(libraries)).toEqual(expectedStorage);
        }
      });

      it('ends the same after any failed write', async () => {
        for (const firstIndex of writes.keys()) {
          const { libraries, runAction } = await startWithTableText(tableName);
          createWriteFailures(libraries)({ firstIndex, count: 1 });
          await runAction(discardUnreadableData());

          expect(await discardAfterRestart(libraries)).toEqual(expectedStorage);
        }
      });
    });
  });
});

it.each(TABLE_NAMES.filter(name => name !== 'jobs'))(
  'changing the units while %s is unreadable keeps the options, designs and totals of the jobs',
  async tableName => {
    const { libraries, runAction } = await startWithTableText(tableName);

    await runAction(saveSettings({ units: 'mm' }));

    expect(omitStatuses(readStoredTable(libraries, 'jobs'))).toEqual(
      omitStatuses(storedValues.jobs),
    );
  },
);

describe.each(['reports', 'settings', 'designs'])(
  'while %s is unreadable',
  tableName => {
    it('no job shows as checked or ready', async () => {
      const { store } = await startWithTableText(tableName);

      expect(store.getState().data.jobs.map(job => job.status)).toEqual([
        'draft',
        'draft',
        'draft',
      ]);
    });

    it('a job stored as checked cannot be marked ready', async () => {
      const { runAction } = await startWithTableText(tableName);
      await runAction(openSavedJob('flyer'));

      expect(await runAction(markJobReady())).toBe(false);
    });
  },
);
