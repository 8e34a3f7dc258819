import { formatDimensions } from '../../domain/format/format-length';
import { formatRate } from '../../domain/format/format-money';
import { formatNumber, formatPercent } from '../../domain/format/format-number';
import { joinDetails } from '../../strings/common';
import {
  blackOnlyStrings,
  INK_LEVEL_LABELS,
  optionStrings,
} from '../../strings/options';
import { priceListStrings } from '../../strings/price-list';

const DESCRIBERS = {
  sizes: (size, { currency, units }) => ({
    detail: formatDimensions(size, units),
    value: formatRate(size.basePerUnit, currency),
  }),
  papers: (paper, { currency }) => ({
    detail: optionStrings.describePaper(paper),
    value: formatRate(paper.perUnit, currency),
  }),
  colorModes: colorMode => ({
    detail: joinDetails(
      priceListStrings.sideLabels[colorMode.sides],
      colorMode.isBlackOnly && blackOnlyStrings.detail,
    ),
    value: `× ${formatNumber(colorMode.multiplier)}`,
  }),
  finishes: (finish, { currency }) => ({
    detail: optionStrings.formatFinishRate(finish, currency),
  }),
  inkTiers: tier => ({
    detail: priceListStrings.formatCoverageLimit(tier.coveragePct),
    value: `+${formatPercent(tier.surchargePct)}`,
  }),
  turnaroundTiers: tier => ({
    detail: optionStrings.formatBusinessDays(tier),
    value: `+${formatPercent(tier.surchargePct)}`,
  }),
};

export function getOptionTitle(option) {
  return option.label ?? INK_LEVEL_LABELS[option.level];
}

/** Returns the `{ title, detail, value }` of an option's row. `formats` is `{ currency, units }`. */
export function describeOption(group, option, formats) {
  return {
    title: getOptionTitle(option),
    ...DESCRIBERS[group](option, formats),
  };
}
