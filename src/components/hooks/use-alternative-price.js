import { useSelector } from 'react-redux';
import {
  formatMoney,
  formatMoneyDifference,
} from '../../domain/format/format-money';
import { calculatePrice } from '../../domain/pricing/calculate-price';
import { selectPriceList } from '../../store/data-slice';
import {
  selectPrice,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { useFocusedSelector } from './use-focused-selector';

/**
 * Prices the working job with `changes`, for a choice to show before it is
 * tapped. Both texts are empty while the job has no price.
 */
export function useAlternativePrice(changes) {
  const job = useFocusedSelector(selectWorkingJob);
  const priceList = useSelector(selectPriceList);
  const currentPrice = useFocusedSelector(selectPrice);
  const price = calculatePrice({ ...job, ...changes }, priceList);
  const { currency } = priceList;
  return {
    totalText: price ? formatMoney(price.total, currency) : '',
    differenceText:
      price && currentPrice
        ? formatMoneyDifference(price.total.minus(currentPrice.total), currency)
        : '',
  };
}
