import { applyJobEdit, createJob } from '../domain/jobs/job';
import { canPriceJob } from '../domain/jobs/job-options';
import { refreshCachedTotal } from '../domain/pricing/cached-total';
import { calculatePrice } from '../domain/pricing/calculate-price';
import { findById, removeById, upsertById } from '../domain/records';
import { jobStrings } from '../strings/job';
import { cleanUpDesigns } from './clean-up-designs';
import { commitChanges } from './commit-data';
import { selectData, selectPriceList } from './data-slice';
import { createId, createTimestamp } from './identifiers';
import { loadJobEditor, setWorkingJob } from './job-editor-slice';
import { getJobName, updateDefaultName } from './job-names';
import { showMessage } from './session-slice';
import {
  selectBaselineJob,
  selectHasUnsavedJob,
  selectWorkingJob,
} from './working-job-selectors';

export const openNewJob = () => (dispatch, getState) => {
  const priceList = selectPriceList(getState());
  const job = createJob({ id: createId(), now: createTimestamp(), priceList });
  dispatch(loadJobEditor({ job }));
};

const openEditor = editor => (dispatch, getState) => {
  const priceList = selectPriceList(getState());
  const canOpen = [editor.job, editor.baselineJob].every(
    job => !job || canPriceJob(job, priceList),
  );
  if (canOpen) {
    dispatch(loadJobEditor(editor));
  }
  return canOpen;
};

/** Opens a job as saved. Returns false when the price list cannot price it. */
export const openSavedJob = jobId => (dispatch, getState) =>
  dispatch(openEditor({ job: findById(selectData(getState()).jobs, jobId) }));

/** Opens a job with its stored unsaved edits, if any. Returns as openSavedJob does. */
export const openJob = jobId => (dispatch, getState) => {
  const { jobs, unsavedJobs } = selectData(getState());
  const baselineJob = findById(jobs, jobId) ?? null;
  const job = findById(unsavedJobs, jobId) ?? baselineJob;
  return dispatch(openEditor({ job, baselineJob }));
};

/** Applies `changes` to the working copy, which becomes a draft if a value differs. */
export const editJob = changes => (dispatch, getState) => {
  const job = selectWorkingJob(getState());
  const priceList = selectPriceList(getState());
  const editedJob = updateDefaultName(
    { job, priceList },
    { job: applyJobEdit(job, changes), priceList },
  );
  dispatch(setWorkingJob(editedJob));
};

/**
 * Stores the working copy at today's total, and returns whether it was stored.
 *
 * @param {object} [jobChanges] fields to set without returning the job to draft
 * @param {object} [referencedData] `{ designs, reports }` to write before the job
 */
export const saveJob =
  (jobChanges = {}, referencedData = {}) =>
  (dispatch, getState) => {
    const { priceList, jobs, unsavedJobs } = selectData(getState());
    const editedJob = { ...selectWorkingJob(getState()), ...jobChanges };
    if (!calculatePrice(editedJob, priceList)) {
      dispatch(showMessage(jobStrings.invalidPageCount));
      return false;
    }
    const job = {
      ...refreshCachedTotal(editedJob, priceList),
      name: getJobName(editedJob, priceList),
      hasRemovedOption: false,
      updatedAt: createTimestamp(),
    };
    const isStored = dispatch(
      commitChanges({
        ...referencedData,
        jobs: upsertById(jobs, job),
        unsavedJobs: removeById(unsavedJobs, job.id),
      }),
    );
    if (isStored) {
      dispatch(loadJobEditor({ job }));
      dispatch(cleanUpDesigns());
    }
    return isStored;
  };

/** Deletes the stored unsaved edits of one job. */
export const discardUnsavedJob = jobId => (dispatch, getState) => {
  const unsavedJobs = removeById(selectData(getState()).unsavedJobs, jobId);
  dispatch(commitChanges({ unsavedJobs }));
  dispatch(cleanUpDesigns());
};

/** Returns the working copy to its baseline and deletes its stored edits. */
export const discardJobEdits = () => (dispatch, getState) => {
  const job = selectBaselineJob(getState()) ?? selectWorkingJob(getState());
  const { unsavedJobs } = selectData(getState());
  // Every exit from the Calculator ends here, and the clean-up reads every job.
  if (selectHasUnsavedJob(getState()) || findById(unsavedJobs, job.id)) {
    dispatch(loadJobEditor({ job }));
    dispatch(discardUnsavedJob(job.id));
  }
};
