import { getInkTier } from '../ink/ink-tiers';
import {
  isPriceListComplete,
  JOB_FIELDS_BY_GROUP,
} from '../price-list/price-list';
import { findById } from '../records';

export const DESIGN_FIELDS_BY_SIDE = {
  front: 'designId',
  back: 'backDesignId',
};

/**
 * Resolves the job's ids to `{ size, paper, colorMode, finishes, inkTier,
 * turnaroundTier }`, or returns null when the price list lacks one of them.
 */
export function getJobOptions(job, priceList) {
  const size = findById(priceList.sizes, job.sizeId);
  const paper = findById(priceList.papers, job.paperId);
  const colorMode = findById(priceList.colorModes, job.colorModeId);
  const turnaroundTier = findById(priceList.turnaroundTiers, job.turnaroundId);
  const finishes = job.finishIds.map(id => findById(priceList.finishes, id));
  if (
    [size, paper, colorMode, turnaroundTier, ...finishes].includes(undefined)
  ) {
    return null;
  }
  const inkTier = getInkTier(priceList, job.inkLevel);
  return { size, paper, colorMode, finishes, inkTier, turnaroundTier };
}

/** Tests that nothing the job's price depends on was lost with an unreadable table. */
export function canPriceJob(job, priceList) {
  return (
    isPriceListComplete(priceList) && getJobOptions(job, priceList) !== null
  );
}

export function isOptionUsed(job, group, option) {
  if (group === 'finishes') {
    return job.finishIds.includes(option.id);
  }
  return group === 'inkTiers'
    ? job.inkLevel === option.level
    : job[JOB_FIELDS_BY_GROUP[group]] === option.id;
}

/** Returns `{ widthMm, heightMm }` of `size` in `orientation`; null keeps the size's own. */
export function getTrimSize({ widthMm, heightMm }, orientation) {
  const isRotated =
    (orientation === 'landscape' && widthMm < heightMm) ||
    (orientation === 'portrait' && widthMm > heightMm);
  return isRotated
    ? { widthMm: heightMm, heightMm: widthMm }
    : { widthMm, heightMm };
}

/** Returns the printed sides. A one-sided job keeps its back design but ignores it. */
export function getPrintedSides(colorMode) {
  return colorMode.sides === 2 ? ['front', 'back'] : ['front'];
}

/** Returns the ids of the designs attached to the printed sides. */
export function getPrintedDesignIds(job, colorMode) {
  return getPrintedSides(colorMode)
    .map(side => job[DESIGN_FIELDS_BY_SIDE[side]])
    .filter(designId => designId !== null);
}
