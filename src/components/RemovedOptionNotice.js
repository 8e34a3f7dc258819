import { useSelector } from 'react-redux';
import { selectWorkingJob } from '../store/working-job-selectors';
import { jobStrings } from '../strings/job';
import { Notice } from './Notice';

/** Shows `message` while the working job has lost an option. */
export function RemovedOptionNotice({ message }) {
  const hasRemovedOption = useSelector(
    state => selectWorkingJob(state).hasRemovedOption,
  );
  return (
    hasRemovedOption && (
      <Notice tone="warn" title={jobStrings.optionRemoved} message={message} />
    )
  );
}
