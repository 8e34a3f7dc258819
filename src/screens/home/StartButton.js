import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectHasPriceList } from '../../store/data-slice';
import { homeStrings } from '../../strings/home';
import { useHomeNavigation } from './use-home-navigation';

/** Home's main action: a new job, or first the price list that a job needs. */
export function StartButton({ priceListLabel, style }) {
  const hasPriceList = useSelector(selectHasPriceList);
  const { showNewJob, showPriceList } = useHomeNavigation();
  return hasPriceList ? (
    <Button
      label={homeStrings.newJob}
      icon="plus"
      onPress={showNewJob}
      style={style}
      testID="new-job-button"
    />
  ) : (
    <Button
      label={priceListLabel}
      icon="tag-plus-outline"
      onPress={showPriceList}
      style={style}
      testID="create-price-list-button"
    />
  );
}
