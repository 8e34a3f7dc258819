import { countWarnings, hasFailure } from '../../domain/preflight/fit-report';
import { selectFits, selectFitsWithDesign } from '../../store/fit-selectors';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { fitCheckerStrings } from '../../strings/fit-checker';

function selectSummary(state) {
  const results = selectFitsWithDesign(state).map(fit => fit.result);
  if (results.length === 0) {
    return fitCheckerStrings.noDesign;
  }
  if (results.some(hasFailure)) {
    return fitCheckerStrings.failed;
  }
  if (selectWorkingJob(state).status === 'draft') {
    return fitCheckerStrings.unchecked;
  }
  const blankSideCount = selectFits(state).length - results.length;
  const warningCount = results.reduce(
    (count, result) => count + countWarnings(result),
    blankSideCount,
  );
  return warningCount > 0
    ? fitCheckerStrings.formatWarningCount(warningCount)
    : fitCheckerStrings.passed;
}

export const fitCheckerTool = {
  screenName: 'FitChecker',
  icon: 'crop',
  label: fitCheckerStrings.toolLabel,
  selectSummary,
};
