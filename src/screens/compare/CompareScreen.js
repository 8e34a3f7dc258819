import { useSelector } from 'react-redux';
import { NoPriceView } from '../../components/NoPriceView';
import { PriceBar } from '../../components/PriceBar';
import { Screen } from '../../components/Screen';
import { selectPrice } from '../../store/working-job-selectors';
import { compareStrings } from '../../strings/compare';
import { ComparisonList } from './ComparisonList';

export function CompareScreen() {
  const hasPrice = useSelector(state => selectPrice(state) !== null);
  return (
    <Screen title={compareStrings.title}>
      {hasPrice ? (
        <ComparisonList />
      ) : (
        <NoPriceView icon="scale-balance" title={compareStrings.noPriceTitle} />
      )}
      <PriceBar />
    </Screen>
  );
}
