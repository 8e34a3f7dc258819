import { selectJobOptions } from '../../store/working-job-selectors';
import { optionStrings } from '../../strings/options';
import { turnaroundStrings } from '../../strings/turnaround';

export const turnaroundTool = {
  screenName: 'Turnaround',
  icon: 'calendar-clock',
  label: turnaroundStrings.title,
  selectSummary: state =>
    optionStrings.formatDays(selectJobOptions(state).turnaroundTier),
};
