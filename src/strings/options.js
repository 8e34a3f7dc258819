import { formatRate } from '../domain/format/format-money';
import { formatPercent } from '../domain/format/format-number';
import { formatCount, joinDetails } from './common';

export const COATING_LABELS = {
  uncoated: 'Uncoated',
  matte: 'Matte',
  silk: 'Silk',
  gloss: 'Gloss',
};

export const TEXTURE_LABELS = {
  smooth: 'Smooth',
  felt: 'Felt',
  linen: 'Linen',
  recycled: 'Recycled',
};

export const FINISH_KIND_LABELS = {
  'laminate-matte': 'Matte laminate',
  'laminate-gloss': 'Gloss laminate',
  'spot-uv': 'Spot UV',
  foil: 'Foil',
  'round-corners': 'Round corners',
  other: 'Other',
};

export const INK_LEVEL_LABELS = {
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

const LABEL_PATTERNS_BY_SIDES = {
  1: /\b(1|one|single)[ -]side/i,
  2: /\b(2|two|both|double)[ -]side/i,
};

export const blackOnlyStrings = {
  label: 'Black ink only',
  hint: 'Previews and the ink estimate leave out colour.',
  detail: 'black only',
};

/** Descriptions of price-list options that several screens show. */
export const optionStrings = {
  formatWeight: paper => `${paper.weightGsm} gsm`,
  describePaper: paper =>
    joinDetails(
      optionStrings.formatWeight(paper),
      paper.coating,
      paper.texture,
    ),
  /** Is empty for a label such as "Black, two-sided", which already says it. */
  formatSides({ label, sides }) {
    if (LABEL_PATTERNS_BY_SIDES[sides].test(label)) {
      return '';
    }
    return sides === 2 ? 'both sides' : 'one side';
  },
  formatDays: tier =>
    tier.businessDays === 0
      ? 'Same day'
      : formatCount(tier.businessDays, 'day'),
  formatBusinessDays: tier =>
    tier.businessDays === 0
      ? 'same business day'
      : formatCount(tier.businessDays, 'business day'),
  formatSurcharge: tier =>
    tier.surchargePct === 0
      ? 'no surcharge'
      : `+${formatPercent(tier.surchargePct)}`,
  formatFinishRate({ perUnit, flatFee, isPerCopy }, currency) {
    const rate = `${formatRate(perUnit, currency)} a ${
      isPerCopy ? 'copy' : 'sheet'
    }`;
    return flatFee === 0 ? rate : `${rate} + ${formatRate(flatFee, currency)}`;
  },
};
