import isEqual from 'fast-deep-equal';
import { NUMBER_LIMITS } from '../format/limits';
import { getCheapestTier, LAMINATE_KINDS } from '../price-list/price-list';
import { findById } from '../records';

export const PRODUCT_TYPES = ['flyer', 'brochure', 'poster', 'custom'];
export const JOB_STATUSES = ['draft', 'checked', 'ready'];

/** Creates a flat flyer from the first options. `now` is an ISO timestamp. */
export function createJob({ id, now, priceList }) {
  return {
    id,
    name: '',
    productType: 'flyer',
    sizeId: priceList.sizes[0].id,
    orientation: null,
    paperId: priceList.papers[0].id,
    colorModeId: priceList.colorModes[0].id,
    finishIds: [],
    quantity: 100,
    inkLevel: 'light',
    foldStyle: 'flat',
    pageCount: NUMBER_LIMITS.pageCount.min,
    turnaroundId: getCheapestTier(priceList.turnaroundTiers).id,
    designId: null,
    backDesignId: null,
    totalCached: 0,
    currency: priceList.currency,
    status: 'draft',
    hasRemovedOption: false,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns a draft with `changes`, or `job` itself when no value differs. */
export function applyJobEdit(job, changes) {
  const editedJob = { ...job, ...changes };
  return isEqual(editedJob, job) ? job : { ...editedJob, status: 'draft' };
}

function areConflictingFinishes(first, second) {
  return (
    first.kind !== second.kind &&
    LAMINATE_KINDS.includes(first.kind) &&
    LAMINATE_KINDS.includes(second.kind)
  );
}

/** Returns `finishIds` with `finish` toggled. Matte and gloss laminate exclude each other. */
export function toggleFinish(finishIds, finish, priceList) {
  if (finishIds.includes(finish.id)) {
    return finishIds.filter(id => id !== finish.id);
  }
  const compatibleIds = finishIds.filter(
    id => !areConflictingFinishes(finish, findById(priceList.finishes, id)),
  );
  return [...compatibleIds, finish.id];
}
