import { discardCandidates } from '../../src/store/design-import-thunks';
import {
  selectFits,
  selectFitsWithDesign,
} from '../../src/store/fit-selectors';
import {
  checkJob,
  markJobReady,
  removeDesign,
  toggleSafeMargin,
} from '../../src/store/fit-thunks';
import {
  discardJobEdits,
  discardUnsavedJob,
  editJob,
  openJob,
  openNewJob,
  openSavedJob,
  saveJob,
} from '../../src/store/job-editor-thunks';
import { deleteJob, duplicateJob } from '../../src/store/job-list-thunks';
import {
  closeEditorsAfterCrash,
  storeUnsavedEdits,
} from '../../src/store/lifecycle-thunks';
import { selectWorkingPriceList } from '../../src/store/price-list-editor-slice';
import {
  discardPriceListEdits,
  editPriceList,
  loadSamplePrices,
  openPriceList,
  savePriceList,
} from '../../src/store/price-list-thunks';
import { saveSettings } from '../../src/store/settings-thunks';
import { A5_IMAGE, importImage } from './import-image';

// A step dispatches what one of the user's actions does. It receives the session
// with `state` and `choose(values)`. One that leaves the screen calls `showScreen`.

const IMAGES = [
  A5_IMAGE,
  A5_IMAGE,
  { widthPx: 2551, heightPx: 3579 },
  { widthPx: 3579, heightPx: 2551 },
  { widthPx: 600, heightPx: 850 },
];
const SETTINGS_CHANGES = [
  { units: 'mm' },
  { bleedMm: 3 },
  { bleedMm: 5 },
  { safeMm: 4 },
  { safeMm: 6 },
  { minDpi: 250 },
  { minDpi: 600 },
];
const OPTION_GROUPS = [
  'sizes',
  'papers',
  'colorModes',
  'finishes',
  'inkTiers',
  'turnaroundTiers',
];

/** Creates a step that acts on one of `selectItems(state)`, if there is any. */
function createItemStep(selectItems, createAction) {
  return ({ state, choose, runAction }) => {
    const item = choose(selectItems(state));
    return item && runAction(createAction(item));
  };
}

/** Creates a step that dispatches `action` and then shows `screenName`. */
function createNavigationStep(action, screenName) {
  return async ({ runAction, showScreen }) => {
    await runAction(action);
    showScreen(screenName);
  };
}

/** Creates the step of a Save button, which runs `leaveScreen` if it succeeds. */
function createSaveStep(action, leaveScreen) {
  return async context =>
    (await context.runAction(action)) && leaveScreen(context);
}

const selectJobs = state => state.data.jobs;
const leaveCalculator = createNavigationStep(discardJobEdits(), 'Home');
const leavePriceList = createNavigationStep(discardPriceListEdits(), 'Home');

async function openAnyJob({ state, choose, runAction, showScreen }) {
  const job = choose([...state.data.jobs, ...state.data.unsavedJobs, null]);
  await runAction(job ? openJob(job.id) : openNewJob());
  showScreen('Calculator');
}

function editAnyJobField({ state, choose, runAction }) {
  const chooseId = group => choose(state.data.priceList[group]).id;
  return runAction(
    editJob(
      choose([
        { sizeId: chooseId('sizes') },
        { paperId: chooseId('papers') },
        { colorModeId: chooseId('colorModes') },
        { finishIds: [chooseId('finishes')] },
        { orientation: choose(['portrait', 'landscape']) },
        { quantity: choose([100, 1000, 2500]) },
        { foldStyle: 'saddle-stitch', pageCount: choose([8, 10, 12]) },
      ]),
    ),
  );
}

function importAnyImage(context) {
  const { state, choose, showScreen } = context;
  showScreen('FitChecker');
  return importImage(context, choose(selectFits(state)).side, choose(IMAGES));
}

function removeAnyOption({ state, choose, runAction }) {
  const group = choose(OPTION_GROUPS);
  const options = selectWorkingPriceList(state)[group];
  const removedOption = choose(options);
  const otherOptions = options.filter(option => option !== removedOption);
  return (
    otherOptions.length > 0 &&
    runAction(editPriceList({ [group]: otherOptions }))
  );
}

function editAnyOption({ state, choose, runAction }) {
  const [group, changes] = choose([
    ['sizes', { widthMm: choose([148, 150, 210]) }],
    ['colorModes', { sides: choose([1, 2]) }],
    ['papers', { perUnit: choose([0.03, 0.5]) }],
  ]);
  const options = selectWorkingPriceList(state)[group];
  const editedOption = choose(options);
  const editedOptions = options.map(option =>
    option === editedOption ? { ...option, ...changes } : option,
  );
  return runAction(editPriceList({ [group]: editedOptions }));
}

const checkWorkingJob = ({ runAction }) => runAction(checkJob());
const markReady = ({ runAction }) => runAction(markJobReady());

export const STEPS_BY_SCREEN = {
  Home: {
    openAnyJob,
    async openAndEditAnyJob(context) {
      await openAnyJob(context);
      await editAnyJobField(context);
    },
    showQuote: createItemStep(selectJobs, job => openSavedJob(job.id)),
    duplicateAnyJob: createItemStep(selectJobs, duplicateJob),
    deleteAnyJob: createItemStep(selectJobs, job => deleteJob(job.id)),
    discardStoredEdits: createItemStep(
      state => state.data.unsavedJobs,
      job => discardUnsavedJob(job.id),
    ),
    showPriceList: createNavigationStep(openPriceList(), 'PriceList'),
    changeSettings: ({ choose, runAction }) =>
      runAction(saveSettings(choose(SETTINGS_CHANGES))),
  },
  Calculator: {
    editAnyJobField,
    importAnyImage,
    checkWorkingJob,
    markReady,
    saveWorkingJob: createSaveStep(saveJob(), leaveCalculator),
    leaveCalculator,
  },
  FitChecker: {
    importAnyImage,
    checkWorkingJob,
    markReady,
    toggleAnySafeMargin: createItemStep(selectFitsWithDesign, toggleSafeMargin),
    removeAnyDesign: createItemStep(selectFitsWithDesign, removeDesign),
    leaveFitChecker: createNavigationStep(discardCandidates(), 'Calculator'),
  },
  PriceList: {
    removeAnyOption,
    editAnyOption,
    loadSample: ({ choose, runAction }) =>
      runAction(loadSamplePrices(choose(['metric', 'us']))),
    saveWorkingPriceList: createSaveStep(savePriceList(), leavePriceList),
    leavePriceList,
  },
};

export const SYSTEM_STEPS = {
  enterBackground: ({ runAction }) => runAction(storeUnsavedEdits()),
  crashScreen: createNavigationStep(async dispatch => {
    dispatch(closeEditorsAfterCrash());
    await dispatch(discardCandidates());
  }, 'Home'),
};
