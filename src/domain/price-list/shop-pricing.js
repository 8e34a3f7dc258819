import { BOUND_STYLES, CREASED_STYLES } from '../folding/fold-styles';
import { NUMBER_LIMITS } from '../format/limits';
import { parseNumber, UNIT_PATTERNS } from '../format/parse-number';

export const MAX_DISCOUNT_COUNT = 30;

export const CHARGEABLE_FOLD_STYLES = [...CREASED_STYLES, ...BOUND_STYLES];

/** Parses a discount's `minQuantity`, which none of `otherDiscounts` may have. */
export function parseDiscountQuantity(text, otherDiscounts) {
  const result = parseNumber(text, {
    limits: NUMBER_LIMITS.quantity,
    unitPattern: UNIT_PATTERNS.copies,
  });
  return otherDiscounts.some(({ minQuantity }) => minQuantity === result.value)
    ? { error: { code: 'duplicate-quantity', quantity: result.value } }
    : result;
}

/** Adds `discount`, keeping the steps in order of quantity. */
export function insertDiscount(discounts, discount) {
  return [...discounts, discount].sort(
    (first, second) => first.minQuantity - second.minQuantity,
  );
}

/** Returns the charge for `foldStyle`, with zero prices where the list has none. */
export function getFoldCharge({ foldCharges = [] }, foldStyle) {
  return (
    foldCharges.find(charge => charge.foldStyle === foldStyle) ?? {
      foldStyle,
      perCopy: 0,
      flatFee: 0,
    }
  );
}

export function isFreeFoldCharge({ perCopy, flatFee }) {
  return perCopy === 0 && flatFee === 0;
}

/** Returns the list's `foldCharges` with `charge`. A free style has no entry. */
export function upsertFoldCharge(priceList, charge) {
  return CHARGEABLE_FOLD_STYLES.map(foldStyle =>
    foldStyle === charge.foldStyle
      ? charge
      : getFoldCharge(priceList, foldStyle),
  ).filter(entry => !isFreeFoldCharge(entry));
}
