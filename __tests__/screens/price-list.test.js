import { screen } from '@testing-library/react-native';
import {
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
  renderPriceList,
  restartApp,
} from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

async function renderSample(regionLabel = 'Metric') {
  const libraries = await renderPriceList();
  await pressButton(regionLabel);
  return libraries;
}

async function saveAndStartJob() {
  await pressButton('Save');
  await pressButton('New job');
}

it('names every missing group of an empty list', async () => {
  await renderPriceList();
  expect(
    screen.getByText(
      'Add at least one size, paper, colour mode and turnaround tier to save.',
    ),
  ).toBeOnTheScreen();
});

it('changes the currency without converting prices', async () => {
  const libraries = await renderPriceList(buildJobData());
  await pressButton(/^Currency/);
  await typeText('Search by name, code or country', 'japan');
  await pressRadio(/^JPY/);
  await pressButton('Save');
  expect(readStoredTable(libraries, 'priceList')[0]).toMatchObject({
    currency: 'JPY',
    setupFee: 10,
  });
});

it.each([
  ['1,250', 'Do you mean 1250 or 1.25? Type it that way.'],
  ['-5', 'This cannot be negative.'],
])('blocks Save on a setup fee of %s', async (text, message) => {
  await renderPriceList(buildJobData());
  await typeText('Setup fee per job', text);
  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('accepts the currency symbol that an amount field shows', async () => {
  const libraries = await renderPriceList({
    priceList: buildPriceList({ currency: 'XAF' }),
  });
  await typeText('Setup fee per job', '5000 FCFA');
  await pressButton('Save');
  expect(readStoredTable(libraries, 'priceList')[0].setupFee).toBe(5000);
});

it('says how many jobs a change of dimensions returns to draft', async () => {
  await renderPriceList(buildCheckedJobData());
  await pressButton(/^A5/);
  await typeText('Width', '150');
  await pressButton('Done');
  await pressButton('Save');
  expect(screen.getByText('Return 1 job to draft?')).toBeOnTheScreen();
});

it('keeps the edits on screen when the write fails', async () => {
  const libraries = await renderPriceList(buildJobData());
  await typeText('Setup fee per job', '25');
  libraries.mmkv.shouldFailWrite = () => true;
  await pressButton('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getField('Setup fee per job')).toHaveDisplayValue('25');
});

it('offers edits left unsaved in the background at the next launch', async () => {
  const libraries = await renderPriceList(buildJobData());
  await typeText('Setup fee per job', '25');
  await emitAppState('background');
  await restartApp(libraries);
  await pressButton('Continue editing');
  expect(getField('Setup fee per job')).toHaveDisplayValue('25.00');
});

describe('sample prices', () => {
  it.each([
    ['Metric', '€17.50'],
    ['US', '$23.25'],
  ])(
    'for %s price a new job after a restart',
    async (regionLabel, expectedTotal) => {
      const libraries = await renderSample(regionLabel);
      await pressButton('Save');
      await restartApp(libraries);
      await pressButton('New job');
      expect(getTotalText()).toBe(expectedTotal);
    },
  );

  it('for the US set inches and a 0.125 in bleed', async () => {
    await renderSample('US');
    await pressButton('Save');
    await pressButton('Settings');
    expect(getField('Bleed')).toHaveDisplayValue('0.125');
  });

  it('store nothing when they are discarded', async () => {
    const libraries = await renderSample('US');
    await pressButton('Back');
    await pressButton('Discard');
    expect(libraries.mmkv.getAllKeys()).toEqual([]);
  });

  it('are marked beside the total', async () => {
    await renderSample();
    await saveAndStartJob();
    expect(screen.getByText('Sample prices')).toBeOnTheScreen();
  });

  it('take a currency that was chosen before them', async () => {
    await renderPriceList();
    await pressButton(/^Currency/);
    await pressRadio(/^GBP/);
    await pressButton('Metric');
    await saveAndStartJob();
    expect(getTotalText()).toBe('£17.50');
  });

  it('keep their mark when only the currency changes', async () => {
    await renderSample();
    await pressButton(/^Currency/);
    await pressRadio(/^GBP/);
    expect(screen.getByText('Sample prices')).toBeOnTheScreen();
  });

  it('keep their mark when they are reordered', async () => {
    await renderSample();
    await pressButton('Reorder sizes');
    await pressButton('Move A4 up');
    await saveAndStartJob();
    expect(screen.getByText('Sample prices')).toBeOnTheScreen();
  });

  it('lose their mark when they are edited', async () => {
    await renderSample();
    await typeText('Setup fee per job', '12');
    await saveAndStartJob();
    expect(screen.queryByText('Sample prices')).toBeNull();
  });

  it('lose their mark when they are accepted', async () => {
    await renderSample();
    await pressButton('Use as my prices');
    await saveAndStartJob();
    expect(screen.queryByText('Sample prices')).toBeNull();
  });
});
