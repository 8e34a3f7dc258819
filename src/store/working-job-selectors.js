import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import {
  getJobOptions,
  getPrintedSides,
  getTrimSize,
} from '../domain/jobs/job-options';
import { calculatePrice } from '../domain/pricing/calculate-price';
import { findById } from '../domain/records';
import { getReadyDate } from '../domain/schedule/get-ready-date';
import { selectJobs, selectPriceList } from './data-slice';
import { selectDesignById } from './job-list-selectors';
import { getJobName } from './job-names';
import { selectToday } from './session-slice';

// Selectors for the Calculator and its tool screens. A job opens only when the
// price list has all its options, so the options here are never missing.

export const selectWorkingJob = state => state.jobEditor.job;
export const selectBaselineJob = state => state.jobEditor.baselineJob;

export const selectJobName = state =>
  getJobName(selectWorkingJob(state), selectPriceList(state));

export const selectHasUnsavedJob = state =>
  !isEqual(selectWorkingJob(state), selectBaselineJob(state));

/** Selects the saved version of the working job, or undefined for a new job. */
export const selectSavedJob = createSelector(
  [selectJobs, state => selectWorkingJob(state).id],
  findById,
);

/** Selects `{ size, paper, colorMode, finishes, inkTier, turnaroundTier }`. */
export const selectJobOptions = createSelector(
  [selectWorkingJob, selectPriceList],
  getJobOptions,
);

/** Selects the result of calculatePrice: null while the page count is invalid. */
export const selectPrice = createSelector(
  [selectWorkingJob, selectPriceList],
  calculatePrice,
);

export const selectTrimSize = createSelector(
  [
    state => selectJobOptions(state).size,
    state => selectWorkingJob(state).orientation,
  ],
  getTrimSize,
);

export const selectReadyDate = createSelector(
  [selectToday, state => selectJobOptions(state).turnaroundTier.businessDays],
  getReadyDate,
);

export const selectFrontDesign = state =>
  selectDesignById(state, selectWorkingJob(state).designId);

/** Selects the back design, or null while the colour mode is one-sided. */
export const selectBackDesign = state =>
  getPrintedSides(selectJobOptions(state).colorMode).includes('back')
    ? selectDesignById(state, selectWorkingJob(state).backDesignId)
    : null;
