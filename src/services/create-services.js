import { createFileService } from './file-service';
import { createFontService } from './font-service';
import { createImageService } from './image-service';
import { createKeyValueStore } from './key-value-store';
import { createPickerService } from './picker-service';
import { createShareService } from './share-service';

/** Wraps the libraries that an entry point hands in with the app's adapters. */
export function createServices(libraries) {
  const files = createFileService(libraries);
  return {
    files,
    fonts: createFontService(libraries),
    images: createImageService(libraries, files),
    keyValueStore: createKeyValueStore(libraries),
    picker: createPickerService(libraries, files),
    share: createShareService(libraries, files),
  };
}
