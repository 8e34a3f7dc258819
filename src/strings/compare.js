import { formatNumber, formatPercent } from '../domain/format/format-number';
import { jobStrings } from './job';

export const compareStrings = {
  title: 'Compare',
  cardTitle: 'Compare options',
  cardDetail: 'Find what fits your budget and deadline',
  budget: 'Budget',
  noBudget: 'Any',
  deadline: 'Needed by',
  noDeadline: 'Any day',
  deadlineNote: 'Each day shows the cheapest speed that is on time.',
  relativeDays: ['Today', 'Tomorrow'],
  tooSoon: 'Too soon for any speed',
  constraintsHint: 'Set either one to find your best option.',

  formatBestOffer({ budget, deadline }) {
    if (budget === null) {
      return 'Cheapest way to be on time';
    }
    return deadline === null
      ? 'Most copies within budget'
      : 'Most copies within budget and on time';
  },
  formatNoFeasibleOffer(offers) {
    if (!offers.some(offer => offer.isLate)) {
      return 'Nothing fits this budget';
    }
    return offers.some(offer => offer.isOverBudget)
      ? 'Nothing fits this budget and day'
      : 'Nothing is ready by that day';
  },
  formatOfferCondition({ isOverBudget, isLate }) {
    if (!isLate) {
      return 'With a larger budget';
    }
    return isOverBudget
      ? 'With a larger budget and a later day'
      : 'With a later day';
  },
  formatOfferSummary: (quantity, total) =>
    `${formatNumber(quantity)} for ${total}`,
  apply: 'Use',
  formatApplyOfferLabel: (summary, tierLabel) => `Use ${summary}, ${tierLabel}`,
  applied: 'In use',

  dimension: 'Compare by',
  dimensionLabels: { quantity: 'Quantity', paper: 'Paper', speed: 'Speed' },
  formatDiscount: discountPct => `${formatPercent(discountPct)} off`,
  currentChoice: 'Your choice',
  samePrice: 'Same price',
  overBudget: 'Over budget',
  late: 'Late',
  describeLateRows: (tierLabel, date) =>
    `The prices below are for ${tierLabel}, which is not ready until ${date}.`,
  fewerCopies: 'Fewer copies',
  moreCopies: 'More copies',
  noPriceTitle: 'Nothing to compare yet',

  formatSavingTitle: quantity =>
    `${jobStrings.formatCopyCount(quantity)} cost less`,
  formatSavingMessage: (total, saving) =>
    `With the quantity discount they come to ${total}, which saves ${saving}.`,
  formatApplyQuantityLabel: quantity =>
    `Use ${jobStrings.formatCopyCount(quantity)}`,
};
