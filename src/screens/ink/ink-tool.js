import { selectWorkingJob } from '../../store/working-job-selectors';
import { inkStrings } from '../../strings/ink';
import { INK_LEVEL_LABELS } from '../../strings/options';

export const inkTool = {
  screenName: 'Ink',
  icon: 'water-outline',
  label: inkStrings.toolLabel,
  selectSummary: state => INK_LEVEL_LABELS[selectWorkingJob(state).inkLevel],
};
