import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { PageCountNotice } from '../../components/PageCountNotice';
import { PriceChangeNotice } from '../../components/PriceChangeNotice';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { jobStrings } from '../../strings/job';

export function JobNotices() {
  const hasRemovedOption = useSelector(
    state => selectWorkingJob(state).hasRemovedOption,
  );
  return (
    <>
      <PageCountNotice />
      {hasRemovedOption && (
        <Notice
          tone="warn"
          title={jobStrings.optionRemoved}
          message={calculatorStrings.optionRemovedMessage}
        />
      )}
      <PriceChangeNotice />
    </>
  );
}
