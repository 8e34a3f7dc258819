import { selectJobOptions } from '../../store/working-job-selectors';
import { materialStrings } from '../../strings/material';

export const materialTool = {
  screenName: 'Material',
  icon: 'texture-box',
  label: materialStrings.toolLabel,
  selectSummary: state => selectJobOptions(state).paper.label,
};
