import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { fonts } from '../../src/theme';
import { createImageBytes, decodeImageBytes } from '../images';
import { createFakeFileSystem } from './file-system';
import { createFakeMmkv } from './mmkv';

const PICKER_COPY_PATH = '/tmp/0F8FAD5B-D9CB-469F-A165-70867728950E.jpg';

const FONT_URLS = {
  [fonts.regular]: 'fonts/Arimo-Regular.ttf',
  [fonts.bold]: 'fonts/Arimo-Bold.ttf',
};

function readBundledFile(url) {
  return Object.values(FONT_URLS).includes(url)
    ? readFileSync(`${__dirname}/../../${url}`)
    : undefined;
}

/** Creates fakes of everything that index.js hands to createServices, plus `mmkv`. */
export function createFakeLibraries() {
  const mmkv = createFakeMmkv();
  const fileSystem = createFakeFileSystem();
  const getBytes = url =>
    fileSystem.entries.get(/^file:\/\/(.*)/.exec(url)?.[1]);

  async function getImageSize(url) {
    const image = decodeImageBytes(getBytes(url));
    return { width: image.width(), height: image.height() };
  }

  async function createResizedImage(url, widthPx, heightPx, format) {
    const image = decodeImageBytes(getBytes(url));
    function draw(canvas) {
      canvas.scale(widthPx / image.width(), heightPx / image.height());
      canvas.drawImage(image, 0, 0);
    }
    const path = `/caches/${randomUUID()}.${format}`;
    fileSystem.entries.set(
      path,
      createImageBytes({
        widthPx,
        heightPx,
        color: 'transparent',
        format,
        draw,
      }),
    );
    image.dispose();
    return { path, uri: `file://${path}` };
  }

  // As on Android, the promise never settles for a missing file.
  function fromURI(url) {
    const bytes = readBundledFile(url) ?? getBytes(url);
    return new Promise(resolve => {
      if (bytes) {
        resolve(Skia.Data.fromBytes(bytes));
      }
    });
  }

  return {
    mmkv,
    createMMKV: jest.fn(() => mmkv),
    fileSystem,
    fontUrls: FONT_URLS,
    getFileUrl: path => `file://${path}`,
    getImageSize: jest.fn(getImageSize),
    imageResizer: { createResizedImage: jest.fn(createResizedImage) },
    launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
    linking: { openSettings: jest.fn(async () => {}) },
    share: { open: jest.fn(async () => ({ success: true })) },
    skiaData: { fromURI },
  };
}

/** Makes the next pick return `bytes`, in a temporary copy that iOS labels as JPEG. */
export function queuePickedFile(libraries, { bytes, fileName = 'design.png' }) {
  libraries.launchImageLibrary.mockImplementationOnce(async () => {
    libraries.fileSystem.entries.set(PICKER_COPY_PATH, bytes);
    return {
      assets: [
        {
          uri: `file://${PICKER_COPY_PATH}`,
          fileName,
          type: 'image/jpg',
          width: 0,
          height: 0,
        },
      ],
    };
  });
}
