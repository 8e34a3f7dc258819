import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  getField,
  getTotalText,
  pressButton,
  typeText,
} from '../../test/actions';
import { buildCheckedJobData, buildJobData } from '../../test/builders';
import { renderApp, renderCalculator } from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

const VAT_SETTINGS = { ...DEFAULT_SETTINGS, taxLabel: 'VAT', taxPct: 20 };

const readSettings = libraries => readStoredTable(libraries, 'settings')[0];

async function renderForm(data) {
  const libraries = await renderApp(data);
  await pressButton('Settings');
  await pressButton(/^Business details and tax/);
  return libraries;
}

test('Save stores the trimmed details and the parsed rate', async () => {
  const libraries = await renderForm();
  await typeText('Business name', ' Quayside Print ');
  await typeText('Contact line', '020 7946 0000');
  await typeText('Tax name', 'VAT');
  await typeText('Tax rate', '12,5%');

  await pressButton('Save');

  expect(readSettings(libraries)).toMatchObject({
    businessName: 'Quayside Print',
    businessContact: '020 7946 0000',
    taxLabel: 'VAT',
    taxPct: 12.5,
  });
});

test('Save returns to Settings, which summarises the details', async () => {
  await renderForm({ settings: VAT_SETTINGS });
  await typeText('Business name', 'Quayside Print');

  await pressButton('Save');

  expect(screen.getByText('Quayside Print · VAT 20%')).toBeOnTheScreen();
});

test('an emptied rate removes the tax', async () => {
  const libraries = await renderForm({ settings: VAT_SETTINGS });
  await typeText('Tax rate', '');

  await pressButton('Save');

  expect(readSettings(libraries).taxPct).toBeNull();
});

test('a typed rate shows an example', async () => {
  await renderForm();

  await typeText('Tax rate', '7.5');

  expect(screen.getByText(/\$100.00 is quoted at \$107.50/)).toBeOnTheScreen();
});

test.each([
  ['Tax rate', 'Enter at most 100.', '120'],
  ['Tax rate', 'This cannot be negative.', '-5'],
  ['Tax rate', 'That is not a number. Use digits.', 'abc'],
  ['Business name', 'Use at most 80 characters. This has 81.', 'a'.repeat(81)],
])('%s blocks Save with "%s"', async (label, expectedMessage, text) => {
  const libraries = await renderForm({ settings: VAT_SETTINGS });
  await typeText('Tax name', 'GST');
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(readSettings(libraries)).toEqual(VAT_SETTINGS);
});

test('leaving with edits asks first, and Discard stores nothing', async () => {
  const libraries = await renderForm({ settings: VAT_SETTINGS });
  await typeText('Tax name', 'GST');

  await pressButton('Back');
  await pressButton('Discard');

  expect(readSettings(libraries)).toEqual(VAT_SETTINGS);
});

test('a failed write keeps the edits on screen', async () => {
  const { mmkv } = await renderForm();
  await typeText('Business name', 'Quayside Print');
  mmkv.shouldFailWrite = () => true;

  await pressButton('Save');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getField('Business name')).toHaveDisplayValue('Quayside Print');
});

test('new details leave a checked job checked', async () => {
  const libraries = await renderForm(buildCheckedJobData());
  await typeText('Tax rate', '20');

  await pressButton('Save');

  expect(readStoredTable(libraries, 'jobs')[0].status).toBe('checked');
});

test('the Calculator total leaves the tax out', async () => {
  await renderCalculator({ ...buildJobData(), settings: VAT_SETTINGS });

  expect(getTotalText()).toBe('€130.00');
});
