import { createSelector } from '@reduxjs/toolkit';
import {
  selectJobOptions,
  selectTrimSize,
  selectWorkingJob,
} from '../../store/working-job-selectors';

/** Selects what decides the shape of the working job. */
export const selectPiece = createSelector(
  [
    state => selectWorkingJob(state).foldStyle,
    selectTrimSize,
    state => selectWorkingJob(state).pageCount,
    state => selectJobOptions(state).paper,
  ],
  (foldStyle, trimSize, pageCount, paper) => ({
    foldStyle,
    trimSize,
    pageCount,
    paper,
  }),
);
