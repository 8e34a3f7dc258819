export const FIT_CHECKS = ['bleed', 'dpi', 'orientation', 'safe'];
export const VERDICTS = ['pass', 'warn', 'fail'];

/** Returns the `inputs` field of a report: the values its verdicts depend on. */
export function getReportInputs(trimSize, settings) {
  return {
    widthMm: trimSize.widthMm,
    heightMm: trimSize.heightMm,
    bleedMm: settings.bleedMm,
    safeMm: settings.safeMm,
    minDpi: settings.minDpi,
  };
}

/** Creates the report of a checkFit `result`. `now` is an ISO timestamp. */
export function createFitReport({ id, now, jobId, designId, result, inputs }) {
  return { id, jobId, designId, ...result, inputs, createdAt: now };
}

/** Tests whether two report inputs put the guides in the same positions. */
export function hasSameGeometry(first, second) {
  return (
    first.widthMm === second.widthMm &&
    first.heightMm === second.heightMm &&
    first.bleedMm === second.bleedMm &&
    first.safeMm === second.safeMm
  );
}

export function hasFailure(report) {
  return FIT_CHECKS.some(check => report[check] === 'fail');
}

export function countWarnings(report) {
  return FIT_CHECKS.filter(check => report[check] === 'warn').length;
}

export function groupReportsByJobId(reports) {
  const reportsByJobId = new Map();
  for (const report of reports) {
    const jobReports = reportsByJobId.get(report.jobId) ?? [];
    jobReports.push(report);
    reportsByJobId.set(report.jobId, jobReports);
  }
  return reportsByJobId;
}

/**
 * Finds the newest of one job's reports that was made for `designId` with
 * `inputs`. Reports are appended, so the newest is last.
 */
export function findCurrentReport(jobReports, designId, inputs) {
  return jobReports.findLast(
    report =>
      report.designId === designId &&
      report.inputs.minDpi === inputs.minDpi &&
      hasSameGeometry(report.inputs, inputs),
  );
}

/**
 * Tests whether one job's reports confirm the safe margin of `designId` for the
 * geometry of `inputs`. `minDpi` moves no guide, so it is not compared.
 */
export function hasConfirmedSafeMargin(jobReports, designId, inputs) {
  const newestReport = jobReports.findLast(
    report =>
      report.designId === designId && hasSameGeometry(report.inputs, inputs),
  );
  return newestReport?.safe === 'pass';
}

/** Tests the condition for "checked": a design is attached and no side fails. */
export function hasPassingReports(jobReports, designIds, inputs) {
  return (
    designIds.length > 0 &&
    designIds.every(designId => {
      const report = findCurrentReport(jobReports, designId, inputs);
      return report !== undefined && !hasFailure(report);
    })
  );
}
