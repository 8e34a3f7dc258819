import { randomUUID } from 'node:crypto';
import { chooseDesign } from '../../src/store/design-import-thunks';
import { queuePickedImage } from '../fit-builders';

export const A5_IMAGE = { widthPx: 1819, heightPx: 2551 };

/** Makes the resizer write one byte, for tests that import hundreds of designs. */
export function skipResizing(libraries) {
  libraries.imageResizer.createResizedImage = async () => {
    const path = `/caches/${randomUUID().toUpperCase()}.png`;
    libraries.fileSystem.entries.set(path, new Uint8Array(1));
    return { path };
  };
  return libraries;
}

export function importImage({ libraries, runAction }, side, image = A5_IMAGE) {
  queuePickedImage(libraries, image);
  return runAction(chooseDesign(side));
}
