import { screen } from '@testing-library/react-native';
import { getField, pressButton, typeText } from '../../test/actions';
import { buildCheckedJobData, buildJobData } from '../../test/builders';
import { restartFromBackground } from '../../test/faults/button-actions';
import {
  emitAppState,
  launchApp,
  openJobRow,
  renderApp,
  renderCalculator,
  restartApp,
} from '../../test/render-app';
import {
  createLibrariesWithData,
  readStoredTable,
} from '../../test/stored-data';

const queryOffer = () => screen.queryByText(/^Unsaved changes to/);

let libraries;

describe('the stored unsaved edits of a job', () => {
  beforeEach(async () => {
    libraries = await renderCalculator();
    await typeText('Exact quantity', '2000');
    await restartFromBackground(libraries);
    await pressButton('More actions for Harbour Nights');
  });

  it('are left out of the quote that Home shares', async () => {
    await pressButton('Share quote');

    expect(screen.getByLabelText(/€130\.00/)).toBeOnTheScreen();
  });

  it('survive sharing that quote', async () => {
    await pressButton('Share quote');
    await emitAppState('background');
    await pressButton('Back');
    await restartFromBackground(libraries);
    await pressButton('Continue editing');

    expect(getField('Exact quantity')).toHaveDisplayValue('2000');
  });

  it('stay with the job when its saved version is duplicated', async () => {
    await pressButton('Duplicate');
    await pressButton('Duplicate job');

    expect(readStoredTable(libraries, 'jobs')).toMatchObject([
      { quantity: 1000 },
      { quantity: 1000 },
    ]);
    expect(readStoredTable(libraries, 'unsavedJobs')).toMatchObject([
      { id: 'job', quantity: 2000 },
    ]);
  });

  it('go when the job is deleted', async () => {
    await pressButton('Delete');
    await pressButton('Delete job');
    await restartFromBackground(libraries);

    expect(queryOffer()).toBeNull();
  });
});

it.each([
  [/^Harbour Nights/, 'Exact quantity', '1000'],
  ['Price list', 'Setup fee per job', '10'],
])(
  'a stored edit under %s is not offered once it is undone by hand',
  async (buttonName, label, savedText) => {
    libraries = await renderApp(buildJobData());
    await pressButton(buttonName);
    await typeText(label, '20');
    await emitAppState('background');
    await typeText(label, savedText);

    await restartFromBackground(libraries);

    expect(queryOffer()).toBeNull();
  },
);

describe('edits that are open when a screen crashes', () => {
  async function crashAndRetry() {
    const getFileUrl = libraries.getFileUrl.getMockImplementation();
    libraries.getFileUrl.mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await pressButton(/^Fit check/);
    libraries.getFileUrl.mockImplementation(getFileUrl);
    await pressButton('Try again');
  }

  beforeEach(async () => {
    // React reports the error that the boundary catches.
    console.error.mockImplementation(() => {});
    libraries = createLibrariesWithData(buildCheckedJobData());
    libraries.getFileUrl = jest.fn(libraries.getFileUrl);
    await launchApp(libraries);
    await openJobRow();
    await typeText('Exact quantity', '2000');
  });

  it('are offered at the next launch', async () => {
    await crashAndRetry();
    await restartApp(libraries);
    await pressButton('Continue editing');

    expect(getField('Exact quantity')).toHaveDisplayValue('2000');
  });

  it('are offered after "Try again" even when writes fail', async () => {
    libraries.mmkv.shouldFailWrite = () => true;
    await crashAndRetry();
    await pressButton('Continue editing');

    expect(getField('Exact quantity')).toHaveDisplayValue('2000');
  });

  it('do not return once they are discarded', async () => {
    await crashAndRetry();
    await pressButton('Discard');
    await pressButton('Discard changes');
    await restartFromBackground(libraries);

    expect(queryOffer()).toBeNull();
  });
});
