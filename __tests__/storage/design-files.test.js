import { createServices } from '../../src/services/create-services';
import { importDesignFile } from '../../src/storage/design-files';
import { createFakeLibraries } from '../../test/fakes/libraries';
import { createImageBytes, decodeImageBytes } from '../../test/images';

const SMALL_SIZE = { widthPx: 8, heightPx: 8 };

let libraries;

beforeEach(() => {
  libraries = createFakeLibraries();
});

function importBytes(bytes = createImageBytes(SMALL_SIZE)) {
  libraries.fileSystem.entries.set('/tmp/picked.jpg', bytes);
  return importDesignFile(createServices(libraries), {
    designId: 'new',
    sourcePath: '/tmp/picked.jpg',
  });
}

function importText(text) {
  return importBytes(
    Uint8Array.from(text, character => character.charCodeAt(0)),
  );
}

function getStoredBytes(uri) {
  return libraries.fileSystem.entries.get(`/documents/${uri}`);
}

function getStoredSize(uri) {
  const image = decodeImageBytes(getStoredBytes(uri));
  return [image.width(), image.height()];
}

it('stores the original bytes unchanged', async () => {
  const bytes = createImageBytes(SMALL_SIZE);

  const { fields } = await importBytes(bytes);

  expect(getStoredBytes(fields.uri)).toEqual(bytes);
});

it.each([
  ['PNG', 'designs/new/original.png'],
  ['JPEG', 'designs/new/original.jpg'],
])('takes the %s format from the signature', async (format, expectedUri) => {
  const { fields } = await importBytes(
    createImageBytes({ ...SMALL_SIZE, format }),
  );

  expect(fields.uri).toBe(expectedUri);
});

it.each([
  [1, 1, [1, 1], [1, 1]],
  [600, 850, [600, 850], [226, 320]],
  [20000, 10, [2048, 1], [320, 1]],
])(
  'makes the preview and thumbnail of %i × %i px',
  async (widthPx, heightPx, previewSize, thumbnailSize) => {
    const { fields } = await importBytes(
      createImageBytes({ widthPx, heightPx }),
    );

    expect(fields).toMatchObject({ widthPx, heightPx });
    expect(getStoredSize(fields.previewUri)).toEqual(previewSize);
    expect(getStoredSize(fields.thumbnailUri)).toEqual(thumbnailSize);
  },
);

it.each([
  ['an empty file', ''],
  ['renamed text', 'Dear printer, please find attached'],
  ['a truncated PNG header', '\x89PNG\r\n\x1A\n\0\0\0\rIH'],
  ['a truncated JPEG header', '\xFF\xD8\xFF\xE0'],
])('refuses %s as unreadable', async (_, text) => {
  expect((await importText(text)).error.code).toBe('unreadable');
});

describe.each(['PNG', 'JPEG'])('a %s', format => {
  const createBytes = () =>
    createImageBytes({ widthPx: 400, heightPx: 400, format });

  it('is refused when its end is missing', async () => {
    const { error } = await importBytes(createBytes().slice(0, -100));

    expect(error.code).toBe('truncated');
  });

  it.each([1, 256 * 1024 - 1, 1e6])(
    'is accepted with %i bytes after its end',
    async byteCount => {
      const { fields } = await importBytes(
        Uint8Array.from([...createBytes(), ...new Uint8Array(byteCount)]),
      );

      expect(fields.widthPx).toBe(400);
    },
  );
});

it('does not take the end of an embedded thumbnail for the end of a JPEG', async () => {
  const bytes = createImageBytes({
    widthPx: 400,
    heightPx: 400,
    format: 'JPEG',
  });
  const thumbnailSegment = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];

  const { error } = await importBytes(
    Uint8Array.from([
      ...bytes.slice(0, 2),
      ...thumbnailSegment,
      ...bytes.slice(2, -100),
    ]),
  );

  expect(error.code).toBe('truncated');
});

it.each([
  ['heic', '\0\0\0\x18ftypheic'],
  ['avif', '\0\0\0\x1Cftypavif'],
  ['webp', 'RIFF\n\0\0\0WEBP'],
  ['gif', 'GIF89a'],
  ['pdf', '%PDF-1.7'],
  ['tiff', 'MM\0*'],
])('names the unsupported format %s', async (format, text) => {
  expect((await importText(text)).error).toEqual({
    code: 'unsupported-format',
    format,
  });
});

it('accepts exactly 60,000,000 pixels', async () => {
  libraries.getImageSize.mockResolvedValue({ width: 20000, height: 3000 });

  expect((await importBytes()).fields).toMatchObject({
    widthPx: 20000,
    heightPx: 3000,
  });
});

it('refuses 60,000,001 pixels without decoding them', async () => {
  libraries.getImageSize.mockResolvedValue({ width: 60000001, height: 1 });

  expect((await importBytes()).error.code).toBe('too-many-pixels');
  expect(libraries.imageResizer.createResizedImage).not.toHaveBeenCalled();
});

it('refuses a file over 250 MB', async () => {
  libraries.fileSystem.stat = async () => ({ size: 250000001 });

  expect((await importBytes()).error.code).toBe('too-many-bytes');
});

it('refuses a size of 0 px as unreadable', async () => {
  libraries.getImageSize.mockResolvedValue({ width: 0, height: 0 });

  expect((await importBytes()).error.code).toBe('unreadable');
});

it('refuses a valid header over pixels that cannot be decoded', async () => {
  libraries.imageResizer.createResizedImage.mockRejectedValue(
    new Error('Error decoding image file'),
  );

  expect((await importBytes()).error.code).toBe('unreadable');
});

it('reports a failed copy as a write failure', async () => {
  libraries.fileSystem.copyFile = () => Promise.reject(new Error('ENOSPC'));

  expect((await importBytes()).error.code).toBe('write-failed');
});
