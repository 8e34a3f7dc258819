// With these options the picker returns the file's bytes without re-encoding.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  quality: 1,
  assetRepresentationMode: 'current',
  includeExtra: false,
  restrictMimeTypes: ['image/png', 'image/jpeg'],
};

// The picker names its copies with this prefix on Android and a UUID on iOS.
const GENERATED_FILE_NAME =
  /^(rn_image_picker_lib_temp_|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.)/i;

// Android's photo picker reports a media id, such as 1000000034.png, as the name.
const MEDIA_ID_FILE_NAME = /^\d+\.\w+$/;

function isUserFileName(fileName) {
  return (
    !GENERATED_FILE_NAME.test(fileName) && !MEDIA_ID_FILE_NAME.test(fileName)
  );
}

export function createPickerService({ launchImageLibrary, linking }, files) {
  return {
    /**
     * Opens the photo library. Resolves to `{ status: 'picked', path, fileName }`
     * or to a `status` of 'cancelled', 'denied' or 'failed'. `fileName` is empty
     * when the platform reports only a generated name.
     */
    async pickImage() {
      const { didCancel, errorCode, assets } = await launchImageLibrary(
        PICKER_OPTIONS,
      ).catch(() => ({ errorCode: 'others' }));
      if (didCancel) {
        return { status: 'cancelled' };
      }
      if (errorCode === 'permission') {
        return { status: 'denied' };
      }
      const { uri, fileName } = assets?.[0] ?? {};
      if (errorCode || !uri) {
        return { status: 'failed' };
      }
      return {
        status: 'picked',
        path: files.getPathFromUrl(uri),
        fileName: fileName && isUserFileName(fileName) ? fileName : '',
      };
    },

    /** Removes the picker's copies. On Android the temporary directory is the cache. */
    removeTemporaryCopies: () =>
      files.removeMatchingEntries(
        files.temporaryDirectory,
        GENERATED_FILE_NAME,
      ),

    /** Opens the app's page in the system settings. Can reject. */
    openSettings: () => linking.openSettings(),
  };
}
