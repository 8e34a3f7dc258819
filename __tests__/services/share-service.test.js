import { createServices } from '../../src/services/create-services';
import { createFakeLibraries } from '../../test/fakes/libraries';
import { listStoredFiles } from '../../test/stored-data';

const PNG = { fileName: 'Quote.png', base64: btoa('\x01\x02\x03') };
const OUTPUT_PATH = '/caches/exports/Quote.png';

let libraries;
let share;

const readOutputBytes = () =>
  Array.from(libraries.fileSystem.entries.get(OUTPUT_PATH));

beforeEach(() => {
  libraries = createFakeLibraries();
  share = createServices(libraries).share;
});

test('the share sheet gets a PNG file URL and does not fail on cancel', async () => {
  await share.sharePng(PNG);

  expect(libraries.share.open).toHaveBeenCalledWith({
    url: 'file:///caches/exports/Quote.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('the URL percent-encodes the file name', async () => {
  await share.sharePng({ ...PNG, fileName: 'café.png' });

  expect(libraries.share.open.mock.lastCall[0].url).toBe(
    'file:///caches/exports/caf%C3%A9.png',
  );
});

test('the decoded bytes are written to the cache directory', async () => {
  await share.sharePng(PNG);

  expect(readOutputBytes()).toEqual([1, 2, 3]);
});

test('sharing under the same name replaces the file', async () => {
  await share.sharePng(PNG);
  await share.sharePng({ ...PNG, base64: btoa('\x04') });

  expect(readOutputBytes()).toEqual([4]);
});

test('a dismissed share sheet resolves', async () => {
  libraries.share.open.mockResolvedValue({
    success: false,
    dismissedAction: true,
  });

  await expect(share.sharePng(PNG)).resolves.toBeUndefined();
});

test('an error of the share sheet rejects', async () => {
  libraries.share.open.mockRejectedValue(new Error('activityError'));

  await expect(share.sharePng(PNG)).rejects.toThrow('activityError');
});

test('a failed write rejects without opening the share sheet', async () => {
  jest
    .spyOn(libraries.fileSystem, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(share.sharePng(PNG)).rejects.toThrow('ENOSPC');
  expect(libraries.share.open).not.toHaveBeenCalled();
});

test('removeExports deletes every shared file', async () => {
  await share.sharePng(PNG);

  await share.removeExports();

  expect(listStoredFiles(libraries)).toEqual([]);
});
