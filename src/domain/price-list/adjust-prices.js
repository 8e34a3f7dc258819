import Big from 'big.js';
import { getRateDecimalCount } from '../format/format-money';
import { NUMBER_LIMITS } from '../format/limits';
import { getPercentage } from '../pricing/calculate-price';

// The other groups hold multipliers and percentages, which follow these amounts.
const PRICE_FIELDS_BY_GROUP = {
  sizes: ['basePerUnit'],
  papers: ['perUnit'],
  finishes: ['perUnit', 'flatFee'],
  foldCharges: ['perCopy', 'flatFee'],
};

export const ADJUSTABLE_GROUPS = Object.keys(PRICE_FIELDS_BY_GROUP);

/** Returns the amounts of one record of `group`: its rate, then any flat fee. */
export function getRecordPrices(group, record) {
  return PRICE_FIELDS_BY_GROUP[group].map(field => record[field]);
}

// A rate keeps as many decimals as a price may have. A flat fee is rounded to the
// currency's minor unit, unless it already had more decimals.
function scaleRecord(record, { group, currency, scalePct }) {
  const scaledRecord = { ...record };
  for (const field of PRICE_FIELDS_BY_GROUP[group]) {
    const amount = Big(record[field]);
    const decimalCount =
      field === 'flatFee'
        ? getRateDecimalCount(amount, currency)
        : NUMBER_LIMITS.price.maxDecimals;
    scaledRecord[field] = getPercentage(amount, scalePct)
      .round(decimalCount, Big.roundHalfUp)
      .toNumber();
  }
  return scaledRecord;
}

/**
 * Changes every amount in `group` by the signed `changePct`.
 *
 * @returns `{ records }`, or `{ error }` if the group is empty or a new amount is
 *   outside the limits of a price
 */
export function adjustPrices(priceList, group, changePct) {
  const scalePct = Big(changePct).plus(100);
  if (priceList[group].length === 0) {
    return { error: { code: 'empty-group' } };
  }
  if (scalePct.lt(0)) {
    return { error: { code: 'negative-price' } };
  }
  const records = priceList[group].map(record =>
    scaleRecord(record, { group, currency: priceList.currency, scalePct }),
  );
  const limit = NUMBER_LIMITS.price.max;
  const invalidRecord = records.find(record =>
    getRecordPrices(group, record).some(amount => amount > limit),
  );
  return invalidRecord
    ? { error: { code: 'price-too-high', record: invalidRecord, limit } }
    : { records };
}
