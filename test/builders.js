import { createJob } from '../src/domain/jobs/job';
import { EMPTY_PRICE_LIST } from '../src/domain/price-list/price-list';

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

/** The prices of acceptance check 3 (1,000 copies cost 130.00), with alternatives. */
export function buildPriceList(overrides) {
  return {
    ...EMPTY_PRICE_LIST,
    id: 'price-list',
    currency: 'EUR',
    setupFee: 10,
    updatedAt: TIMESTAMP,
    sizes: [
      { id: 'a5', label: 'A5', widthMm: 148, heightMm: 210, basePerUnit: 0.05 },
      { id: 'a4', label: 'A4', widthMm: 210, heightMm: 297, basePerUnit: 0.09 },
    ],
    papers: [
      {
        id: 'silk',
        label: 'Silk 170',
        weightGsm: 170,
        coating: 'silk',
        texture: 'smooth',
        tint: '#FFFFFF',
        perUnit: 0.03,
      },
      {
        id: 'kraft',
        label: 'Kraft',
        weightGsm: 280,
        coating: 'uncoated',
        texture: 'recycled',
        tint: '#CFAF83',
        perUnit: 0.07,
      },
    ],
    colorModes: [
      buildColorMode(),
      buildColorMode({
        id: 'two-sides',
        label: 'Two-sided',
        multiplier: 2,
        sides: 2,
      }),
    ],
    finishes: [
      buildFinish({
        id: 'gloss',
        label: 'Gloss laminate',
        kind: 'laminate-gloss',
        perUnit: 0.04,
        flatFee: 8,
      }),
      buildFinish({
        id: 'matte',
        label: 'Matte laminate',
        kind: 'laminate-matte',
        perUnit: 0.05,
        flatFee: 8,
      }),
      buildFinish({
        id: 'spot-uv',
        label: 'Spot UV',
        kind: 'spot-uv',
        perUnit: 0.06,
        flatFee: 25,
      }),
    ],
    inkTiers: [
      { level: 'light', coveragePct: 20, surchargePct: 0 },
      { level: 'medium', coveragePct: 55, surchargePct: 10 },
      { level: 'heavy', coveragePct: 85, surchargePct: 25 },
    ],
    turnaroundTiers: [
      { id: 'standard', label: 'Standard', businessDays: 5, surchargePct: 0 },
      { id: 'express', label: 'Express', businessDays: 2, surchargePct: 50 },
    ],
    ...overrides,
  };
}

export function buildColorMode(overrides) {
  return {
    id: 'one-side',
    label: 'Full colour',
    multiplier: 1.5,
    sides: 1,
    isBlackOnly: false,
    ...overrides,
  };
}

export function buildFinish(overrides) {
  return {
    id: 'finish',
    label: 'Finish',
    kind: 'other',
    perUnit: 0,
    flatFee: 0,
    isPerCopy: false,
    ...overrides,
  };
}

/** 1,000 A5 flyers on the first options of buildPriceList. */
export function buildJob(overrides) {
  return {
    ...createJob({ id: 'job', now: TIMESTAMP, priceList: buildPriceList() }),
    name: 'Harbour Nights',
    quantity: 1000,
    totalCached: 130,
    ...overrides,
  };
}

/** A design that fits A5 with 3 mm bleed at 300 DPI. */
export function buildDesign({ id = 'design', ...overrides } = {}) {
  return {
    id,
    uri: `designs/${id}/original.png`,
    previewUri: `designs/${id}/preview.png`,
    thumbnailUri: `designs/${id}/thumbnail.png`,
    widthPx: 1819,
    heightPx: 2551,
    fileName: 'design.png',
    addedAt: TIMESTAMP,
    ...overrides,
  };
}

/** The report of buildDesign on buildJob. */
export function buildReport(overrides) {
  return {
    id: 'report',
    jobId: 'job',
    designId: 'design',
    bleed: 'pass',
    safe: 'warn',
    dpi: 'pass',
    orientation: 'pass',
    effectiveDpi: 300,
    inputs: { widthMm: 148, heightMm: 210, bleedMm: 3, safeMm: 3, minDpi: 300 },
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** A price list and one job without a design. */
export function buildJobData(jobOverrides) {
  return { priceList: buildPriceList(), jobs: [buildJob(jobOverrides)] };
}

/** A price list and one checked job with its design and report. */
export function buildCheckedJobData(jobOverrides) {
  return {
    designs: [buildDesign()],
    reports: [buildReport()],
    ...buildJobData({ designId: 'design', status: 'checked', ...jobOverrides }),
  };
}
