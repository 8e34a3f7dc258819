import { DESIGN_FIELDS_BY_SIDE } from '../domain/jobs/job-options';
import {
  createFitReport,
  getReportInputs,
  hasFailure,
} from '../domain/preflight/fit-report';
import { hasDesignFiles } from '../storage/design-files';
import { removeCandidates, setConfirmedInputs } from './candidates-slice';
import { cleanUpDesigns } from './clean-up-designs';
import { commitChanges } from './commit-data';
import { selectDesigns, selectReports } from './data-slice';
import { selectFitsWithDesign } from './fit-selectors';
import { createId, createTimestamp } from './identifiers';
import { editJob, saveJob } from './job-editor-thunks';
import { selectWorkingJob } from './working-job-selectors';

const getSides = fits => fits.map(fit => fit.side);

/** Returns the reports table plus one for each of `fits`. Clean-up removes the older ones. */
function appendReports(state, fits) {
  const reports = fits.map(({ design, result, trimSize, settings }) =>
    createFitReport({
      id: createId(),
      now: createTimestamp(),
      jobId: selectWorkingJob(state).id,
      designId: design.id,
      result,
      inputs: getReportInputs(trimSize, settings),
    }),
  );
  return selectReports(state).concat(reports);
}

/** Resolves to the printed sides whose design has lost its files. */
export const findMissingFileSides =
  () =>
  async (dispatch, getState, { files }) => {
    const sides = [];
    for (const { side, design } of selectFitsWithDesign(getState())) {
      if (!(await hasDesignFiles(files, design))) {
        sides.push(side);
      }
    }
    return sides;
  };

/**
 * Attaches the candidates, if any, and stores the working copy with a new report
 * for each side. Resolves to `{ isChecked, failedSides, missingFileSides }`, or to
 * null when the job was not stored.
 */
export const checkJob = () => async (dispatch, getState) => {
  const job = selectWorkingJob(getState());
  const missingFileSides = await dispatch(findMissingFileSides());
  const state = getState();
  // The job was stored, discarded or replaced while its files were looked up.
  if (selectWorkingJob(state) !== job) {
    return null;
  }
  const fits = selectFitsWithDesign(state);
  const candidateFits = fits.filter(fit => fit.isCandidate);
  const failedSides = getSides(fits.filter(fit => hasFailure(fit.result)));
  const isChecked =
    fits.length > 0 && failedSides.length + missingFileSides.length === 0;

  const jobChanges = { status: isChecked ? 'checked' : 'draft' };
  for (const { side, design } of candidateFits) {
    jobChanges[DESIGN_FIELDS_BY_SIDE[side]] = design.id;
  }
  const isStored = dispatch(
    saveJob(jobChanges, {
      designs: selectDesigns(state).concat(
        candidateFits.map(fit => fit.design),
      ),
      reports: appendReports(state, fits),
    }),
  );
  if (!isStored) {
    return null;
  }
  dispatch(removeCandidates(getSides(candidateFits)));
  return { isChecked, failedSides, missingFileSides };
};

/** Stores a checked working copy as ready. Returns whether it was stored. */
export const markJobReady = () => (dispatch, getState) =>
  selectWorkingJob(getState()).status === 'checked' &&
  dispatch(saveJob({ status: 'ready' }));

/** Confirms the safe margin of `fit`, or withdraws that. The status is unchanged. */
export const toggleSafeMargin = fit => (dispatch, getState) => {
  const { side, result, trimSize, settings } = fit;
  const isConfirmed = result.safe !== 'pass';
  if (fit.isCandidate) {
    const inputs = isConfirmed ? getReportInputs(trimSize, settings) : null;
    dispatch(setConfirmedInputs({ side, inputs }));
  } else {
    const safe = isConfirmed ? 'pass' : 'warn';
    const toggledFit = { ...fit, result: { ...result, safe } };
    dispatch(
      commitChanges({ reports: appendReports(getState(), [toggledFit]) }),
    );
  }
};

/** Drops the candidate of `fit`, or detaches its design from the working copy. */
export const removeDesign =
  ({ side, isCandidate }) =>
  dispatch => {
    dispatch(
      isCandidate
        ? removeCandidates([side])
        : editJob({ [DESIGN_FIELDS_BY_SIDE[side]]: null }),
    );
    return dispatch(cleanUpDesigns());
  };
