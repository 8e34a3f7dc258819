import {
  filterByQuery,
  normalizeSearchText,
} from '../../domain/format/search-text';
import { PRODUCT_TYPE_LABELS } from '../../strings/job';

// Jobs are immutable, so each one's text is normalised once and not per keystroke.
const searchTextsByJob = new WeakMap();

function getSearchText(job) {
  let searchText = searchTextsByJob.get(job);
  if (searchText === undefined) {
    searchText = normalizeSearchText(
      `${job.name} ${PRODUCT_TYPE_LABELS[job.productType]}`,
    );
    searchTextsByJob.set(job, searchText);
  }
  return searchText;
}

/** Normalises the text of `jobs` ahead of the first keystroke. */
export function prepareSearch(jobs) {
  jobs.forEach(getSearchText);
}

/** Keeps the jobs whose name or product type matches `query`. `status` can be 'all'. */
export function filterJobs(jobs, { query, status }) {
  const jobsWithStatus =
    status === 'all' ? jobs : jobs.filter(job => job.status === status);
  return filterByQuery(jobsWithStatus, query, getSearchText);
}
