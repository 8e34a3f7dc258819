import { MAX_JOB_NAME_LENGTH } from '../domain/format/limits';
import { appendSuffix } from '../domain/format/parse-text';
import { refreshCachedTotal } from '../domain/pricing/cached-total';
import { removeById } from '../domain/records';
import { jobStrings } from '../strings/job';
import { cleanUpDesigns } from './clean-up-designs';
import { commitChanges } from './commit-data';
import { selectData } from './data-slice';
import { createId, createTimestamp } from './identifiers';
import { clearJobEditor } from './job-editor-slice';
import { selectWorkingJob } from './working-job-selectors';

/** Stores a draft copy that shares the designs of `job`. Returns whether it was stored. */
export const duplicateJob = job => (dispatch, getState) => {
  const { jobs, priceList } = selectData(getState());
  const now = createTimestamp();
  const copy = {
    ...refreshCachedTotal(job, priceList),
    id: createId(),
    name: appendSuffix(job.name, jobStrings.copySuffix, MAX_JOB_NAME_LENGTH),
    status: 'draft',
    createdAt: now,
    updatedAt: now,
  };
  return dispatch(commitChanges({ jobs: jobs.concat(copy) }));
};

/** Deletes a job with its reports and unshared designs. Returns whether it was deleted. */
export const deleteJob = jobId => (dispatch, getState) => {
  const { jobs, unsavedJobs } = selectData(getState());
  const isDeleted = dispatch(
    commitChanges({
      unsavedJobs: removeById(unsavedJobs, jobId),
      jobs: removeById(jobs, jobId),
    }),
  );
  if (isDeleted) {
    if (selectWorkingJob(getState())?.id === jobId) {
      dispatch(clearJobEditor());
    }
    dispatch(cleanUpDesigns());
  }
  return isDeleted;
};
