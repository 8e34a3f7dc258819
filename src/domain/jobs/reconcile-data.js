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

/** Counts the checked and ready jobs that `changes` would return to draft. */
export function countDemotedJobs(data, changes) {
  const { jobs } = addJobChanges(data, changes);
  return jobs.filter((job, index) => job.status !== data.jobs[index].status)
    .length;
}
