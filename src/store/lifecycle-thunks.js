import moment from 'moment';
import { ISO_DATE_FORMAT } from '../domain/format/format-date';
import { addJobChanges, addStatusChanges } from '../domain/jobs/reconcile-data';
import { removeById, upsertById } from '../domain/records';
import { hasNewerFormat, readData } from '../storage/read-data';
import { removeRecoveryCopies } from '../storage/recovery-keys';
import { writeData } from '../storage/write-data';
import { commonStrings } from '../strings/common';
import { cleanUpDesigns } from './clean-up-designs';
import { commitChanges } from './commit-data';
import { mergeData, selectData, selectUnsavedJobs } from './data-slice';
import { cleanUpImports } from './design-import-thunks';
import { clearJobEditor } from './job-editor-slice';
import {
  selectHasUnsavedPriceList,
  selectPriceListEdit,
  setPriceListEdit,
} from './price-list-editor-slice';
import {
  setStorageStatus,
  setToday,
  setUnreadableTables,
  showMessage,
} from './session-slice';
import {
  selectBaselineJob,
  selectHasUnsavedJob,
  selectWorkingJob,
} from './working-job-selectors';

export const refreshToday = () => setToday(moment().format(ISO_DATE_FORMAT));

/** Commits `changes` that the screens need even when they cannot be written. */
const applyChanges = changes => dispatch => {
  if (!dispatch(commitChanges(changes))) {
    dispatch(mergeData(changes));
  }
};

/** Makes the jobs consistent with the other tables. */
const repairJobs = () => (dispatch, getState) =>
  dispatch(applyChanges(addJobChanges(selectData(getState()), {})));

/** Loads the stored data at launch and sets the storage status. */
export const loadData =
  () =>
  (dispatch, getState, { keyValueStore }) => {
    let result;
    try {
      result = hasNewerFormat(keyValueStore) ? null : readData(keyValueStore);
    } catch {
      dispatch(setStorageStatus('unavailable'));
      return;
    }
    if (result === null) {
      dispatch(setStorageStatus('newer-format'));
      return;
    }
    dispatch(mergeData(result.data));
    dispatch(setUnreadableTables(result.unreadableTables));
    if (result.unreadableTables.length === 0) {
      dispatch(repairJobs());
    } else {
      dispatch(mergeData(addStatusChanges(result.data, {})));
    }
    dispatch(cleanUpImports());
    dispatch(setStorageStatus('ready'));
  };

/** Rewrites every table with its readable records and removes the recovery copies. */
export const discardUnreadableData =
  () =>
  (dispatch, getState, { keyValueStore }) => {
    try {
      writeData(keyValueStore, selectData(getState()));
      removeRecoveryCopies(keyValueStore);
    } catch {
      dispatch(showMessage(commonStrings.couldNotSave));
      return;
    }
    dispatch(setUnreadableTables([]));
    dispatch(repairJobs());
    dispatch(cleanUpDesigns());
  };

/** Returns the tables of unsaved edits as the editors now have them. */
function getUnsavedChanges(state) {
  const changes = {};
  const job = selectWorkingJob(state);
  // Edits that were undone by hand leave a copy that equals its baseline.
  if (job !== selectBaselineJob(state)) {
    changes.unsavedJobs = selectHasUnsavedJob(state)
      ? upsertById(selectUnsavedJobs(state), job)
      : removeById(selectUnsavedJobs(state), job.id);
  }
  const priceListEdit = selectPriceListEdit(state);
  if (priceListEdit) {
    changes.unsavedPriceList = selectHasUnsavedPriceList(state)
      ? priceListEdit
      : null;
  }
  return changes;
}

/** Stores the editors' unsaved edits, for the next launch to offer. */
export const storeUnsavedEdits = () => (dispatch, getState) => {
  dispatch(commitChanges(getUnsavedChanges(getState())));
};

/** Closes the editors after a crash has removed their screens. Home offers their edits. */
export const closeEditorsAfterCrash = () => (dispatch, getState) => {
  dispatch(applyChanges(getUnsavedChanges(getState())));
  dispatch(clearJobEditor());
  dispatch(setPriceListEdit(null));
};
