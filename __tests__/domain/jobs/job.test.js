import {
  applyJobEdit,
  createJob,
  toggleFinish,
} from '../../../src/domain/jobs/job';
import { getTrimSize } from '../../../src/domain/jobs/job-options';
import { buildJob, buildPriceList } from '../../../test/builders';

const priceList = buildPriceList();

describe('createJob', () => {
  it('creates 100 flat flyers from the first options', () => {
    expect(createJob({ id: 'job', now: '', priceList })).toMatchObject({
      productType: 'flyer',
      foldStyle: 'flat',
      quantity: 100,
      inkLevel: 'light',
      finishIds: [],
      pageCount: 8,
      sizeId: 'a5',
      paperId: 'silk',
      colorModeId: 'one-side',
      status: 'draft',
    });
  });

  it('chooses the cheapest turnaround tier at any index', () => {
    const turnaroundTiers = [...priceList.turnaroundTiers].reverse();
    const job = createJob({
      id: 'job',
      now: '',
      priceList: { ...priceList, turnaroundTiers },
    });
    expect(job.turnaroundId).toBe('standard');
  });
});

describe('applyJobEdit', () => {
  it('returns a ready job to draft when its name changes', () => {
    expect(
      applyJobEdit(buildJob({ status: 'ready' }), { name: 'Other' }).status,
    ).toBe('draft');
  });

  it('keeps the status when the current value is chosen', () => {
    expect(
      applyJobEdit(buildJob({ status: 'ready' }), {
        paperId: 'silk',
        finishIds: [],
      }).status,
    ).toBe('ready');
  });
});

describe('toggleFinish', () => {
  const [gloss] = priceList.finishes;

  it('turns matte laminate off when gloss is turned on', () => {
    expect(toggleFinish(['matte', 'spot-uv'], gloss, priceList)).toEqual([
      'spot-uv',
      'gloss',
    ]);
  });

  it('turns a chosen finish off', () => {
    expect(toggleFinish(['gloss', 'spot-uv'], gloss, priceList)).toEqual([
      'spot-uv',
    ]);
  });
});

it.each([
  [null, 148],
  ['portrait', 148],
  ['landscape', 210],
])('gives A5 in orientation %s a width of %d mm', (orientation, widthMm) => {
  expect(getTrimSize(priceList.sizes[0], orientation).widthMm).toBe(widthMm);
});
