import { addJobChanges, countDemotedJobs } from '../domain/jobs/reconcile-data';
import { removeAllDesignFiles } from '../storage/design-files';
import { commitChanges } from './commit-data';
import { resetData, selectData } from './data-slice';

/** Counts the jobs that storing `{ priceList, settings }` would return to draft. */
export const getDemotedJobCount = changes => (dispatch, getState) =>
  countDemotedJobs(selectData(getState()), changes);

/** Stores `changes` to the settings. Returns whether they were stored. */
export const saveSettings = changes => (dispatch, getState) => {
  const data = selectData(getState());
  const settings = { ...data.settings, ...changes };
  return dispatch(commitChanges(addJobChanges(data, { settings })));
};

/** Removes every key and file. Resolves to whether everything was removed. */
export const deleteAllData = () => async (dispatch, getState, services) => {
  try {
    services.keyValueStore.removeAllKeys();
    dispatch(resetData());
    await Promise.all([
      removeAllDesignFiles(services.files),
      services.share.removeExports(),
      services.picker.removeTemporaryCopies(),
    ]);
    return true;
  } catch {
    return false;
  }
};
