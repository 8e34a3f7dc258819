import { isFaultEnabled } from './faults';

function chooseFile(mimeTypes) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join();
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** launchImageLibrary over a file input. Like the real one, it leaves a temporary copy. */
export function createImagePicker(fileEntries) {
  return async function launchImageLibrary({ restrictMimeTypes }) {
    if (isFaultEnabled('denyPermission')) {
      return { errorCode: 'permission' };
    }
    const file = await chooseFile(restrictMimeTypes);
    if (!file) {
      return { didCancel: true };
    }
    const path = `/tmp/rn_image_picker_lib_temp_${crypto.randomUUID()}`;
    fileEntries.set(path, await file.bytes());
    return { assets: [{ uri: `file://${path}`, fileName: file.name }] };
  };
}
