import { findById } from '../domain/records';
import { jobStrings } from '../strings/job';

/** Returns a name such as "A5 flyer", or undefined if `priceList` lacks the job's size. */
function getDefaultName(job, priceList) {
  const size = findById(priceList.sizes, job.sizeId);
  return size && jobStrings.getDefaultName(size, job.productType);
}

/** Returns the job's name, or its default name while that is blank. */
export function getJobName(job, priceList) {
  return job.name || getDefaultName(job, priceList);
}

/**
 * Returns `current.job`, renamed if it has the default name of `previous.job` or
 * of its duplicate. Both parameters are `{ job, priceList }`.
 */
export function updateDefaultName(previous, current) {
  const { job } = current;
  const previousName = getDefaultName(previous.job, previous.priceList);
  const name = getDefaultName(job, current.priceList);
  const stem = job.name.replaceAll(jobStrings.copySuffix, '');
  if (stem !== previousName || name === previousName) {
    return job;
  }
  const suffix = stem === job.name ? '' : jobStrings.copySuffix;
  return { ...job, name: name + suffix };
}
