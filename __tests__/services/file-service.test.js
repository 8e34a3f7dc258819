import { createServices } from '../../src/services/create-services';
import { createFakeLibraries } from '../../test/fakes/libraries';

let files;

beforeEach(() => {
  ({ files } = createServices(createFakeLibraries()));
});

it('resolves a stored URI against the documents directory', () => {
  expect(files.getDocumentUrl('designs/a/preview.png')).toBe(
    'file:///documents/designs/a/preview.png',
  );
});

it('drops the trailing slash of the temporary directory', () => {
  expect(files.temporaryDirectory).toBe('/tmp');
});

it.each([
  [0, 'abcd'],
  [4, 'e\xFF'],
  [9, ''],
])('reads up to 4 of 6 bytes from offset %i', async (offset, expectedText) => {
  await files.writeBase64('/tmp/file', btoa('abcde\xFF'));

  expect(await files.readBytes('/tmp/file', offset, 4)).toBe(expectedText);
});

it('lists no names for a missing directory', async () => {
  expect(await files.listNames('/documents/designs')).toEqual([]);
});

it('removes a directory with its files', async () => {
  await files.createDirectory('/documents/designs/a');
  await files.writeBase64('/documents/designs/a/original.png', '');

  await files.removePath('/documents/designs');

  expect(await files.hasPath('/documents/designs/a/original.png')).toBe(false);
});

it('does not reject when the path to remove is missing', async () => {
  await expect(files.removePath('/tmp/missing')).resolves.toBeUndefined();
});
