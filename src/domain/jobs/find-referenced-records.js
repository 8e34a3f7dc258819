import {
  findCurrentReport,
  getReportInputs,
  groupReportsByJobId,
} from '../preflight/fit-report';
import { indexById } from '../records';
import { getTrimSize } from './job-options';

/**
 * Returns the `designIds` and `reportIds` that `jobs` refer to, as Sets. For each
 * of its designs a job refers to its current report and to its newest one, which
 * carries the safe-margin confirmation to a re-check.
 */
export function findReferencedRecords(jobs, { priceList, reports, settings }) {
  const sizes = indexById(priceList.sizes);
  const reportsByJobId = groupReportsByJobId(reports);
  const designIds = new Set();
  const reportIds = new Set();

  function addReferences(job, designId) {
    designIds.add(designId);
    const designReports = (reportsByJobId.get(job.id) ?? []).filter(
      report => report.designId === designId,
    );
    reportIds.add(designReports[designReports.length - 1]?.id);
    // Most designs have one report, so no other can be the current one.
    if (designReports.length > 1 && sizes.has(job.sizeId)) {
      const trimSize = getTrimSize(sizes.get(job.sizeId), job.orientation);
      const inputs = getReportInputs(trimSize, settings);
      reportIds.add(findCurrentReport(designReports, designId, inputs)?.id);
    }
  }

  jobs.forEach(job => {
    if (job.designId !== null) {
      addReferences(job, job.designId);
    }
    if (job.backDesignId !== null) {
      addReferences(job, job.backDesignId);
    }
  });
  return { designIds, reportIds };
}
