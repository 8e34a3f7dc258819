import { formatRate } from '../domain/format/format-money';
import { formatPercent } from '../domain/format/format-number';
import { formatCount, joinDetails } from './common';
import { FOLD_STYLE_LABELS, jobStrings } from './job';
import { GROUP_STRINGS } from './price-list';

const ADJUSTED_PRICE_NAMES = {
  sizes: 'Size prices',
  papers: 'Paper prices',
  finishes: 'Finish prices',
  foldCharges: 'Fold and binding charges',
};

export const shopPricingStrings = {
  title: 'More pricing',
  shortTitle: 'More',
  none: 'None',
  formatSummary: ({
    quantityDiscounts,
    foldCharges,
    minimumCharge,
    currency,
  }) =>
    joinDetails(
      quantityDiscounts.length > 0 &&
        formatCount(quantityDiscounts.length, 'discount'),
      foldCharges.length > 0 && formatCount(foldCharges.length, 'fold charge'),
      minimumCharge !== null &&
        `${formatRate(minimumCharge, currency)} minimum`,
    ) || 'Discounts, fold charges, a minimum charge',

  discounts: 'Quantity discounts',
  noDiscountsHint: 'Optional: take a percentage off longer runs.',
  addDiscount: 'Add quantity discount',
  editDiscount: 'Edit quantity discount',
  discountNote:
    'It comes off everything charged per sheet or copy, not flat fees or setup. Only the highest step reached applies.',
  formatDiscountTitle: ({ minQuantity }) =>
    `From ${jobStrings.formatCopyCount(minQuantity)}`,
  formatDiscountValue: ({ discountPct }) => `−${formatPercent(discountPct)}`,
  minQuantity: 'From quantity',
  discount: 'Discount',
  formatDuplicateQuantityMessage: quantity =>
    `Another discount starts at ${jobStrings.formatCopyCount(quantity)}.`,
  formatDiscountsFullMessage: maxCount =>
    `A price list holds at most ${maxCount} discounts.`,
  deleteDiscount: 'Delete discount',
  formatDeleteDiscountTitle: ({ minQuantity }) =>
    `Delete the discount from ${jobStrings.formatCopyCount(minQuantity)}?`,

  foldCharges: 'Fold and binding charges',
  noCharge: 'No charge',
  foldChargeNote: 'Both count under Finishing in a job’s breakdown.',

  general: 'General',
  minimumCharge: 'Minimum charge',
  minimumChargeField: 'Minimum per job',
  minimumChargeNote:
    'A smaller job is raised to this amount before any turnaround surcharge. Leave it empty for no minimum.',

  perCopyFinishes: 'Finishes charged per copy',
  formatPerCopyCount: (perCopyCount, finishCount) =>
    `${perCopyCount} of ${formatCount(finishCount, 'finish', 'finishes')}`,

  adjustPrices: 'Raise or lower prices',
  adjustPricesHint: 'A whole group by a percentage',
  group: 'Prices to change',
  groupLabels: {
    sizes: GROUP_STRINGS.sizes.shortTitle,
    papers: GROUP_STRINGS.papers.shortTitle,
    finishes: GROUP_STRINGS.finishes.shortTitle,
    foldCharges: 'Folds',
  },
  direction: 'Change',
  directionLabels: { raise: 'Raise', lower: 'Lower' },
  percentage: 'Percentage',
  signedPercentage: 'Leave out the minus sign and choose Lower.',
  preview: 'Preview',
  formatPreviousPrice: price => `Was ${price}`,
  adjustmentErrors: {
    'empty-group': () => 'This group has no prices yet.',
    'negative-price': () => 'Prices can be lowered by at most 100%.',
    'price-too-high': ({ record, limit }, currency) =>
      `“${shopPricingStrings.formatRecordTitle(
        record,
      )}” would cost more than ${formatRate(
        limit,
        currency,
      )}, the highest price allowed.`,
  },
  formatRecordTitle: record =>
    record.label ?? FOLD_STYLE_LABELS[record.foldStyle],
  apply: 'Apply',
  formatAdjustedMessage: (group, changePct) =>
    `${ADJUSTED_PRICE_NAMES[group]} ${
      changePct < 0 ? 'lowered' : 'raised'
    } by ${formatPercent(Math.abs(changePct))}`,
};
