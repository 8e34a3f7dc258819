import moment from 'moment';
import { ISO_DATE_FORMAT } from '../domain/format/format-date';
import { addJobChanges } from '../domain/jobs/reconcile-data';
import { upsertById } from '../domain/records';
import { hasNewerFormat, readData } from '../storage/read-data';
import { removeRecoveryCopies } from '../storage/recovery-keys';
import { writeData } from '../storage/write-data';
import { commonStrings } from '../strings/common';
import { cleanUpDesigns } from './clean-up-designs';
import { commitChanges } from './commit-data';
import { mergeData, selectData, selectUnsavedJobs } from './data-slice';
import {
  selectHasUnsavedPriceList,
  selectPriceListEdit,
} from './price-list-editor-slice';
import {
  setStorageStatus,
  setToday,
  setUnreadableTables,
  showMessage,
} from './session-slice';
import { selectHasUnsavedJob, selectWorkingJob } from './working-job-selectors';

export const refreshToday = () => setToday(moment().format(ISO_DATE_FORMAT));

/** Completes what an interrupted save or delete left undone. */
const repairData = () => (dispatch, getState) => {
  const changes = addJobChanges(selectData(getState()), {});
  if (dispatch(commitChanges(changes))) {
    dispatch(cleanUpDesigns());
  } else {
    // The screens still need consistent jobs; the next launch repeats the repair.
    dispatch(mergeData(changes));
  }
};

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
      dispatch(repairData());
    }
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
    dispatch(repairData());
  };

/** Stores the editors' unsaved edits, for the next launch to offer. */
export const storeUnsavedEdits = () => (dispatch, getState) => {
  const state = getState();
  const changes = {};
  if (selectHasUnsavedJob(state)) {
    changes.unsavedJobs = upsertById(
      selectUnsavedJobs(state),
      selectWorkingJob(state),
    );
  }
  if (selectHasUnsavedPriceList(state)) {
    changes.unsavedPriceList = selectPriceListEdit(state);
  }
  dispatch(commitChanges(changes));
};
