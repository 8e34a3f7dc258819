import {
  addStatusChanges,
  countDemotedJobs,
} from '../domain/jobs/reconcile-data';
import {
  removeAllDesignFiles,
  removeTemporaryCopies,
} from '../storage/design-files';
import { commitChanges } from './commit-data';
import { resetData, selectData } from './data-slice';

/** Counts the jobs that storing `{ priceList, settings }` would return to draft. */
export const getDemotedJobCount = changes => (dispatch, getState) =>
  countDemotedJobs(selectData(getState()), changes);

/** Stores `changes` to the settings. Returns whether they were stored. */
export const saveSettings = changes => (dispatch, getState) => {
  const data = selectData(getState());
  const settings = { ...data.settings, ...changes };
  return dispatch(commitChanges(addStatusChanges(data, { settings })));
};

/** Removes every key and file. Resolves to whether everything was removed. */
export const deleteAllData = () => async (dispatch, getState, services) => {
  try {
    // Exports go first: the launch clean-up completes every other step.
    await services.share.removeExports();
    services.keyValueStore.removeAllKeys();
    dispatch(resetData());
    await removeAllDesignFiles(services.files);
    await removeTemporaryCopies(services);
    return true;
  } catch {
    return false;
  }
};
