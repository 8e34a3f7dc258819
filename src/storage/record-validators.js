import { FOLD_STYLES } from '../domain/folding/fold-styles';
import { isCurrencyCode } from '../domain/format/currencies';
import { UNITS } from '../domain/format/format-length';
import { NUMBER_LIMITS } from '../domain/format/limits';
import { INK_LEVELS } from '../domain/ink/ink-tiers';
import { JOB_STATUSES, PRODUCT_TYPES } from '../domain/jobs/job';
import { FIT_CHECKS, VERDICTS } from '../domain/preflight/fit-report';
import {
  COATINGS,
  FINISH_KINDS,
  OPTION_GROUPS,
  TEXTURES,
} from '../domain/price-list/price-list';

// Plain predicates rather than a schema library: they run over every stored
// record at launch, and Hermes has no JIT.

const ORIENTATIONS = [null, 'portrait', 'landscape'];

const isString = value => typeof value === 'string';
const isNullableString = value => value === null || typeof value === 'string';
const isPrice = value => isWithin(value, NUMBER_LIMITS.price);

function isWithin(value, { min, max, maxDecimals }) {
  const isNumber = maxDecimals === 0 ? Number.isInteger : Number.isFinite;
  return isNumber(value) && value >= min && value <= max;
}

function isArrayOf(value, isElement) {
  return (
    Array.isArray(value) && !value.includes(null) && value.every(isElement)
  );
}

const hasIdAndLabel = option => isString(option.id) && isString(option.label);

const hasDimensions = record =>
  isWithin(record.widthMm, NUMBER_LIMITS.sizeMm) &&
  isWithin(record.heightMm, NUMBER_LIMITS.sizeMm);

const hasFitSettings = record =>
  isWithin(record.bleedMm, NUMBER_LIMITS.bleedMm) &&
  isWithin(record.safeMm, NUMBER_LIMITS.safeMm) &&
  isWithin(record.minDpi, NUMBER_LIMITS.minDpi);

const OPTION_VALIDATORS = {
  sizes: size =>
    hasIdAndLabel(size) && hasDimensions(size) && isPrice(size.basePerUnit),
  papers: paper =>
    hasIdAndLabel(paper) &&
    isWithin(paper.weightGsm, NUMBER_LIMITS.weightGsm) &&
    COATINGS.includes(paper.coating) &&
    TEXTURES.includes(paper.texture) &&
    isString(paper.tint) &&
    /^#[0-9a-f]{6}$/i.test(paper.tint) &&
    isPrice(paper.perUnit),
  colorModes: colorMode =>
    hasIdAndLabel(colorMode) &&
    isWithin(colorMode.multiplier, NUMBER_LIMITS.multiplier) &&
    [1, 2].includes(colorMode.sides) &&
    [undefined, false, true].includes(colorMode.isBlackOnly),
  finishes: finish =>
    hasIdAndLabel(finish) &&
    FINISH_KINDS.includes(finish.kind) &&
    isPrice(finish.perUnit) &&
    isPrice(finish.flatFee) &&
    typeof finish.isPerCopy === 'boolean',
  inkTiers: tier =>
    INK_LEVELS.includes(tier.level) &&
    isWithin(tier.coveragePct, NUMBER_LIMITS.coveragePct) &&
    isWithin(tier.surchargePct, NUMBER_LIMITS.surchargePct),
  turnaroundTiers: tier =>
    hasIdAndLabel(tier) &&
    isWithin(tier.businessDays, NUMBER_LIMITS.businessDays) &&
    isWithin(tier.surchargePct, NUMBER_LIMITS.surchargePct),
};

const isQuantityDiscount = discount =>
  isWithin(discount.minQuantity, NUMBER_LIMITS.quantity) &&
  isWithin(discount.discountPct, NUMBER_LIMITS.proportionPct);

const isFoldCharge = charge =>
  FOLD_STYLES.includes(charge.foldStyle) &&
  isPrice(charge.perCopy) &&
  isPrice(charge.flatFee);

const isPriceListRecord = record =>
  isNullableString(record.id) &&
  isCurrencyCode(record.currency) &&
  isPrice(record.setupFee) &&
  isNullableString(record.updatedAt) &&
  typeof record.isSample === 'boolean' &&
  (record.minimumCharge === null || isPrice(record.minimumCharge)) &&
  isArrayOf(record.quantityDiscounts, isQuantityDiscount) &&
  isArrayOf(record.foldCharges, isFoldCharge);

const isPriceListEdit = ({ priceList, sampleRegion }) =>
  isNullableString(sampleRegion) &&
  isPriceListRecord(priceList ?? {}) &&
  OPTION_GROUPS.every(group =>
    isArrayOf(priceList[group], OPTION_VALIDATORS[group]),
  );

const isJob = job =>
  isString(job.id) &&
  isString(job.name) &&
  PRODUCT_TYPES.includes(job.productType) &&
  isString(job.sizeId) &&
  ORIENTATIONS.includes(job.orientation) &&
  isString(job.paperId) &&
  isString(job.colorModeId) &&
  isArrayOf(job.finishIds, isString) &&
  isWithin(job.quantity, NUMBER_LIMITS.quantity) &&
  INK_LEVELS.includes(job.inkLevel) &&
  FOLD_STYLES.includes(job.foldStyle) &&
  // An unsaved job can hold a page count that has no price.
  Number.isFinite(job.pageCount) &&
  isString(job.turnaroundId) &&
  isNullableString(job.designId) &&
  isNullableString(job.backDesignId) &&
  Number.isFinite(job.totalCached) &&
  isCurrencyCode(job.currency) &&
  JOB_STATUSES.includes(job.status) &&
  typeof job.hasRemovedOption === 'boolean' &&
  isString(job.createdAt) &&
  isString(job.updatedAt);

const isDesign = design =>
  isString(design.id) &&
  isString(design.uri) &&
  isString(design.previewUri) &&
  isString(design.thumbnailUri) &&
  Number.isInteger(design.widthPx) &&
  design.widthPx > 0 &&
  Number.isInteger(design.heightPx) &&
  design.heightPx > 0 &&
  isString(design.fileName) &&
  isString(design.addedAt);

const isReport = report =>
  isString(report.id) &&
  isString(report.jobId) &&
  isString(report.designId) &&
  FIT_CHECKS.every(check => VERDICTS.includes(report[check])) &&
  Number.isFinite(report.effectiveDpi) &&
  hasDimensions(report.inputs ?? {}) &&
  hasFitSettings(report.inputs) &&
  isString(report.createdAt);

const isSettings = settings =>
  UNITS.includes(settings.units) &&
  hasFitSettings(settings) &&
  isString(settings.businessName) &&
  isString(settings.businessContact) &&
  isString(settings.taxLabel) &&
  (settings.taxPct === null ||
    isWithin(settings.taxPct, NUMBER_LIMITS.proportionPct));

/** The predicate that a non-null record of each table must satisfy. */
export const RECORD_VALIDATORS = {
  ...OPTION_VALIDATORS,
  priceList: isPriceListRecord,
  settings: isSettings,
  designs: isDesign,
  reports: isReport,
  jobs: isJob,
  unsavedJobs: isJob,
  unsavedPriceList: isPriceListEdit,
};
