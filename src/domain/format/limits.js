/** Inclusive range and maximum decimal count of each kind of number. */
export const NUMBER_LIMITS = {
  price: { min: 0, max: 999999999, maxDecimals: 6 },
  multiplier: { min: 0.000001, max: 100, maxDecimals: 6 },
  surchargePct: { min: 0, max: 1000, maxDecimals: 6 },
  proportionPct: { min: 0, max: 100, maxDecimals: 6 },
  coveragePct: { min: 1, max: 100, maxDecimals: 0 },
  quantity: { min: 1, max: 100000, maxDecimals: 0 },
  sizeMm: { min: 10, max: 5000, maxDecimals: 8 },
  weightGsm: { min: 20, max: 2000, maxDecimals: 0 },
  businessDays: { min: 0, max: 365, maxDecimals: 0 },
  pageCount: { min: 8, max: 1000, maxDecimals: 0 },
  bleedMm: { min: 0, max: 25, maxDecimals: 8 },
  safeMm: { min: 0, max: 50, maxDecimals: 8 },
  minDpi: { min: 150, max: 2400, maxDecimals: 0 },
};

export const MAX_LABEL_LENGTH = 40;
export const MAX_JOB_NAME_LENGTH = 80;
export const MAX_OPTION_COUNT = 200;
