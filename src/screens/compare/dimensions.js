import { formatShortDate } from '../../domain/format/format-date';
import { preventLineBreaks } from '../../domain/format/prevent-line-breaks';
import { sortTiersBySpeed } from '../../domain/price-list/price-list';
import {
  calculatePrice,
  getDiscountPct,
} from '../../domain/pricing/calculate-price';
import { getCostWeight } from '../../domain/pricing/quantity-search';
import { getWindowQuantities } from '../../domain/pricing/quantity-window';
import { compareStrings } from '../../strings/compare';
import { jobStrings } from '../../strings/job';
import { optionStrings } from '../../strings/options';

// What each segment of Compare lists. `getRank` orders items as their totals do,
// so that the bars can be scaled without pricing rows that are off screen.
export const DIMENSIONS = {
  quantity: {
    getItems: (priceList, quantityWindow) =>
      getWindowQuantities(quantityWindow, priceList).map(quantity => ({
        label: jobStrings.formatCopyCount(quantity),
        quantity,
        discountPct: getDiscountPct(priceList, quantity),
      })),
    getChanges: ({ quantity }) => ({ quantity }),
    getRank: ({ quantity, discountPct }) =>
      getCostWeight(quantity, discountPct),
    getDetail: ({ discountPct }) =>
      discountPct > 0 ? compareStrings.formatDiscount(discountPct) : '',
  },
  paper: {
    getItems: ({ papers }) =>
      [...papers].sort((first, second) => first.perUnit - second.perUnit),
    getChanges: paper => ({ paperId: paper.id }),
    getRank: paper => paper.perUnit,
    getDetail: optionStrings.formatWeight,
  },
  speed: {
    getItems: ({ turnaroundTiers }) => sortTiersBySpeed(turnaroundTiers),
    getChanges: tier => ({ turnaroundId: tier.id }),
    getRank: tier => tier.surchargePct,
    getDetail: (tier, offer) =>
      preventLineBreaks(
        jobStrings.formatReadyDate(formatShortDate(offer.readyDate)),
      ),
  },
};

/** Returns the highest total among the `items` of `dimension`, as a number. */
export function getMaxTotal({ job, priceList }, dimension, items) {
  const { getRank, getChanges } = dimension;
  const maxItem = items.reduce((highest, item) =>
    getRank(item) > getRank(highest) ? item : highest,
  );
  const { total } = calculatePrice(
    { ...job, ...getChanges(maxItem) },
    priceList,
  );
  return total.toNumber();
}
