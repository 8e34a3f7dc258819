import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildCheckedJobData } from '../../../test/builders';
import { queuePickedFile } from '../../../test/fakes/libraries';
import {
  chooseImage,
  getVerdictText,
  renderFitChecker,
} from '../../../test/fit-checker';
import { renderCalculator } from '../../../test/render-app';
import { listStoredFiles } from '../../../test/stored-data';

const SMALL_IMAGE = { widthPx: 60, heightPx: 85 };

it('shows the guides and the size to export before a design is chosen', async () => {
  await renderFitChecker();

  expect(screen.getByText('Export at 1819 × 2551 px')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^A blank sheet under the bleed/),
  ).toBeOnTheScreen();
});

it('shows progress while an import runs', async () => {
  const libraries = await renderFitChecker();
  libraries.launchImageLibrary.mockReturnValue(new Promise(() => {}));

  await pressButton('Choose design');

  expect(screen.getByText('Reading your design…')).toBeOnTheScreen();
});

it('shows neither progress nor an error after a cancel', async () => {
  await renderFitChecker();

  await pressButton('Choose design');

  expect(screen.queryByText('Reading your design…')).toBeNull();
  expect(screen.queryByTestId('import-error')).toBeNull();
});

it('draws the preview and never the original', async () => {
  await renderFitChecker(buildCheckedJobData());

  expect(screen.getByTestId('proof-image').props.source.uri).toBe(
    'file:///documents/designs/design/preview.png',
  );
});

it('names the side in place of a generated file name', async () => {
  const libraries = await renderFitChecker();
  const fileName = '0F8FAD5B-D9CB-469F-A165-70867728950E.png';

  await chooseImage(libraries, { ...SMALL_IMAGE, fileName });

  expect(screen.getByText('Front design')).toBeOnTheScreen();
});

it('refuses an image over 60 megapixels and says what to export', async () => {
  const libraries = await renderFitChecker();

  await chooseImage(libraries, { widthPx: 6000, heightPx: 10001 });

  expect(screen.getByText('Image too large')).toBeOnTheScreen();
  expect(
    screen.getByText(
      '6000 × 10001 px is over the limit of 60 megapixels. Export at 1819 × 2551 px (154 × 216 mm).',
    ),
  ).toBeOnTheScreen();
});

it('asks for PNG or JPEG in place of a PDF, and keeps the attached design', async () => {
  const libraries = await renderFitChecker(buildCheckedJobData());
  queuePickedFile(libraries, { bytes: Buffer.from('%PDF-1.7') });

  await pressButton('Replace design');

  expect(screen.getByText('Could not read image')).toBeOnTheScreen();
  expect(
    screen.getByText(/PDF files. Export .* PNG or JPEG/),
  ).toBeOnTheScreen();
  expect(getVerdictText('dpi')).toBe('Pass');
});

it('leaves no file when the user goes back and discards the design', async () => {
  const libraries = await renderFitChecker();
  await chooseImage(libraries, SMALL_IMAGE);

  await pressButton('Back');
  await pressButton('Discard');

  expect(listStoredFiles(libraries)).toEqual([]);
});

it('asks for a design again when its stored file is missing', async () => {
  const libraries = await renderCalculator(buildCheckedJobData());
  await libraries.fileSystem.unlink('/documents/designs/design');

  await pressButton(/^Fit check/);

  expect(screen.getByText('Design file missing')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose design' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Save report image' }),
  ).toBeNull();
});

describe('after a denied permission', () => {
  let libraries;

  beforeEach(async () => {
    libraries = await renderFitChecker();
    libraries.launchImageLibrary.mockResolvedValueOnce({
      errorCode: 'permission',
    });
    await pressButton('Choose design');
  });

  it('says when the settings cannot be opened', async () => {
    libraries.linking.openSettings.mockRejectedValue(new Error('No activity'));

    await pressButton('Open settings');

    expect(screen.getByText(/^Could not open settings/)).toBeOnTheScreen();
  });

  it('checks a design once access is granted', async () => {
    await chooseImage(libraries, SMALL_IMAGE);

    expect(screen.getByText('60 × 85 px')).toBeOnTheScreen();
  });
});
