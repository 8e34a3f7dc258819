import { PageCountNotice } from '../../components/PageCountNotice';
import { PriceChangeNotice } from '../../components/PriceChangeNotice';
import { RemovedOptionNotice } from '../../components/RemovedOptionNotice';
import { calculatorStrings } from '../../strings/calculator';

export function JobNotices() {
  return (
    <>
      <PageCountNotice />
      <RemovedOptionNotice message={calculatorStrings.optionRemovedMessage} />
      <PriceChangeNotice />
    </>
  );
}
