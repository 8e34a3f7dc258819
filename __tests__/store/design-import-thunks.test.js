import { cleanUpDesigns } from '../../src/store/clean-up-designs';
import {
  chooseDesign,
  discardCandidates,
} from '../../src/store/design-import-thunks';
import { selectFits } from '../../src/store/fit-selectors';
import { openJob } from '../../src/store/job-editor-thunks';
import { buildJobData } from '../../test/builders';
import { queuePickedFile } from '../../test/fakes/libraries';
import { queuePickedImage } from '../../test/fit-builders';
import { createImageBytes } from '../../test/images';
import {
  createLibrariesWithData,
  flushPromises,
  launchStore,
  listStoredFiles,
  readStoredTable,
} from '../../test/stored-data';

const SMALL_IMAGE = { widthPx: 60, heightPx: 85 };
const DESIGN_FILE_NAMES = ['original.png', 'preview.png', 'thumbnail.png'];

let libraries;
let store;

beforeEach(() => {
  libraries = createLibrariesWithData(buildJobData());
  store = launchStore(libraries);
  store.dispatch(openJob('job'));
});

const getFrontDesign = () => selectFits(store.getState())[0].design;
const listFileNames = () =>
  listStoredFiles(libraries).map(path => path.split('/').at(-1));

function importImage(image = SMALL_IMAGE) {
  queuePickedImage(libraries, image);
  return store.dispatch(chooseDesign('front'));
}

/** Starts an import that waits in `mockFunction`, and returns a function that completes it. */
async function startPausedImport(mockFunction) {
  const implementation = mockFunction.getMockImplementation();
  let resumeCall;
  mockFunction.mockImplementationOnce(async (...args) => {
    await new Promise(resolve => (resumeCall = resolve));
    return implementation(...args);
  });
  queuePickedFile(libraries, { bytes: createImageBytes(SMALL_IMAGE) });
  const completion = store.dispatch(chooseDesign('front'));
  await flushPromises();
  return () => {
    resumeCall();
    return completion;
  };
}

it('keeps three files and no record for a candidate', async () => {
  await importImage();

  expect(listFileNames()).toEqual(DESIGN_FILE_NAMES);
  expect(readStoredTable(libraries, 'designs')).toEqual([]);
});

it('deletes the files of a candidate that another replaces', async () => {
  await importImage();

  await importImage();

  expect(listFileNames()).toEqual(DESIGN_FILE_NAMES);
});

it('deletes the files of a discarded candidate', async () => {
  await importImage();

  await store.dispatch(discardCandidates());

  expect(listFileNames()).toEqual([]);
});

it('keeps the candidate when the next pick is cancelled', async () => {
  await importImage();

  await store.dispatch(chooseDesign('front'));

  expect(getFrontDesign()).toMatchObject(SMALL_IMAGE);
});

it('leaves no file after a refused import', async () => {
  await importImage({ widthPx: 9000, heightPx: 9000 });

  expect(listFileNames()).toEqual([]);
});

it('leaves no file after a failed resize', async () => {
  libraries.imageResizer.createResizedImage.mockRejectedValue(
    new Error('Out of memory'),
  );

  await importImage();

  expect(listFileNames()).toEqual([]);
});

describe('during an import', () => {
  let completeImport;

  beforeEach(async () => {
    completeImport = await startPausedImport(
      libraries.imageResizer.createResizedImage,
    );
  });

  it('a clean-up keeps its files', async () => {
    await store.dispatch(cleanUpDesigns());
    await completeImport();

    expect(listFileNames()).toEqual(DESIGN_FILE_NAMES);
  });

  it('a second request opens no picker', async () => {
    await store.dispatch(chooseDesign('front'));

    expect(libraries.launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  it('leaving keeps no candidate and no file', async () => {
    await store.dispatch(discardCandidates());
    await completeImport();

    expect(getFrontDesign()).toBeNull();
    expect(listFileNames()).toEqual([]);
  });

  it('leaving does not disturb a newer import', async () => {
    await store.dispatch(discardCandidates());
    const completeNewerImport = await startPausedImport(libraries.getImageSize);

    await completeImport();
    await completeNewerImport();

    expect(getFrontDesign()).toMatchObject(SMALL_IMAGE);
    expect(listFileNames()).toEqual(DESIGN_FILE_NAMES);
  });
});

it('deletes the files that an import writes after the user has left', async () => {
  const completeImport = await startPausedImport(libraries.getImageSize);

  await store.dispatch(discardCandidates());
  await completeImport();

  expect(listFileNames()).toEqual([]);
});
