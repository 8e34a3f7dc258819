import {
  addJobChanges,
  countDemotedJobs,
} from '../../../src/domain/jobs/reconcile-data';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { EMPTY_DATA } from '../../../src/storage/tables';
import {
  buildCheckedJobData,
  buildDesign,
  buildPriceList,
} from '../../../test/builders';

const priceList = buildPriceList();

function reconcileJob(jobOverrides, changes) {
  return addJobChanges(
    { ...EMPTY_DATA, ...buildCheckedJobData(jobOverrides) },
    changes,
  ).jobs[0];
}

function removeFirstOption(group) {
  return { priceList: buildPriceList({ [group]: priceList[group].slice(1) }) };
}

function editFirstOption(group, changes) {
  return {
    priceList: buildPriceList({
      [group]: [{ ...priceList[group][0], ...changes }],
    }),
  };
}

describe('a removed option', () => {
  it.each([
    ['sizes', { sizeId: 'a4', totalCached: 190 }],
    ['papers', { paperId: 'kraft', totalCached: 190 }],
    ['colorModes', { colorModeId: 'two-sides', totalCached: 170 }],
    ['turnaroundTiers', { turnaroundId: 'express', totalCached: 195 }],
  ])(
    'in %s falls back to the first and reprices the job as a draft',
    (group, expected) => {
      expect(reconcileJob({}, removeFirstOption(group))).toMatchObject({
        ...expected,
        status: 'draft',
        hasRemovedOption: true,
      });
    },
  );

  it('is dropped without a substitute when it is a finish', () => {
    const job = reconcileJob(
      { finishIds: ['gloss', 'spot-uv'] },
      removeFirstOption('finishes'),
    );
    expect(job).toMatchObject({
      finishIds: ['spot-uv'],
      totalCached: 215,
      hasRemovedOption: true,
    });
  });

  it('leaves the level without a surcharge when it is an ink tier', () => {
    const job = reconcileJob(
      { inkLevel: 'heavy', totalCached: 160 },
      { priceList: buildPriceList({ inkTiers: [] }) },
    );
    expect(job).toMatchObject({
      inkLevel: 'heavy',
      totalCached: 130,
      hasRemovedOption: true,
    });
  });
});

describe('a checked job', () => {
  it('keeps its status and saved total when a price changes', () => {
    expect(
      reconcileJob({}, editFirstOption('papers', { perUnit: 1 })),
    ).toMatchObject({ status: 'checked', totalCached: 130 });
  });

  it('becomes a draft when the dimensions of its size change', () => {
    expect(
      reconcileJob({}, editFirstOption('sizes', { widthMm: 150 })).status,
    ).toBe('draft');
  });

  it.each([{ bleedMm: 5 }, { safeMm: 5 }, { minDpi: 350 }])(
    'becomes a draft with the settings %j',
    changes => {
      expect(
        reconcileJob({}, { settings: { ...DEFAULT_SETTINGS, ...changes } })
          .status,
      ).toBe('draft');
    },
  );

  it('keeps its status when the units change', () => {
    expect(
      reconcileJob({}, { settings: { ...DEFAULT_SETTINGS, units: 'in' } })
        .status,
    ).toBe('checked');
  });

  it('becomes a draft when its unchecked back design starts to print', () => {
    const designs = [buildDesign(), buildDesign({ id: 'back' })];
    const job = reconcileJob(
      { backDesignId: 'back' },
      { designs, ...editFirstOption('colorModes', { sides: 2 }) },
    );
    expect(job.status).toBe('draft');
  });

  it('is detached from a design that has no record', () => {
    expect(reconcileJob({}, { designs: [] })).toMatchObject({
      designId: null,
      status: 'draft',
    });
  });
});

it('counts the jobs that a change returns to draft', () => {
  const data = { ...EMPTY_DATA, ...buildCheckedJobData() };
  expect(
    countDemotedJobs(data, { settings: { ...DEFAULT_SETTINGS, bleedMm: 5 } }),
  ).toBe(1);
});
