import Big from 'big.js';
import { getCurrency } from '../format/currencies';
import { getPercentage } from '../pricing/calculate-price';

/**
 * Returns `{ tax, grossAmount }` for the Big `netAmount`. The tax is rounded half
 * up to the currency's minor unit, so the three printed figures add up.
 */
export function addTax(netAmount, { taxPct, currency }) {
  const tax = getPercentage(netAmount, taxPct).round(
    getCurrency(currency).digits,
    Big.roundHalfUp,
  );
  return { tax, grossAmount: netAmount.plus(tax) };
}
