import {
  getReportInputs,
  groupReportsByJobId,
  hasPassingReports,
} from '../preflight/fit-report';
import { isPriceListComplete } from '../price-list/price-list';
import { refreshCachedTotal } from '../pricing/cached-total';
import { indexById } from '../records';
import { getPrintedDesignIds, getTrimSize } from './job-options';

// Each repair is a function from a job to a job, which returns the same object
// when there is nothing to repair.

function createOptionFallback(priceList, removedInkLevels) {
  const sizes = indexById(priceList.sizes);
  const papers = indexById(priceList.papers);
  const colorModes = indexById(priceList.colorModes);
  const finishes = indexById(priceList.finishes);
  const turnaroundTiers = indexById(priceList.turnaroundTiers);
  const hasFinish = id => finishes.has(id);
  const resolveId = (options, id) =>
    options.has(id) ? id : options.keys().next().value;

  return job => {
    const hasEveryOption =
      sizes.has(job.sizeId) &&
      papers.has(job.paperId) &&
      colorModes.has(job.colorModeId) &&
      turnaroundTiers.has(job.turnaroundId) &&
      job.finishIds.every(hasFinish) &&
      !removedInkLevels.includes(job.inkLevel);
    if (hasEveryOption) {
      return job;
    }
    const repairedJob = {
      ...job,
      sizeId: resolveId(sizes, job.sizeId),
      paperId: resolveId(papers, job.paperId),
      colorModeId: resolveId(colorModes, job.colorModeId),
      turnaroundId: resolveId(turnaroundTiers, job.turnaroundId),
      finishIds: job.finishIds.filter(hasFinish),
      status: 'draft',
      hasRemovedOption: true,
    };
    return refreshCachedTotal(repairedJob, priceList);
  };
}

function createDesignRepair(designs) {
  const designsById = indexById(designs);
  const resolveId = id => (designsById.has(id) ? id : null);

  return job => {
    const designId = resolveId(job.designId);
    const backDesignId = resolveId(job.backDesignId);
    return designId === job.designId && backDesignId === job.backDesignId
      ? job
      : { ...job, designId, backDesignId, status: 'draft' };
  };
}

function createStatusRepair({ priceList, reports, settings }) {
  const sizes = indexById(priceList.sizes);
  const colorModes = indexById(priceList.colorModes);
  const reportsByJobId = groupReportsByJobId(reports);

  return job => {
    if (job.status === 'draft') {
      return job;
    }
    const trimSize = getTrimSize(sizes.get(job.sizeId), job.orientation);
    const isChecked = hasPassingReports(
      reportsByJobId.get(job.id) ?? [],
      getPrintedDesignIds(job, colorModes.get(job.colorModeId)),
      getReportInputs(trimSize, settings),
    );
    return isChecked ? job : { ...job, status: 'draft' };
  };
}

/**
 * Makes jobs consistent with the other tables: removed options fall back,
 * missing designs are detached, and a job without current passing reports
 * becomes a draft. Returns `jobs` itself when no job changes.
 *
 * @param {object[]} jobs
 * @param {object} data `{ priceList, designs, reports, settings }`
 * @param {string[]} [removedInkLevels] levels whose tier is being deleted
 */
export function reconcileJobs(jobs, data, removedInkLevels = []) {
  if (jobs.length === 0 || !isPriceListComplete(data.priceList)) {
    return jobs;
  }
  const applyOptionFallback = createOptionFallback(
    data.priceList,
    removedInkLevels,
  );
  const repairDesigns = createDesignRepair(data.designs);
  const repairStatus = createStatusRepair(data);
  const reconciledJobs = jobs.map(job =>
    repairStatus(repairDesigns(applyOptionFallback(job))),
  );
  return reconciledJobs.every((job, index) => job === jobs[index])
    ? jobs
    : reconciledJobs;
}
