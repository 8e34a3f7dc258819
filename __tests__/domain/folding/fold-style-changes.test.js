import { getFoldStyleChanges } from '../../../src/domain/folding/fold-style-changes';
import { buildJob } from '../../../test/builders';

function getChanges(jobOverrides, foldStyle, options) {
  return getFoldStyleChanges({
    job: buildJob(jobOverrides),
    foldStyle,
    hasDesign: false,
    ...options,
  });
}

describe('getFoldStyleChanges', () => {
  it('turns a job without a design to landscape for a fold', () => {
    expect(getChanges({}, 'z-fold').orientation).toBe('landscape');
  });

  it('keeps the orientation of a job with a design', () => {
    expect(
      getChanges({}, 'z-fold', { hasDesign: true }).orientation,
    ).toBeNull();
  });

  it("returns to the size's own orientation on leaving the folds", () => {
    const job = { foldStyle: 'z-fold', orientation: 'landscape' };
    expect(getChanges(job, 'saddle-stitch').orientation).toBeNull();
  });

  it('keeps the orientation from one binding to the other', () => {
    const job = { foldStyle: 'saddle-stitch', orientation: 'landscape' };
    expect(getChanges(job, 'perfect-bound').orientation).toBe('landscape');
  });

  it('corrects an invalid page count on leaving the bindings', () => {
    const job = { foldStyle: 'saddle-stitch', pageCount: 10 };
    expect(getChanges(job, 'flat').pageCount).toBe(12);
  });

  it('changes nothing for the current style', () => {
    expect(getChanges({ foldStyle: 'z-fold' }, 'z-fold')).toEqual({});
  });
});
