import fallbackFontUrl from '@fontsource/unifont/files/unifont-latin-400-normal.woff2?url';
import { Skia } from '@shopify/react-native-skia';
import boldFontUrl from '../../fonts/Arimo-Bold.ttf?url';
import regularFontUrl from '../../fonts/Arimo-Regular.ttf?url';
import { fonts } from '../../src/theme';
import { createFakeFileSystem } from '../../test/fakes/file-system';
import { setFaultEnabled } from './faults';
import { loadFileEntries } from './file-entries';
import { createImageResizer, getImageSize } from './images';
import { createMMKV } from './mmkv';
import { createImagePicker } from './picker';

/** Creates a browser stand-in for each library that index.js hands in. */
export async function createBrowserLibraries() {
  const fileEntries = await loadFileEntries();

  async function downloadFile({ url }) {
    const path = decodeURI(url).replace('file://', '');
    const link = document.createElement('a');
    link.href = fileEntries.getUrl(path);
    link.download = path.split('/').at(-1);
    link.click();
  }

  return {
    createMMKV,
    fileSystem: createFakeFileSystem(fileEntries),
    fontUrls: {
      [fonts.regular]: regularFontUrl,
      [fonts.bold]: boldFontUrl,
      // Stands for a phone's system fonts, which CanvasKit does not have.
      Unifont: fallbackFontUrl,
    },
    getFileUrl: path => fileEntries.getUrl(path),
    getImageSize,
    imageResizer: createImageResizer(fileEntries),
    launchImageLibrary: createImagePicker(fileEntries),
    // Stands for the user granting access in the system settings.
    linking: {
      openSettings: async () => setFaultEnabled('denyPermission', false),
    },
    share: { open: downloadFile },
    skiaData: Skia.Data,
  };
}
