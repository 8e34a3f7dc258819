// Each text has the greatest length that its field accepts. A label is completed
// by a space and a one-digit index.
const LABEL_PREFIXES = {
  sizes: 'Oversized presentation folder, die cut',
  papers: 'Mohawk Superfine Eggshell Ultrawhite B',
  colorModes: 'Four-colour process with metallic gold',
  finishes: 'Soft-touch antimicrobial lamination XL',
  turnaroundTiers: 'Guaranteed overnight courier, weekdays',
};
const MAX_JOB_NAME_LENGTH = 80;
const JOB_NAME_SUFFIX =
  'Worldwide Maritime Heritage Conference commemorative programme, second edition';
const BUSINESS_DETAILS = {
  businessName:
    'Quayside Lithographic, Letterpress and Wide Format Printing Cooperative, Limited',
  businessContact:
    'Unit 14, Old Customs Warehouse, Harbourmaster’s Approach, Whitehaven · +44 1632 960 123 · estimates@quaysidecoop.example',
  taxLabel: 'Harmonised county goods and services tax',
  taxPct: 14.975,
};
const FILE_NAME =
  'WMHC_programme_cover_FINAL_v12_approved_with_bleed_300dpi_sRGB.png';

// A three-letter symbol and three decimals make the widest amounts.
const CURRENCY = 'KWD';
const PRICE_FIELDS = ['basePerUnit', 'perUnit', 'flatFee'];
const PRICE_FACTOR = 412345;

function createExtremeOption(option, label) {
  const prices = PRICE_FIELDS.filter(field => field in option).map(field => [
    field,
    Number((option[field] * PRICE_FACTOR).toFixed(3)),
  ]);
  return { ...option, ...Object.fromEntries(prices), label };
}

/** Gives the demo data's `tables` the longest texts, and totals in the billions. */
function createExtremeTables(tables) {
  const optionTables = Object.entries(LABEL_PREFIXES).map(([group, prefix]) => [
    group,
    tables[group].map((option, index) =>
      createExtremeOption(option, `${prefix} ${index + 1}`),
    ),
  ]);
  return {
    ...Object.fromEntries(optionTables),
    priceList: [
      {
        ...tables.priceList[0],
        currency: CURRENCY,
        setupFee: 999999999,
        minimumCharge: 999999999,
        quantityDiscounts: [{ minQuantity: 100000, discountPct: 12.5 }],
        foldCharges: [
          { foldStyle: 'tri-fold', perCopy: 1234.567, flatFee: 999999999 },
        ],
      },
    ],
    settings: [{ ...tables.settings[0], ...BUSINESS_DETAILS }],
    designs: tables.designs.map(design => ({ ...design, fileName: FILE_NAME })),
    jobs: tables.jobs.map(job => ({
      ...job,
      name: `${job.name}: ${JOB_NAME_SUFFIX}`
        .slice(0, MAX_JOB_NAME_LENGTH)
        .trim(),
      quantity: 100000,
      currency: CURRENCY,
      totalCached: 7537018810.45,
      hasRemovedOption: job.status === 'draft',
    })),
  };
}

module.exports = { createExtremeTables };
