import { createJob } from '../../src/domain/jobs/job';
import { getJobOptions, getTrimSize } from '../../src/domain/jobs/job-options';
import { checkFit } from '../../src/domain/preflight/check-fit';
import {
  createFitReport,
  getReportInputs,
} from '../../src/domain/preflight/fit-report';
import { refreshCachedTotal } from '../../src/domain/pricing/cached-total';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { importDesignFile } from '../../src/storage/design-files';
import { writeData } from '../../src/storage/write-data';
import { createId, createTimestamp } from '../../src/store/identifiers';
import { DEMO_ARTWORK, renderArtwork } from './demo-artwork';
import { DEMO_JOBS } from './demo-jobs';
import { createDemoPriceList } from './demo-price-list';

const DEMO_SETTINGS = {
  ...DEFAULT_SETTINGS,
  businessName: 'Quayside Print',
  businessContact: 'hello@quayside.example',
  taxLabel: 'VAT',
  taxPct: 20,
};

async function storeDesign(services, artworkName) {
  const id = createId();
  const fileName = `${artworkName}.png`;
  const sourcePath = `${services.files.temporaryDirectory}/${fileName}`;
  await services.files.writeBase64(
    sourcePath,
    renderArtwork(DEMO_ARTWORK[artworkName]),
  );
  const { fields } = await importDesignFile(services, {
    designId: id,
    sourcePath,
  });
  await services.files.removePath(sourcePath);
  return { id, fileName, addedAt: createTimestamp(), ...fields };
}

function createDemoJob({ options, ...fields }, designs, priceList) {
  const findIds = group =>
    priceList[group]
      .filter(({ label }) => options.includes(label))
      .map(({ id }) => id);
  const job = {
    ...createJob({ id: createId(), now: createTimestamp(), priceList }),
    ...fields,
    sizeId: findIds('sizes')[0],
    paperId: findIds('papers')[0],
    colorModeId: findIds('colorModes')[0],
    finishIds: findIds('finishes'),
    designId: designs[0]?.id ?? null,
    backDesignId: designs[1]?.id ?? null,
  };
  return refreshCachedTotal(job, priceList);
}

function createDemoReport(job, design, { priceList, settings }) {
  const trimSize = getTrimSize(
    getJobOptions(job, priceList).size,
    job.orientation,
  );
  return createFitReport({
    result: checkFit({
      design,
      trimSize,
      settings,
      isSafeMarginConfirmed: job.status === 'ready',
    }),
    id: createId(),
    jobId: job.id,
    designId: design.id,
    inputs: getReportInputs(trimSize, settings),
    now: createTimestamp(),
  });
}

/** Replaces the stored data with a price list and five jobs. */
export async function storeDemoData(services) {
  const priceList = createDemoPriceList(createId);
  const data = {
    settings: DEMO_SETTINGS,
    priceList,
    designs: [],
    reports: [],
    jobs: [],
  };
  for (const { artworkNames = [], ...description } of DEMO_JOBS) {
    const designs = await Promise.all(
      artworkNames.map(name => storeDesign(services, name)),
    );
    const job = createDemoJob(description, designs, priceList);
    data.designs.push(...designs);
    data.reports.push(
      ...designs.map(design => createDemoReport(job, design, data)),
    );
    data.jobs.push(job);
  }
  services.keyValueStore.removeAllKeys();
  writeData(services.keyValueStore, data);
}
