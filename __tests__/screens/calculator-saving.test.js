import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  getField,
  getTotalText,
  pressButton,
  pressRadio,
  typeText,
} from '../../test/actions';
import {
  buildCheckedJobData,
  buildJobData,
  buildPriceList,
} from '../../test/builders';
import {
  emitAppState,
  openJobRow,
  renderApp,
  renderCalculator,
  restartApp,
} from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

const readStoredJob = libraries => readStoredTable(libraries, 'jobs')[0];

async function renderEditedJob() {
  const libraries = await renderCalculator();
  await typeText('Exact quantity', '500');
  return libraries;
}

async function restartFromBackground(libraries) {
  await emitAppState('background');
  await restartApp(libraries);
}

describe('Save', () => {
  it('names a job without a name by its size and product type', async () => {
    const libraries = await renderApp({ priceList: buildPriceList() });
    await pressButton('New job');
    await pressButton('Save');
    expect(readStoredJob(libraries).name).toBe('A5 flyer');
  });

  it('keeps a default name in step with the size', async () => {
    const libraries = await renderCalculator(
      buildJobData({ name: 'A5 flyer' }),
    );
    await dragSlider('size-slider', 1);
    await pressButton('Save');
    expect(readStoredJob(libraries).name).toBe('A4 flyer');
  });

  it('takes the live total and leaves the status alone', async () => {
    const libraries = await renderCalculator(
      buildCheckedJobData({ totalCached: 99 }),
    );
    await pressButton('Save');
    expect(readStoredJob(libraries)).toMatchObject({
      totalCached: 130,
      status: 'checked',
    });
  });

  it('clears the removed-option notice', async () => {
    await renderCalculator(buildJobData({ hasRemovedOption: true }));
    await pressButton('Save');
    expect(screen.queryByText('Option removed, re-check')).toBeNull();
  });

  it.each([
    ['Exact quantity', '2.5', 'Enter a whole number.'],
    ['Job name', 'x'.repeat(81), 'Use at most 80 characters. This has 81.'],
  ])('is blocked by invalid text in %s', async (label, text, message) => {
    const libraries = await renderCalculator();
    await pressRadio('Poster');
    await typeText(label, text);
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readStoredJob(libraries).productType).toBe('flyer');
  });

  it('keeps the edits on screen when the write fails', async () => {
    const libraries = await renderEditedJob();
    libraries.mmkv.shouldFailWrite = () => true;
    await pressButton('Save');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getTotalText()).toBe('€70.00');
  });
});

describe('leaving', () => {
  it('asks nothing after the current value is chosen again', async () => {
    await renderCalculator();
    await pressRadio('Flyer');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'New job' })).toBeOnTheScreen();
  });

  it.each([
    ['Save', '€70.00'],
    ['Discard', '€130.00'],
  ])('with %s leaves the job at %s', async (choice, expectedTotal) => {
    await renderEditedJob();
    await pressButton('Back');
    await pressButton(choice);
    await openJobRow();
    expect(getTotalText()).toBe(expectedTotal);
  });

  it('with Keep editing stays on the edited job', async () => {
    await renderEditedJob();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getTotalText()).toBe('€70.00');
  });
});

describe('edits left unsaved in the background', () => {
  it('do not change the saved job', async () => {
    const libraries = await renderEditedJob();
    await emitAppState('background');
    expect(readStoredJob(libraries).quantity).toBe(1000);
  });

  it('are offered at the next launch', async () => {
    await restartFromBackground(await renderEditedJob());
    await pressButton('Continue editing');
    expect(getTotalText()).toBe('€70.00');
  });

  it('are offered for a job that was never saved', async () => {
    const libraries = await renderApp({ priceList: buildPriceList() });
    await pressButton('New job');
    await typeText('Job name', 'Open day');
    await restartFromBackground(libraries);
    await pressButton('Continue editing');
    expect(getField('Job name')).toHaveDisplayValue('Open day');
  });

  it.each(['Save', 'Discard'])('are cleared by %s', async choice => {
    const libraries = await renderEditedJob();
    await emitAppState('background');
    await pressButton('Back');
    await pressButton(choice);
    expect(readStoredTable(libraries, 'unsavedJobs')).toEqual([]);
  });

  it('can be discarded from Home', async () => {
    const libraries = await renderEditedJob();
    await restartFromBackground(libraries);
    await pressButton('Discard');
    await pressButton('Discard changes');
    expect(readStoredTable(libraries, 'unsavedJobs')).toEqual([]);
  });
});
