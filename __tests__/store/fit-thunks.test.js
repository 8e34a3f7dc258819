import { chooseDesign } from '../../src/store/design-import-thunks';
import { selectFits } from '../../src/store/fit-selectors';
import {
  checkJob,
  markJobReady,
  removeDesign,
  toggleSafeMargin,
} from '../../src/store/fit-thunks';
import {
  discardJobEdits,
  editJob,
  openJob,
  saveJob,
} from '../../src/store/job-editor-thunks';
import { deleteJob, duplicateJob } from '../../src/store/job-list-thunks';
import { deleteAllData, saveSettings } from '../../src/store/settings-thunks';
import { buildCheckedJobData } from '../../test/builders';
import { queuePickedImage } from '../../test/fit-builders';
import {
  createLibrariesWithData,
  flushPromises,
  launchStore,
  listStoredFiles,
  readStoredTable,
} from '../../test/stored-data';

const A5_AT_150_DPI = { widthPx: 909, heightPx: 1276 };
const FAILING_IMAGE = { widthPx: 60, heightPx: 85 };
const ORIGINAL_PATH = '/documents/designs/design/original.png';

let libraries;
let store;

beforeEach(() => {
  libraries = createLibrariesWithData(buildCheckedJobData());
  store = launchStore(libraries);
  store.dispatch(openJob('job'));
});

const getFrontFit = () => selectFits(store.getState())[0];
const getStoredJob = () => readStoredTable(libraries, 'jobs')[0];
const getStoredReports = () => readStoredTable(libraries, 'reports');

/** Dispatches `action` and waits for the clean-up that it starts. */
async function runAction(action) {
  const result = await store.dispatch(action);
  await flushPromises();
  return result;
}

function chooseImage(side, image) {
  queuePickedImage(libraries, image);
  return runAction(chooseDesign(side));
}

describe('attaching a replacement', () => {
  beforeEach(() => chooseImage('front', A5_AT_150_DPI));

  it('keeps the saved design until then', () => {
    expect(getStoredJob()).toMatchObject({
      designId: 'design',
      status: 'checked',
    });
    expect(listStoredFiles(libraries)).toContain(ORIGINAL_PATH);
  });

  it('deletes the former design with its report and files', async () => {
    await runAction(checkJob());

    expect(readStoredTable(libraries, 'designs')).toMatchObject([
      A5_AT_150_DPI,
    ]);
    expect(getStoredReports()).toMatchObject([{ effectiveDpi: 150 }]);
    expect(listStoredFiles(libraries)).toHaveLength(3);
    expect(listStoredFiles(libraries)).not.toContain(ORIGINAL_PATH);
  });

  it.each(['designs', 'reports', 'jobs'])(
    'keeps both designs when writing %s fails',
    async failingKey => {
      libraries.mmkv.shouldFailWrite = key => key === failingKey;

      expect(await runAction(checkJob())).toBeNull();

      expect(getStoredJob().designId).toBe('design');
      expect(getFrontFit().isCandidate).toBe(true);
      expect(listStoredFiles(libraries)).toHaveLength(6);
    },
  );
});

describe('re-checking', () => {
  it('stores the edits and returns the job to checked', async () => {
    await runAction(editJob({ paperId: 'kraft' }));

    await runAction(checkJob());

    expect(getStoredJob()).toMatchObject({
      paperId: 'kraft',
      status: 'checked',
    });
  });

  it('keeps the former report until the job is written', async () => {
    await runAction(editJob({ sizeId: 'a4' }));
    let reportsBeforeJobWrite;
    libraries.mmkv.shouldFailWrite = key => {
      if (key === 'jobs') {
        reportsBeforeJobWrite = getStoredReports();
      }
      return false;
    };

    await runAction(checkJob());

    expect(reportsBeforeJobWrite.map(({ inputs }) => inputs.widthMm)).toEqual([
      148, 210,
    ]);
    expect(getStoredReports()).toMatchObject([{ inputs: { widthMm: 210 } }]);
  });

  it('leaves a draft when a stored file is missing', async () => {
    libraries.fileSystem.entries.delete(ORIGINAL_PATH);

    const { missingFileSides } = await runAction(checkJob());

    expect(missingFileSides).toEqual(['front']);
    expect(getStoredJob().status).toBe('draft');
  });
});

