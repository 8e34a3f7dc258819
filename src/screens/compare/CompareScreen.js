import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PriceBar } from '../../components/PriceBar';
import { Screen } from '../../components/Screen';
import { selectPrice } from '../../store/working-job-selectors';
import { compareStrings } from '../../strings/compare';
import { jobStrings } from '../../strings/job';
import { ComparisonList } from './ComparisonList';

export function CompareScreen({ navigation }) {
  const hasPrice = useSelector(state => selectPrice(state) !== null);
  return (
    <Screen title={compareStrings.title}>
      {hasPrice ? (
        <ComparisonList />
      ) : (
        <EmptyState
          icon="scale-balance"
          title={compareStrings.noPriceTitle}
          message={jobStrings.noPrice}
        >
          <Button
            label={jobStrings.correctPageCount}
            onPress={() => navigation.navigate('Fold')}
          />
        </EmptyState>
      )}
      <PriceBar />
    </Screen>
  );
}
