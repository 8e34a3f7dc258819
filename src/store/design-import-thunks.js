import {
  importDesignFile,
  removeTemporaryCopies,
} from '../storage/design-files';
import {
  finishImport,
  resetCandidates,
  selectIsImporting,
  startImport,
} from './candidates-slice';
import { cleanUpDesigns } from './clean-up-designs';
import { createId, createTimestamp } from './identifiers';

const OUTCOMES_BY_PICKER_STATUS = {
  cancelled: {},
  denied: { error: { code: 'permission-denied' } },
  failed: { error: { code: 'unreadable' } },
};

/** Resolves to `{ design }`, to `{ error }`, or to neither after a cancel. */
async function pickDesign(services, designId) {
  const { status, path, fileName } = await services.picker.pickImage();
  if (status !== 'picked') {
    return OUTCOMES_BY_PICKER_STATUS[status];
  }
  const { error, fields } = await importDesignFile(services, {
    designId,
    sourcePath: path,
  });
  if (error) {
    return { error };
  }
  return {
    design: { id: designId, fileName, addedAt: createTimestamp(), ...fields },
  };
}

/** Deletes the files that finished or interrupted imports have left. */
export const cleanUpImports = () => async (dispatch, getState, services) => {
  await dispatch(cleanUpDesigns());
  // A running import needs its temporary copies, and cleans up when it ends.
  if (selectIsImporting(getState())) {
    return;
  }
  try {
    await removeTemporaryCopies(services);
  } catch {
    // The next import or launch repeats the removal.
  }
};

/** Opens the picker and makes the chosen image the candidate for `side`. */
export const chooseDesign = side => async (dispatch, getState, services) => {
  if (selectIsImporting(getState())) {
    return;
  }
  const designId = createId();
  dispatch(startImport(designId));
  const outcome = await pickDesign(services, designId);
  dispatch(finishImport({ designId, side, ...outcome }));
  await dispatch(cleanUpImports());
};

/** Drops the candidates and any import in progress, with their files. */
export const discardCandidates = () => dispatch => {
  dispatch(resetCandidates());
  return dispatch(cleanUpDesigns());
};
