import fc from 'fast-check';
import { getJobName } from '../../src/store/job-names';
import { skipResizing } from '../../test/faults/import-image';
import {
  createWriteFailures,
  interceptWrites,
  NO_FAILURE,
} from '../../test/faults/intercept-writes';
import {
  findInconsistencies,
  findMissingFiles,
  findUnreferencedData,
} from '../../test/faults/invariants';
import { STEPS_BY_SCREEN, SYSTEM_STEPS } from '../../test/faults/random-steps';
import {
  copyStorage,
  createFixtureLibraries,
  readStorage,
  startSession,
} from '../../test/faults/storage-snapshots';

const RUN_COUNT = Number(process.env.SEQUENCE_COUNT ?? 100);
const MAX_STEP_COUNT = 120;
const TIMEOUT_PER_RUN_MS = 3000;

jest.setTimeout(RUN_COUNT * TIMEOUT_PER_RUN_MS);

function createWeightedChoice(weightsByValue) {
  return fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );
}

const eventArbitrary = fc.noBias(
  fc.record({
    type: createWeightedChoice({
      userAction: 24,
      enterBackground: 3,
      crashScreen: 1,
      restart: 1,
    }),
    fault: createWeightedChoice({
      none: 12,
      oneWrite: 1,
      everyWrite: 1,
      kill: 1,
    }),
    writeIndex: fc.nat(5),
    choices: fc.array(fc.nat(839), { minLength: 10, maxLength: 10 }),
  }),
);

/** Launches the app. `app` is a session with `failWrites` and `screenName`. */
async function launchApp(libraries) {
  const session = await startSession(skipResizing(libraries));
  const { tables, filePaths } = readStorage(libraries);
  expect(findInconsistencies(tables, filePaths)).toEqual([]);
  expect(findUnreferencedData(tables, filePaths)).toEqual([]);
  return {
    ...session,
    failWrites: createWriteFailures(libraries),
    screenName: 'Home',
  };
}

const getData = app => app.store.getState().data;

function expectConsistentState({ libraries, store }) {
  const { data, candidates } = store.getState();
  const { filePaths } = readStorage(libraries);
  const candidateDesigns = Object.values(candidates.bySide).map(
    ({ design }) => design,
  );
  const tables = { ...data, ...data.priceList, settings: [data.settings] };
  expect(findInconsistencies(tables, filePaths)).toEqual([]);
  expect(findMissingFiles(candidateDesigns, filePaths)).toEqual([]);
}

function hasDefaultName(job, { data }) {
  return job.name.startsWith(getJobName({ ...job, name: '' }, data.priceList));
}

function hasSameContent(job, previousJob, { state, previousState }) {
  const isSame = field => job[field] === previousJob[field];
  // A default name follows the size that replaces a deleted one.
  const isDefaultNameUpdate =
    !isSame('sizeId') &&
    hasDefaultName(previousJob, previousState) &&
    hasDefaultName(job, state);
  return (
    ['quantity', 'designId', 'backDesignId'].every(isSame) &&
    (isSame('name') || isDefaultNameUpdate)
  );
}

/** Expects that a step removed or altered no job but the one it was aimed at. */
function expectOtherJobsKept(previousState, state, stepName) {
  const openJobId = previousState.jobEditor.job?.id;
  const isKept = previousJob =>
    state.data.jobs.some(
      job =>
        job.id === previousJob.id &&
        (job.id === openJobId ||
          hasSameContent(job, previousJob, { state, previousState })),
    );
  const lostJobs = previousState.data.jobs.filter(job => !isKept(job));
  expect(lostJobs.length).toBeLessThanOrEqual(
    stepName === 'deleteAnyJob' ? 1 : 0,
  );
}

async function runStep(app, { type, choices }) {
  let choiceCount = 0;
  const choose = values => values[choices[choiceCount++] % values.length];
  const [stepName, step] =
    type === 'userAction'
      ? choose(Object.entries(STEPS_BY_SCREEN[app.screenName]))
      : [type, SYSTEM_STEPS[type]];
  const state = app.store.getState();
  function showScreen(screenName) {
    app.screenName = screenName;
  }

  await step({ ...app, state, choose, showScreen });

  expectConsistentState(app);
  expectOtherJobsKept(state, app.store.getState(), stepName);
}

/** Kills the app before write `writeIndex` of the step, or after its last write. */
async function runKilledStep(app, event) {
  const previousJobs = getData(app).jobs;
  const snapshots = [];
  interceptWrites(app.libraries, () =>
    snapshots.push(copyStorage(app.libraries)),
  );
  await runStep(app, event);

  const nextApp = await launchApp(
    snapshots[event.writeIndex] ?? copyStorage(app.libraries),
  );

  expect([previousJobs, getData(app).jobs]).toContainEqual(
    getData(nextApp).jobs,
  );
  return nextApp;
}

/** Resolves to the app after `event`, which is a new one after a restart. */
async function runEvent(app, event) {
  if (event.type === 'restart') {
    const nextApp = await launchApp(copyStorage(app.libraries));
    const { jobs, priceList, settings } = getData(app);
    expect(getData(nextApp)).toMatchObject({ jobs, priceList, settings });
    return nextApp;
  }
  if (event.fault === 'kill') {
    return runKilledStep(app, event);
  }
  const count = { none: 0, oneWrite: 1, everyWrite: Infinity }[event.fault];
  app.failWrites({ firstIndex: event.writeIndex, count });
  await runStep(app, event);
  app.failWrites(NO_FAILURE);
  return app;
}

it('references resolve, files in use exist and statuses are proven after any sequence', () =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(
        fc.array(eventArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
      ),
      async events => {
        let app = await launchApp(createFixtureLibraries());
        for (const event of [...events, { type: 'restart' }]) {
          app = await runEvent(app, event);
        }
      },
    ),
    { numRuns: RUN_COUNT },
  ));
