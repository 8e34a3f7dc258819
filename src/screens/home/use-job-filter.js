import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  filterByQuery,
  normalizeSearchText,
} from '../../domain/format/search-text';
import { indexById } from '../../domain/records';
import { selectPriceList } from '../../store/data-slice';
import { selectJobsNewestFirst } from '../../store/job-list-selectors';
import { PRODUCT_TYPE_LABELS } from '../../strings/job';

/** Returns a function from a job to its normalised name, product type and size label. */
function createSearchTextGetter(sizes) {
  const sizesById = indexById(sizes);
  // Jobs are immutable, so each one's text is normalised once and not per keystroke.
  const searchTextsByJob = new WeakMap();
  return job => {
    let searchText = searchTextsByJob.get(job);
    if (searchText === undefined) {
      const sizeLabel = sizesById.get(job.sizeId)?.label ?? '';
      searchText = normalizeSearchText(
        `${job.name} ${PRODUCT_TYPE_LABELS[job.productType]} ${sizeLabel}`,
      );
      searchTextsByJob.set(job, searchText);
    }
    return searchText;
  };
}

function filterByStatus(jobs, status) {
  return status === 'all' ? jobs : jobs.filter(job => job.status === status);
}

/** Holds Home's `query` and `status`, and returns them with the `visibleJobs`, newest first. */
export function useJobFilter() {
  const jobs = useSelector(selectJobsNewestFirst);
  const { sizes } = useSelector(selectPriceList);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const [jobCount, setJobCount] = useState(jobs.length);
  const getSearchText = useMemo(() => createSearchTextGetter(sizes), [sizes]);
  const visibleJobs = useMemo(
    () => filterByQuery(filterByStatus(jobs, status), query, getSearchText),
    [jobs, status, query, getSearchText],
  );

  function clearFilters() {
    setQuery('');
    setStatus('all');
  }

  if (jobs.length !== jobCount) {
    setJobCount(jobs.length);
    const isNewJobHidden = jobs.length > jobCount && visibleJobs[0] !== jobs[0];
    if (isNewJobHidden) {
      clearFilters();
    }
  }

  return {
    visibleJobs,
    query,
    status,
    setQuery,
    setStatus,
    clearFilters,
    /** Normalises every job's text ahead of the first keystroke. */
    prepareSearch: () => jobs.forEach(getSearchText),
  };
}
