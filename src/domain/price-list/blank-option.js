import { DEFAULT_INK_TIERS } from '../ink/ink-tiers';
import { PAPER_TINTS } from './presets';

// A null field has no sensible default, so the form requires it.
const BLANK_FIELDS_BY_GROUP = {
  sizes: { widthMm: null, heightMm: null, basePerUnit: null },
  papers: {
    weightGsm: null,
    coating: 'uncoated',
    texture: 'smooth',
    tint: PAPER_TINTS.white,
    perUnit: null,
  },
  colorModes: { multiplier: null, sides: 1, isBlackOnly: false },
  finishes: { kind: 'other', perUnit: null, flatFee: 0, isPerCopy: false },
  turnaroundTiers: { businessDays: null, surchargePct: 0 },
};

/** Returns the starting values of a new option. For ink it is the first missing tier. */
export function createBlankOption({ group, options, id }) {
  return group === 'inkTiers'
    ? DEFAULT_INK_TIERS.find(({ level }) =>
        options.every(tier => tier.level !== level),
      )
    : { id, label: '', ...BLANK_FIELDS_BY_GROUP[group] };
}
