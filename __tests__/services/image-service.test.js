import { createServices } from '../../src/services/create-services';
import { createFakeLibraries } from '../../test/fakes/libraries';
import { createImageBytes } from '../../test/images';
import { listStoredFiles } from '../../test/stored-data';

const SOURCE_PATH = '/documents/source.png';

let libraries;
let images;

beforeEach(() => {
  libraries = createFakeLibraries();
  ({ images } = createServices(libraries));
  libraries.fileSystem.entries.set(
    SOURCE_PATH,
    createImageBytes({ widthPx: 40, heightPx: 20 }),
  );
});

function writeResizedCopy(targetPath) {
  return images.writeResizedCopy({
    sourcePath: SOURCE_PATH,
    targetPath,
    size: { widthPx: 10, heightPx: 5 },
    format: 'png',
  });
}

it('reads the pixel size of a file', async () => {
  expect(await images.getPixelSize(SOURCE_PATH)).toEqual({
    widthPx: 40,
    heightPx: 20,
  });
});

it('asks the resizer for the exact size, without an output path or metadata', async () => {
  await writeResizedCopy('/documents/copy.png');

  expect(libraries.imageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///documents/source.png',
    10,
    5,
    'PNG',
    92,
    0,
    null,
    false,
    { mode: 'stretch' },
  );
});

it("moves the resizer's output to the target path", async () => {
  await writeResizedCopy('/documents/copy.png');

  expect(listStoredFiles(libraries)).toEqual([
    SOURCE_PATH,
    '/documents/copy.png',
  ]);
});

it("removes the resizer's output when the move fails", async () => {
  await expect(writeResizedCopy('/missing/copy.png')).rejects.toThrow('ENOENT');

  expect(listStoredFiles(libraries)).toEqual([SOURCE_PATH]);
});

it('rejects for a missing file, which Skia would wait on for ever', async () => {
  await expect(images.loadEncodedData('missing.png')).rejects.toThrow(
    'No file at relativePath "missing.png"',
  );
});

it("removes the resizer's leftover output and no other cache file", async () => {
  for (const name of [
    '0F8FAD5B-D9CB-469F-A165-70867728950E.png',
    'other.png',
  ]) {
    libraries.fileSystem.entries.set(`/caches/${name}`, new Uint8Array(1));
  }

  await images.removeTemporaryCopies();

  expect(listStoredFiles(libraries)).toEqual([
    SOURCE_PATH,
    '/caches/other.png',
  ]);
});
