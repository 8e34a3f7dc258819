import { isPriceListComplete } from '../price-list/price-list';
import { calculatePrice } from './calculate-price';

/** Returns `job` with today's total and currency, or unchanged if it has no price. */
export function refreshCachedTotal(job, priceList) {
  const price =
    isPriceListComplete(priceList) && calculatePrice(job, priceList);
  return price
    ? {
        ...job,
        totalCached: price.total.toNumber(),
        currency: priceList.currency,
      }
    : job;
}

/** Tests whether today's price list gives another total than the saved one. */
export function hasPriceChanged(job, priceList) {
  const { totalCached, currency } = refreshCachedTotal(job, priceList);
  return totalCached !== job.totalCached || currency !== job.currency;
}
