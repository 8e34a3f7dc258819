import { selectFits } from '../../src/store/fit-selectors';
import {
  checkJob,
  markJobReady,
  toggleSafeMargin,
} from '../../src/store/fit-thunks';
import {
  discardUnsavedJob,
  editJob,
  openJob,
  openNewJob,
  openSavedJob,
  saveJob,
} from '../../src/store/job-editor-thunks';
import { deleteJob, duplicateJob } from '../../src/store/job-list-thunks';
import { storeUnsavedEdits } from '../../src/store/lifecycle-thunks';
import {
  editPriceList,
  loadSamplePrices,
  savePriceList,
} from '../../src/store/price-list-thunks';
import { deleteAllData, saveSettings } from '../../src/store/settings-thunks';
import storedValues from '../cases/stored-data-v1.json';
import { importImage } from './import-image';

function createPreparation(...actions) {
  return async ({ runAction }) => {
    for (const action of actions) {
      await runAction(action);
    }
  };
}

/**
 * The user's actions that write tables, over the format version 1 fixture.
 * `prepare(session)` leads up to the moment at which `action` is dispatched.
 */
export const OPERATIONS = [
  {
    name: 'saving a new job',
    prepare: createPreparation(openNewJob(), editJob({ quantity: 250 })),
    action: saveJob(),
  },
  {
    name: 'saving a job that has stored unsaved edits',
    prepare: createPreparation(openJob('flyer'), editJob({ quantity: 4000 })),
    action: saveJob(),
  },
  {
    name: 'saving a job whose design was removed',
    prepare: createPreparation(
      openJob('menu'),
      editJob({ backDesignId: null }),
    ),
    action: saveJob(),
  },
  {
    name: 'attaching a replacement design',
    async prepare(session) {
      await session.runAction(openJob('flyer'));
      await importImage(session, 'front');
    },
    action: checkJob(),
  },
  {
    name: 're-checking at another size',
    prepare: createPreparation(openJob('menu'), editJob({ sizeId: 'a5' })),
    action: checkJob(),
  },
  {
    name: 'confirming the safe margin',
    prepare: createPreparation(openSavedJob('flyer')),
    action: (dispatch, getState) =>
      dispatch(toggleSafeMargin(selectFits(getState())[0])),
  },
  {
    name: 'marking a job ready',
    prepare: createPreparation(openSavedJob('flyer')),
    action: markJobReady(),
  },
  { name: 'duplicating a job', action: duplicateJob(storedValues.jobs[1]) },
  { name: 'deleting a two-sided job', action: deleteJob('menu') },
  {
    name: 'deleting a job that has stored unsaved edits',
    action: deleteJob('flyer'),
  },
  {
    name: 'discarding stored unsaved edits',
    action: discardUnsavedJob('flyer'),
  },
  {
    name: 'going to the background with unsaved edits',
    prepare: createPreparation(openJob('menu'), editJob({ quantity: 750 })),
    action: storeUnsavedEdits(),
  },
  {
    name: 'saving the first price list',
    prepare: createPreparation(deleteAllData(), loadSamplePrices('metric')),
    action: savePriceList(),
  },
  {
    name: 'saving a price list with other options and another currency',
    prepare: createPreparation(loadSamplePrices('us')),
    action: savePriceList(),
  },
  {
    name: 'saving a price list without finishes and ink tiers',
    prepare: createPreparation(editPriceList({ finishes: [], inkTiers: [] })),
    action: savePriceList(),
  },
  { name: 'saving another bleed', action: saveSettings({ bleedMm: 5 }) },
];
