import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/actions';
import { buildCheckedJobData } from '../../test/builders';
import {
  emitAppState,
  launchApp,
  openJobRow,
  restartApp,
} from '../../test/render-app';
import {
  createLibrariesWithData,
  listStoredFiles,
  readStoredTable,
} from '../../test/stored-data';

let libraries;

beforeEach(() => {
  libraries = createLibrariesWithData(
    buildCheckedJobData({ finishIds: ['gloss'], totalCached: 178 }),
  );
});

function launchWithCorruptTable(tableName) {
  libraries.mmkv.set(tableName, '[{"id":');
  return launchApp(libraries);
}

describe('an unreadable table', () => {
  it('is named on Home', async () => {
    await launchWithCorruptTable('colorModes');
    expect(screen.getByText(/^Affected: colour modes\./)).toBeOnTheScreen();
  });

  it('of jobs leaves the design files in place', async () => {
    await launchWithCorruptTable('jobs');
    expect(listStoredFiles(libraries)).toHaveLength(3);
  });

  it('of finishes leaves the jobs with their finishes', async () => {
    await launchWithCorruptTable('finishes');
    expect(readStoredTable(libraries, 'jobs')[0].finishIds).toEqual(['gloss']);
  });

  it('of papers leaves a job showing its saved total', async () => {
    await launchWithCorruptTable('papers');
    expect(screen.getByTestId('job-row')).toHaveTextContent(
      /€178\.00.*Needs the price list/,
    );
  });

  it.each(['papers', 'finishes', 'inkTiers', 'priceList'])(
    'of %s leads from a job to the Price list',
    async tableName => {
      await launchWithCorruptTable(tableName);
      await openJobRow();
      expect(
        screen.getByRole('heading', { name: 'Price list' }),
      ).toBeOnTheScreen();
    },
  );

  it('is not reported again once it is discarded', async () => {
    await launchWithCorruptTable('reports');
    await pressButton('Discard unreadable data');
    await pressButton('Discard');
    await restartApp(libraries);
    expect(screen.queryByText('Some data could not be read')).toBeNull();
  });
});

describe('data of a newer format', () => {
  beforeEach(() => libraries.mmkv.set('formatVersion', '2'));

  it('asks for an update', async () => {
    await launchApp(libraries);
    expect(screen.getByText('Quoin needs updating')).toBeOnTheScreen();
  });

  it('is never written to', async () => {
    libraries.mmkv.set('jobs', '{"version2":true}');
    const expectedValues = new Map(libraries.mmkv.values);
    await launchApp(libraries);
    await emitAppState('background');
    expect(libraries.mmkv.values).toEqual(expectedValues);
  });
});

it('opens on a retry after the store failed to open', async () => {
  libraries.createMMKV.mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance');
  });
  await launchApp(libraries);
  await pressButton('Try again');
  expect(screen.getByText('Harbour Nights')).toBeOnTheScreen();
});

it('recovers from a render error on a retry, with the stored data intact', async () => {
  const { getFileUrl } = libraries;
  libraries.getFileUrl = jest.fn(() => {
    throw new Error('Simulated render error');
  });
  // React reports the error that the boundary catches.
  console.error.mockImplementation(() => {});
  await launchApp(libraries);
  libraries.getFileUrl.mockImplementation(getFileUrl);

  await pressButton('Try again');

  expect(screen.getByTestId('job-row')).toHaveTextContent(
    /Harbour Nights€178\.00/,
  );
});
