import { createSelector } from '@reduxjs/toolkit';
import { getPrintedSides } from '../domain/jobs/job-options';
import { checkFit } from '../domain/preflight/check-fit';
import {
  getReportInputs,
  hasConfirmedSafeMargin,
  hasSameGeometry,
} from '../domain/preflight/fit-report';
import { selectCandidatesBySide } from './candidates-slice';
import { selectReports, selectSettings } from './data-slice';
import {
  selectBackDesign,
  selectFrontDesign,
  selectJobOptions,
  selectTrimSize,
  selectWorkingJob,
} from './working-job-selectors';

const selectJobReports = createSelector(
  [selectReports, state => selectWorkingJob(state).id],
  (reports, jobId) => reports.filter(report => report.jobId === jobId),
);

const selectAttachedDesigns = createSelector(
  [selectFrontDesign, selectBackDesign],
  (front, back) => ({ front, back }),
);

function isCandidateConfirmed({ confirmedInputs }, inputs) {
  return confirmedInputs !== null && hasSameGeometry(confirmedInputs, inputs);
}

/**
 * Selects one "fit" for each printed side of the working job:
 * `{ side, design, isCandidate, result, foldStyle, sizeLabel, trimSize, settings }`.
 * A candidate takes the place of the attached design. `result` is checkFit's for
 * the current values; it and `design` are null for a side without a design.
 */
export const selectFits = createSelector(
  [
    state => selectJobOptions(state).colorMode,
    state => selectWorkingJob(state).foldStyle,
    state => selectJobOptions(state).size.label,
    selectTrimSize,
    selectSettings,
    selectAttachedDesigns,
    selectCandidatesBySide,
    selectJobReports,
  ],
  (
    colorMode,
    foldStyle,
    sizeLabel,
    trimSize,
    settings,
    designs,
    candidates,
    reports,
  ) => {
    const inputs = getReportInputs(trimSize, settings);
    return getPrintedSides(colorMode).map(side => {
      const candidate = candidates[side];
      const isCandidate = candidate !== undefined;
      const design = isCandidate ? candidate.design : designs[side];
      const result =
        design &&
        checkFit({
          design,
          trimSize,
          settings,
          isSafeMarginConfirmed: isCandidate
            ? isCandidateConfirmed(candidate, inputs)
            : hasConfirmedSafeMargin(reports, design.id, inputs),
        });
      return {
        side,
        design,
        isCandidate,
        result,
        foldStyle,
        sizeLabel,
        trimSize,
        settings,
      };
    });
  },
);

export const selectFitsWithDesign = createSelector([selectFits], fits =>
  fits.filter(fit => fit.design),
);
