import { createServices } from '../../src/services/create-services';
import { createFakeLibraries } from '../../test/fakes/libraries';

const IOS_COPY_NAME = '0F8FAD5B-D9CB-469F-A165-70867728950E.jpg';
const ANDROID_COPY_NAME = 'rn_image_picker_lib_temp_7c9e6679.png';

let libraries;
let picker;

beforeEach(() => {
  libraries = createFakeLibraries();
  ({ picker } = createServices(libraries));
});

function pickWithResponse(response) {
  libraries.launchImageLibrary.mockResolvedValue(response);
  return picker.pickImage();
}

it('asks for one PNG or JPEG without re-encoding', async () => {
  await picker.pickImage();

  expect(libraries.launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    quality: 1,
    assetRepresentationMode: 'current',
    includeExtra: false,
    restrictMimeTypes: ['image/png', 'image/jpeg'],
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
  [{ assets: [null] }, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  expect(await pickWithResponse(response)).toEqual({ status });
});

it('maps a rejection to failed', async () => {
  libraries.launchImageLibrary.mockRejectedValue(new Error('No activity'));

  expect(await picker.pickImage()).toEqual({ status: 'failed' });
});

it('converts the picked URL to a path', async () => {
  const assets = [
    { uri: 'file:///tmp/My%20flyer.png', fileName: 'My flyer.png' },
  ];

  expect(await pickWithResponse({ assets })).toEqual({
    status: 'picked',
    path: '/tmp/My flyer.png',
    fileName: 'My flyer.png',
  });
});

it.each([IOS_COPY_NAME, ANDROID_COPY_NAME, '1000000034.png', undefined])(
  'reports no file name for %s',
  async fileName => {
    const assets = [{ uri: 'file:///tmp/copy.png', fileName }];

    expect((await pickWithResponse({ assets })).fileName).toBe('');
  },
);

it('removes its temporary copies and no other file', async () => {
  const { entries } = libraries.fileSystem;
  for (const name of [IOS_COPY_NAME, ANDROID_COPY_NAME, 'other.png']) {
    entries.set(`/tmp/${name}`, new Uint8Array(1));
  }

  await picker.removeTemporaryCopies();

  expect(Array.from(entries.keys())).toEqual(['/tmp/other.png']);
});
