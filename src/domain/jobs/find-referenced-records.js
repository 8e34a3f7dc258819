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
    if (designId === null) {
      return;
    }
    designIds.add(designId);
    const jobReports = reportsByJobId.get(job.id) ?? [];
    reportIds.add(
      jobReports.findLast(report => report.designId === designId)?.id,
    );
    const size = sizes.get(job.sizeId);
    if (size) {
      const inputs = getReportInputs(
        getTrimSize(size, job.orientation),
        settings,
      );
      reportIds.add(findCurrentReport(jobReports, designId, inputs)?.id);
    }
  }

  for (const job of jobs) {
    addReferences(job, job.designId);
    addReferences(job, job.backDesignId);
  }
  return { designIds, reportIds };
}
