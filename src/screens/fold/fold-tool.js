import { selectWorkingJob } from '../../store/working-job-selectors';
import { foldStrings } from '../../strings/fold';
import { FOLD_STYLE_LABELS } from '../../strings/job';

export const foldTool = {
  screenName: 'Fold',
  icon: 'book-open-page-variant-outline',
  label: foldStrings.toolLabel,
  selectSummary: state => FOLD_STYLE_LABELS[selectWorkingJob(state).foldStyle],
};
