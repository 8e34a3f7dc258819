// These checks restate the rules and import nothing from src/, so that a fault
// in the app's own functions cannot hide from them. Each lists what is wrong.
// `tables` maps each table name to its records.

const TABLES_BY_JOB_FIELD = {
  sizeId: 'sizes',
  paperId: 'papers',
  colorModeId: 'colorModes',
  turnaroundId: 'turnaroundTiers',
  finishIds: 'finishes',
  designId: 'designs',
  backDesignId: 'designs',
};

const findRecord = (records, id) => records?.find(record => record.id === id);
const listAllJobs = ({ jobs = [], unsavedJobs = [] }) => [
  ...jobs,
  ...unsavedJobs,
];
const hasDesign = (job, id) => job.designId === id || job.backDesignId === id;

function listDesignPaths(designs = []) {
  return designs
    .flatMap(design => [design.uri, design.previewUri, design.thumbnailUri])
    .map(uri => `/documents/${uri}`);
}

function findBrokenReferences(tables) {
  return listAllJobs(tables).flatMap(job =>
    Object.entries(TABLES_BY_JOB_FIELD).flatMap(([field, tableName]) =>
      [job[field] ?? []]
        .flat()
        .filter(id => !findRecord(tables[tableName], id))
        .map(id => `Job "${job.id}" has the unknown ${field} "${id}"`),
    ),
  );
}

function getExpectedInputs(job, { sizes, settings }) {
  const size = findRecord(sizes, job.sizeId);
  const shortMm = Math.min(size.widthMm, size.heightMm);
  const longMm = Math.max(size.widthMm, size.heightMm);
  const [widthMm, heightMm] = {
    portrait: [shortMm, longMm],
    landscape: [longMm, shortMm],
  }[job.orientation] ?? [size.widthMm, size.heightMm];
  const { bleedMm = 3, safeMm = 3, minDpi = 300 } = settings?.[0] ?? {};
  return { widthMm, heightMm, bleedMm, safeMm, minDpi };
}

function hasPassingReport(job, designId, tables) {
  const inputs = Object.entries(getExpectedInputs(job, tables));
  return tables.reports.some(
    report =>
      report.jobId === job.id &&
      report.designId === designId &&
      inputs.every(([name, value]) => report.inputs[name] === value) &&
      !Object.values(report).includes('fail'),
  );
}

function isStatusProven(job, tables) {
  const { sides } = findRecord(tables.colorModes, job.colorModeId);
  const designIds = [job.designId, job.backDesignId]
    .slice(0, sides)
    .filter(Boolean);
  return (
    designIds.length > 0 &&
    designIds.every(designId => hasPassingReport(job, designId, tables))
  );
}

function findOutdatedStatuses(tables) {
  return listAllJobs(tables)
    .filter(job => job.status !== 'draft' && !isStatusProven(job, tables))
    .map(job => `Job "${job.id}" is ${job.status} without a current report`);
}

export function findMissingFiles(designs, filePaths) {
  return listDesignPaths(designs)
    .filter(path => !filePaths.includes(path))
    .map(path => `File "${path}" is missing`);
}

/** Checks what must hold after every action. */
export function findInconsistencies(tables, filePaths) {
  const brokenReferences = findBrokenReferences(tables);
  return brokenReferences.length > 0
    ? brokenReferences
    : [
        ...findOutdatedStatuses(tables),
        ...findMissingFiles(tables.designs, filePaths),
      ];
}

/** Checks what must also hold after a launch: nothing is kept without a reference. */
export function findUnreferencedData(tables, filePaths) {
  const { designs = [], reports = [] } = tables;
  const jobs = listAllJobs(tables);
  const designPaths = listDesignPaths(designs);
  const records = [
    ...designs.filter(({ id }) => !jobs.some(job => hasDesign(job, id))),
    ...reports.filter(
      ({ jobId, designId }) =>
        !jobs.some(job => job.id === jobId && hasDesign(job, designId)),
    ),
  ];
  return records
    .map(record => record.id)
    .concat(filePaths.filter(path => !designPaths.includes(path)))
    .map(name => `Nothing refers to "${name}"`);
}
