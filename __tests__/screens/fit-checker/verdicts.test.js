import { screen } from '@testing-library/react-native';
import { getTotalText, pressButton, pressRadio } from '../../../test/actions';
import { buildCheckedJobData, buildJobData } from '../../../test/builders';
import {
  chooseImage,
  getVerdictText,
  renderFitChecker,
  toggleSafeMarginCheckbox,
} from '../../../test/fit-checker';
import { decodeImageBytes } from '../../../test/images';
import { readStoredTable } from '../../../test/stored-data';

it('rotates the size for this job only', async () => {
  const libraries = await renderFitChecker();
  await chooseImage(libraries, { widthPx: 1276, heightPx: 909 });

  await pressButton('Rotate size');
  await pressButton('Attach to job');

  expect(readStoredTable(libraries, 'jobs')[0]).toMatchObject({
    orientation: 'landscape',
    status: 'checked',
  });
  expect(readStoredTable(libraries, 'sizes')[0].widthMm).toBe(148);
});

it('passes the safe margin once it is confirmed', async () => {
  await renderFitChecker(buildCheckedJobData());

  await toggleSafeMarginCheckbox();

  expect(getVerdictText('safe')).toBe('Pass');
});

it('switches to a size that the image fits, at the price shown', async () => {
  await renderFitChecker(buildCheckedJobData({ sizeId: 'a4' }));

  await pressButton(/Switch to A5.*−€60.00/);

  expect(getVerdictText('dpi')).toBe('Pass');
  await pressButton('Back');
  expect(getTotalText()).toBe('€130.00');
});

it('gives the largest size that a low-resolution image prints at', async () => {
  await renderFitChecker(buildCheckedJobData({ sizeId: 'a4' }));

  expect(screen.getByText('Prints sharp up to 148 × 210 mm')).toBeOnTheScreen();
});

it('gives the viewing distance of a poster', async () => {
  await renderFitChecker(buildCheckedJobData({ productType: 'poster' }));

  expect(screen.getByText('Looks sharp from 29 cm away')).toBeOnTheScreen();
});

it('points out an export with crop marks', async () => {
  const libraries = await renderFitChecker(buildJobData({ sizeId: 'a4' }));

  await chooseImage(libraries, { widthPx: 2787, heightPx: 3815 });

  expect(
    screen.getByText(/^At 300 DPI this is the trim size plus 13 mm/),
  ).toBeOnTheScreen();
});

it('offers no sides for a one-sided job', async () => {
  await renderFitChecker();

  expect(screen.queryByRole('radio', { name: 'Back' })).toBeNull();
});

it('keeps separate verdicts for the front and the back', async () => {
  const libraries = await renderFitChecker(
    buildCheckedJobData({ colorModeId: 'two-sides' }),
  );

  await pressRadio('Back');
  await chooseImage(libraries, { widthPx: 60, heightPx: 85 });

  expect(getVerdictText('dpi')).toBe('Fail');
  await pressRadio('Front');
  expect(getVerdictText('dpi')).toBe('Pass');
});

describe('"Save report image"', () => {
  it('shares a PNG named after the job', async () => {
    const libraries = await renderFitChecker(buildCheckedJobData());

    await pressButton('Save report image');

    const path = libraries.share.open.mock.lastCall[0].url.replace(
      'file://',
      '',
    );
    expect(path).toMatch(/harbour-nights-fit-check\.png$/i);
    expect(
      decodeImageBytes(libraries.fileSystem.entries.get(path)).width(),
    ).toBe(1440);
  });

  it('shows no error when the share sheet is dismissed', async () => {
    const libraries = await renderFitChecker(buildCheckedJobData());
    libraries.share.open.mockResolvedValue({
      success: false,
      dismissedAction: true,
    });

    await pressButton('Save report image');

    expect(libraries.share.open).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });

  it('shares nothing when the preview is damaged', async () => {
    const libraries = await renderFitChecker(buildCheckedJobData());
    libraries.fileSystem.entries.set(
      '/documents/designs/design/preview.png',
      new Uint8Array(8),
    );

    await pressButton('Save report image');

    expect(libraries.share.open).not.toHaveBeenCalled();
    expect(screen.getByTestId('snackbar')).toHaveTextContent(/^Could not/);
  });
});
