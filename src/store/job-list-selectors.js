import { createSelector } from '@reduxjs/toolkit';
import { indexById } from '../domain/records';
import { selectDesigns, selectJobs } from './data-slice';

const selectDesignsById = createSelector([selectDesigns], indexById);

export const selectDesignById = (state, designId) =>
  selectDesignsById(state).get(designId) ?? null;

function compareCreationTimes(first, second) {
  if (first.createdAt === second.createdAt) {
    return 0;
  }
  return first.createdAt < second.createdAt ? -1 : 1;
}

export const selectJobsNewestFirst = createSelector([selectJobs], jobs =>
  jobs.slice().sort(compareCreationTimes).reverse(),
);