describe('a two-sided job', () => {
  beforeEach(() => runAction(editJob({ colorModeId: 'two-sides' })));

  it('is checked without a back', async () => {
    await runAction(checkJob());

    expect(getStoredJob().status).toBe('checked');
  });

  it('stays a draft when its back fails', async () => {
    await chooseImage('back', FAILING_IMAGE);

    await runAction(checkJob());

    expect(getStoredJob().status).toBe('draft');
    expect(getStoredReports()).toMatchObject([
      { dpi: 'pass' },
      { dpi: 'fail' },
    ]);
  });

  it('keeps and ignores a failing back once it is one-sided', async () => {
    await chooseImage('back', FAILING_IMAGE);
    await runAction(checkJob());
    await runAction(editJob({ colorModeId: 'one-side' }));

    await runAction(checkJob());

    expect(getStoredJob()).toMatchObject({
      status: 'checked',
      backDesignId: expect.any(String),
    });
  });
});

describe('a confirmed safe margin', () => {
  beforeEach(() => runAction(toggleSafeMargin(getFrontFit())));

  it('is stored without changing the status', () => {
    expect(getStoredReports().at(-1).safe).toBe('pass');
    expect(getStoredJob().status).toBe('checked');
  });

  it('can be withdrawn', async () => {
    await runAction(toggleSafeMargin(getFrontFit()));

    expect(getFrontFit().result.safe).toBe('warn');
  });

  it.each([
    ['minDpi', 'pass', () => saveSettings({ minDpi: 200 })],
    ['the paper', 'pass', () => editJob({ paperId: 'kraft' })],
    ['safeMm', 'warn', () => saveSettings({ safeMm: 5 })],
    ['bleedMm', 'warn', () => saveSettings({ bleedMm: 2 })],
    ['the size', 'warn', () => editJob({ sizeId: 'a4' })],
  ])('after a change of %s re-checks as %s', async (_, safe, createAction) => {
    await runAction(createAction());

    await runAction(checkJob());

    expect(getStoredReports()).toMatchObject([{ safe }]);
  });

  it('does not carry over to a new design', async () => {
    await chooseImage('front', FAILING_IMAGE);

    expect(getFrontFit().result.safe).toBe('warn');
  });
});

describe('the confirmed safe margin of a candidate', () => {
  beforeEach(async () => {
    await chooseImage('front', FAILING_IMAGE);
    await runAction(toggleSafeMargin(getFrontFit()));
  });

  it('is stored when the candidate is attached', async () => {
    await runAction(checkJob());

    expect(getStoredReports()).toMatchObject([{ safe: 'pass' }]);
  });

  it('is cleared by another size', async () => {
    await runAction(editJob({ sizeId: 'a4' }));

    expect(getFrontFit().result.safe).toBe('warn');
  });
});

it('does not mark a draft ready', async () => {
  await runAction(editJob({ quantity: 5 }));

  expect(await runAction(markJobReady())).toBe(false);
});

describe('the files of an attached design', () => {
  it('survive a removal that is discarded', async () => {
    await runAction(removeDesign(getFrontFit()));

    await runAction(discardJobEdits());

    expect(listStoredFiles(libraries)).toHaveLength(3);
  });

  it('go when a removal is saved', async () => {
    await runAction(removeDesign(getFrontFit()));

    await runAction(saveJob());

    expect(listStoredFiles(libraries)).toEqual([]);
  });

  it('stay for a duplicate when the job is deleted', async () => {
    await runAction(duplicateJob(getStoredJob()));

    await runAction(deleteJob('job'));

    expect(listStoredFiles(libraries)).toHaveLength(3);
  });

  it('go with the last job that uses them', async () => {
    await runAction(deleteJob('job'));

    expect(listStoredFiles(libraries)).toEqual([]);
  });

  it('go with "Delete all data"', async () => {
    await runAction(deleteAllData());

    expect(listStoredFiles(libraries)).toEqual([]);
  });
});
