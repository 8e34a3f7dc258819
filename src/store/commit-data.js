import { writeData } from '../storage/write-data';
import { commonStrings } from '../strings/common';
import { mergeData, selectData } from './data-slice';
import { showMessage } from './session-slice';

/**
 * Writes the properties of `changes` that differ from the store's, and then
 * updates the store. Throws, with nothing changed, if a write fails.
 */
export const writeChanges = changes => (dispatch, getState, services) => {
  const data = selectData(getState());
  const entries = Object.entries(changes).filter(
    ([name, value]) => value !== data[name],
  );
  if (entries.length > 0) {
    writeData(services.keyValueStore, Object.fromEntries(entries));
    dispatch(mergeData(changes));
  }
};

/** Runs writeChanges for a user's action. Returns false after showing "Could not save". */
export const commitChanges = changes => dispatch => {
  try {
    dispatch(writeChanges(changes));
    return true;
  } catch {
    dispatch(showMessage(commonStrings.couldNotSave));
    return false;
  }
};
