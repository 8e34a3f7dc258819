import { screen } from '@testing-library/react-native';
import {
  getField,
  pressButton,
  pressRadio,
  typeText,
} from '../../test/actions';
import { buildCheckedJobData } from '../../test/builders';
import { renderApp } from '../../test/render-app';
import { listStoredFiles, readStoredTable } from '../../test/stored-data';

let libraries;

async function saveBleed(text, choice) {
  await typeText('Bleed', text);
  await pressButton('Save');
  await pressButton(choice);
}

async function deleteAllData() {
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
}

beforeEach(async () => {
  libraries = await renderApp(buildCheckedJobData());
  await pressButton('Settings');
});

it('shows the bleed in inches without changing the stored millimetres', async () => {
  await pressRadio('in');
  expect(getField('Bleed')).toHaveDisplayValue('0.118');
  expect(readStoredTable(libraries, 'settings')[0]).toMatchObject({
    units: 'in',
    bleedMm: 3,
  });
});

it('stores a bleed typed in inches as millimetres', async () => {
  await pressRadio('in');
  await saveBleed('1/8', 'Save anyway');
  expect(readStoredTable(libraries, 'settings')[0].bleedMm).toBe(3.175);
});

it.each([
  ['Save anyway', 'draft'],
  ['Cancel', 'checked'],
])(
  'after a new bleed and %s, the checked job is %s',
  async (choice, status) => {
    await saveBleed('5', choice);
    expect(readStoredTable(libraries, 'jobs')[0].status).toBe(status);
  },
);

it.each([
  ['Bleed', '26', 'Enter at most 25 mm.'],
  ['Safe margin', '-1', 'This cannot be negative.'],
  ['Minimum DPI', '72', 'Enter at least 150.'],
])('rejects a %s of %s', async (label, text, message) => {
  await typeText(label, text);
  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('explains privacy under About', async () => {
  await pressButton(/^About and privacy/);
  expect(screen.getByText(/makes no network calls/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  it('removes every key', async () => {
    libraries.mmkv.set('recovery.jobs.1', 'damaged');
    await deleteAllData();
    expect(libraries.mmkv.getAllKeys()).toEqual([]);
  });

  it('removes designs, generated images and picker copies', async () => {
    await libraries.fileSystem.mkdir('/caches/exports');
    await libraries.fileSystem.writeFile('/caches/exports/quote.png', '');
    await libraries.fileSystem.writeFile(
      '/tmp/rn_image_picker_lib_temp_1.png',
      '',
    );
    await deleteAllData();
    expect(listStoredFiles(libraries)).toEqual([]);
  });

  it('returns to the first-run screen', async () => {
    await deleteAllData();
    expect(
      screen.getByRole('button', { name: 'Create price list' }),
    ).toBeOnTheScreen();
  });
});
