import { screen } from '@testing-library/react-native';
import { dragSlider, getTotalText, pressButton } from '../../test/actions';
import { buildCheckedJobData } from '../../test/builders';
import { queuePickedFile } from '../../test/fakes/libraries';
import { getVerdictText, renderFitChecker } from '../../test/fit-checker';
import { createImageBytes } from '../../test/images';
import { renderCalculator } from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

async function attachImage(libraries, pixelSize) {
  queuePickedFile(libraries, { bytes: createImageBytes(pixelSize) });
  await pressButton('Choose design');
  await pressButton('Attach to job');
}

it('check 6: 1819 × 2551 px on A5 passes bleed and DPI, and the safe margin warns', async () => {
  const libraries = await renderFitChecker();

  await attachImage(libraries, { widthPx: 1819, heightPx: 2551 });

  expect(getVerdictText('bleed')).toBe('Pass');
  expect(screen.getByText('300 DPI, minimum 300')).toBeOnTheScreen();
  expect(getVerdictText('dpi')).toBe('Pass');
  expect(getVerdictText('safe')).toBe('Warn');
  expect(readStoredTable(libraries, 'jobs')[0].status).toBe('checked');
});

it('check 7: 600 × 850 px on A5 fails DPI and the job stays a draft', async () => {
  const libraries = await renderFitChecker();

  await attachImage(libraries, { widthPx: 600, heightPx: 850 });

  expect(getVerdictText('dpi')).toBe('Fail');
  expect(readStoredTable(libraries, 'jobs')[0]).toMatchObject({
    designId: expect.any(String),
    status: 'draft',
  });
});

it('check 8: a denied permission is explained, with a button that opens the settings', async () => {
  const libraries = await renderFitChecker();
  libraries.launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await pressButton('Choose design');
  await pressButton('Open settings');

  expect(screen.getByText('Allow photo access')).toBeOnTheScreen();
  expect(libraries.linking.openSettings).toHaveBeenCalledTimes(1);
});

it('check 10: changing the paper of a checked job makes it a draft at the new price', async () => {
  await renderCalculator(buildCheckedJobData());
  expect(screen.getByTestId('job-status')).toHaveTextContent('Checked');

  await dragSlider('paper-slider', 1);

  expect(screen.getByTestId('job-status')).toHaveTextContent('Draft');
  expect(getTotalText()).toBe('€190.00');
});
