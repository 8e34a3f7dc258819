import isEqual from 'fast-deep-equal';
import {
  loadSamplePrices,
  savePriceList,
} from '../../src/store/price-list-thunks';
import {
  createWriteFailures,
  NO_FAILURE,
} from '../../test/faults/intercept-writes';
import {
  findInconsistencies,
  findUnreferencedData,
} from '../../test/faults/invariants';
import { OPERATIONS } from '../../test/faults/operations';
import {
  maskIds,
  readStorage,
  readStorageAfterRestart,
  recordInterruptions,
  startFixtureSession,
  startSession,
} from '../../test/faults/storage-snapshots';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 14) }));

describe.each(OPERATIONS)('$name', ({ prepare, action }) => {
  let initialStorage;
  let finalStorage;
  let writes;

  async function startPreparedSession() {
    const session = await startFixtureSession();
    await prepare?.(session);
    return session;
  }

  /** Resolves to what a restart finds: 'unchanged', 'complete' or 'partial'. */
  async function getOutcome(libraries) {
    const storage = maskIds(await readStorageAfterRestart(libraries));
    if (isEqual(storage, maskIds(initialStorage))) {
      return 'unchanged';
    }
    return isEqual(storage, maskIds(finalStorage)) ? 'complete' : 'partial';
  }

  // A run without faults lists the writes, so that a new write is tested too.
  beforeAll(async () => {
    const session = await startPreparedSession();
    initialStorage = await readStorageAfterRestart(session.libraries);
    writes = await recordInterruptions(session, () =>
      session.runAction(action),
    );
    finalStorage = readStorage(session.libraries);
  });

  it('leaves consistent data', () => {
    const { tables, filePaths } = finalStorage;
    expect(findInconsistencies(tables, filePaths)).toEqual([]);
    expect(findUnreferencedData(tables, filePaths)).toEqual([]);
  });

  it('is stored whole or not at all after a kill before any write', async () => {
    for (const { description, libraries } of writes) {
      expect(`${description}: ${await getOutcome(libraries)}`).not.toMatch(
        /partial$/,
      );
    }
  });

  describe.each([
    ['any one write fails', 1],
    ['every write fails from any one on', Infinity],
  ])('when %s', (_, count) => {
    let runs;

    beforeEach(async () => {
      runs = [];
      for (const [firstIndex, { description }] of writes.entries()) {
        const session = await startPreparedSession();
        const initialState = session.store.getState();
        const failWrites = createWriteFailures(session.libraries);
        failWrites({ firstIndex, count });
        await session.runAction(action);
        failWrites(NO_FAILURE);
        const isReported =
          session.store.getState().session.message?.text === 'Could not save';
        runs.push({ ...session, description, initialState, isReported });
      }
    });

    const listReportedRuns = () => runs.filter(run => run.isReported);

    it('is complete, or else unchanged with "Could not save"', async () => {
      for (const { description, libraries, isReported } of runs) {
        expect([description, await getOutcome(libraries)]).toEqual([
          description,
          isReported ? 'unchanged' : 'complete',
        ]);
      }
    });

    it('keeps the data, edits and candidates on screen', () => {
      expect.hasAssertions();
      for (const { store, initialState } of listReportedRuns()) {
        expect(store.getState()).toEqual({
          ...initialState,
          session: expect.anything(),
        });
      }
    });

    it('succeeds on a second try', async () => {
      expect.hasAssertions();
      for (const { libraries, runAction } of listReportedRuns()) {
        await runAction(action);
        expect(maskIds(readStorage(libraries))).toEqual(maskIds(finalStorage));
      }
    });
  });
});

describe('the launch after an interrupted price list save', () => {
  let expectedStorage;
  let libraries;

  beforeEach(async () => {
    const session = await startFixtureSession();
    expectedStorage = readStorage(session.libraries);
    await session.runAction(loadSamplePrices('us'));
    const writes = await recordInterruptions(session, () =>
      session.runAction(savePriceList()),
    );
    ({ libraries } = writes.at(-1));
  });

  it('can itself be killed before any write', async () => {
    const writes = await recordInterruptions({ libraries }, () =>
      startSession(libraries),
    );

    for (const write of writes) {
      expect(await readStorageAfterRestart(write.libraries)).toEqual(
        expectedStorage,
      );
    }
  });

  it('shows no half-written data while writes fail', async () => {
    libraries.mmkv.shouldFailWrite = () => true;

    const { store } = await startSession(libraries);

    expect(store.getState().session.storageStatus).toBe('unavailable');
  });

  it('opens when the journal is unreadable', async () => {
    libraries.mmkv.set('rollbackJournal', '[{"key":');

    const { store } = await startSession(libraries);

    expect(store.getState().data.jobs).toHaveLength(3);
  });
});
