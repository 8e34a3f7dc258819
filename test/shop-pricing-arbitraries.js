import fc from 'fast-check';
import { FOLD_STYLES } from '../src/domain/folding/fold-styles';
import { buildFinish, buildJob, buildPriceList } from './builders';

/** Generates decimals from 0 to `max` with up to `decimalCount` decimals. */
function createDecimalArbitrary(max, decimalCount) {
  return fc
    .nat(max * 10 ** decimalCount)
    .map(digits => Number(`${digits}e-${decimalCount}`));
}

const rateArbitrary = createDecimalArbitrary(2, 6);
const feeArbitrary = createDecimalArbitrary(60, 3);
const percentageArbitrary = fc.oneof(
  fc.constantFrom(0, 10, 50, 100),
  createDecimalArbitrary(100, 6),
);

const tiersArbitrary = fc
  .array(
    fc.record({ businessDays: fc.nat(8), surchargePct: percentageArbitrary }),
    { minLength: 1, maxLength: 4 },
  )
  .map(tiers =>
    tiers.map((tier, index) => ({
      ...tier,
      id: `tier-${index}`,
      label: 'Tier',
    })),
  );

function buildPricedJob({ jobFields, priceListFields, ...rates }) {
  const { sizes, papers, colorModes } = buildPriceList();
  const finishes = rates.finishes.map((finish, index) =>
    buildFinish({ ...finish, id: `finish-${index}`, isPerCopy: index === 0 }),
  );
  const priceList = buildPriceList({
    ...priceListFields,
    sizes: [{ ...sizes[0], basePerUnit: rates.basePerUnit }],
    papers: [{ ...papers[0], perUnit: rates.paperPerUnit }],
    colorModes: [{ ...colorModes[0], multiplier: rates.multiplier }],
    finishes,
    foldCharges: [{ ...rates.foldCharge, foldStyle: jobFields.foldStyle }],
  });
  const job = buildJob({
    ...jobFields,
    finishIds: finishes.map(finish => finish.id),
    turnaroundId: 'tier-0',
  });
  return { job, priceList };
}

/**
 * Generates `{ job, priceList }` with every shop pricing option on. The job's
 * quantity and the discount steps are at most `maxQuantity`.
 */
export function createPricedJobArbitrary(maxQuantity) {
  const quantityArbitrary = fc.integer({ min: 1, max: maxQuantity });
  return fc
    .record({
      jobFields: fc.record({
        quantity: quantityArbitrary,
        inkLevel: fc.constantFrom('light', 'medium', 'heavy'),
        foldStyle: fc.constantFrom(...FOLD_STYLES),
        pageCount: fc.constantFrom(8, 12, 32, 1000),
      }),
      priceListFields: fc.record({
        currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
        setupFee: feeArbitrary,
        minimumCharge: createDecimalArbitrary(400, 3),
        turnaroundTiers: tiersArbitrary,
        quantityDiscounts: fc.uniqueArray(
          fc.record({
            minQuantity: quantityArbitrary,
            discountPct: percentageArbitrary,
          }),
          { minLength: 1, maxLength: 5, selector: step => step.minQuantity },
        ),
      }),
      basePerUnit: rateArbitrary,
      paperPerUnit: rateArbitrary,
      multiplier: createDecimalArbitrary(3, 3).filter(value => value > 0),
      finishes: fc.array(
        fc.record({ perUnit: rateArbitrary, flatFee: feeArbitrary }),
        { minLength: 2, maxLength: 3 },
      ),
      foldCharge: fc.record({ perCopy: rateArbitrary, flatFee: feeArbitrary }),
    })
    .map(buildPricedJob);
}
