import { INK_LEVELS } from '../ink/ink-tiers';
import { reconcileJobs } from './reconcile-jobs';

function hasInkTier(priceList, level) {
  return priceList.inkTiers.some(tier => tier.level === level);
}

/**
 * Returns `changes` to the price list or settings, followed by the saved and
 * unsaved jobs as those changes leave them.
 */
export function addJobChanges(data, changes) {
  const changedData = { ...data, ...changes };
  const removedInkLevels = INK_LEVELS.filter(
    level =>
      hasInkTier(data.priceList, level) &&
      !hasInkTier(changedData.priceList, level),
  );
  return {
    ...changes,
    jobs: reconcileJobs(data.jobs, changedData, removedInkLevels),
    unsavedJobs: reconcileJobs(data.unsavedJobs, changedData, removedInkLevels),
  };
}

function copyStatuses(jobs, reconciledJobs) {
  return jobs.every((job, index) => job.status === reconciledJobs[index].status)
    ? jobs
    : jobs.map((job, index) => ({
        ...job,
        status: reconciledJobs[index].status,
      }));
}

/**
 * Returns `changes` followed by the saved jobs, of which only statuses change.
 * The jobs keep their references, which may point into an unreadable table.
 */
export function addStatusChanges(data, changes) {
  const reconciledJobs = reconcileJobs(data.jobs, { ...data, ...changes });
  return { ...changes, jobs: copyStatuses(data.jobs, reconciledJobs) };
}

/** Counts the checked and ready jobs that `changes` would return to draft. */
export function countDemotedJobs(data, changes) {
  const { jobs } = addJobChanges(data, changes);
  return jobs.filter((job, index) => job.status !== data.jobs[index].status)
    .length;
}
