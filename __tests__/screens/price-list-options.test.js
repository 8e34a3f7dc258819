import { screen } from '@testing-library/react-native';
import {
  getField,
  pressButton,
  pressRadio,
  typeText,
} from '../../test/actions';
import { buildJobData, buildPriceList } from '../../test/builders';
import { renderPriceList } from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

let libraries;

async function saveAndReadTable(tableName) {
  await pressButton('Save');
  return readStoredTable(libraries, tableName);
}

async function saveAndReadLabels(tableName) {
  return (await saveAndReadTable(tableName)).map(option => option.label);
}

describe('a saved price list', () => {
  beforeEach(async () => {
    libraries = await renderPriceList(buildJobData());
  });

  it.each([
    [
      'size',
      'sizes',
      'Letter',
      'Base price per sheet',
      { widthMm: 215.9, heightMm: 279.4, basePerUnit: 0.5 },
    ],
    [
      'paper',
      'papers',
      'Ivory linen',
      'Price per sheet',
      { weightGsm: 240, texture: 'linen', tint: '#F7F0DF', perUnit: 0.5 },
    ],
    [
      'colour mode',
      'colorModes',
      'Black, two-sided',
      'Price multiplier',
      { sides: 2, multiplier: 0.5 },
    ],
    [
      'finish',
      'finishes',
      'Foil',
      'Price per sheet',
      { kind: 'foil', perUnit: 0.5, flatFee: 0 },
    ],
    [
      'turnaround tier',
      'turnaroundTiers',
      'Next day',
      'Surcharge',
      { businessDays: 1, surchargePct: 0.5 },
    ],
  ])(
    'gains a %s from a preset and a price',
    async (noun, tableName, label, priceLabel, expected) => {
      await pressButton(`Add ${noun}`);
      await pressButton(label);
      await typeText(priceLabel, '0,5');
      await pressButton('Done');
      expect((await saveAndReadTable(tableName)).at(-1)).toMatchObject({
        label,
        ...expected,
      });
    },
  );

  it('gains several sizes through "Save and add another"', async () => {
    await pressButton('Add size');
    for (const label of ['A3', 'A6']) {
      await pressButton(label);
      await typeText('Base price per sheet', '0.2');
      await pressButton('Save and add another');
    }
    await pressButton('Done');
    expect(await saveAndReadLabels('sizes')).toEqual(['A5', 'A4', 'A3', 'A6']);
  });

  it('shows a message at each empty field of a new option', async () => {
    await pressButton('Add size');
    await pressButton('Done');
    const messages = screen
      .getAllByRole('alert')
      .map(alert => alert.props.children);
    expect(messages).toEqual([
      'Enter a name.',
      'Enter a number.',
      'Enter a number.',
      'Enter a number.',
    ]);
  });

  it('rejects a label that the group already has', async () => {
    await pressButton(/^Silk 170/);
    await typeText('Name', ' kraft ');
    await pressButton('Done');
    expect(
      screen.getByText('The name “Kraft” is already in use.'),
    ).toBeOnTheScreen();
  });

  it('stores an edited paper at the same index', async () => {
    await pressButton(/^Silk 170/);
    await pressRadio('Gloss');
    await pressRadio('Ivory');
    await pressButton('Done');
    expect((await saveAndReadTable('papers'))[0]).toMatchObject({
      id: 'silk',
      coating: 'gloss',
      tint: '#F7F0DF',
    });
  });

  it.each(['0.5', 'abc'])(
    'asks before closing a form where %j was typed',
    async text => {
      await pressButton(/^A4/);
      await typeText('Base price per sheet', text);
      await pressButton('Close');
      await pressButton('Keep editing');
      expect(getField('Base price per sheet')).toHaveDisplayValue(text);
    },
  );

  it('duplicates an option next to the original', async () => {
    await pressButton(/^A5/);
    await pressButton('Duplicate');
    expect(await saveAndReadLabels('sizes')).toEqual(['A5', 'A5 (2)', 'A4']);
  });

  it('reorders a group', async () => {
    await pressButton('Reorder papers');
    await pressButton('Move Kraft up');
    expect(await saveAndReadLabels('papers')).toEqual(['Kraft', 'Silk 170']);
  });

  it('says how many jobs use an option before deleting it', async () => {
    await pressButton(/^Silk 170/);
    await pressButton('Delete');
    expect(screen.getByText(/^1 job uses it\./)).toBeOnTheScreen();
  });

  it('cannot duplicate or reorder ink tiers', async () => {
    await pressButton(/^Medium/);
    expect(
      screen.queryAllByRole('button', { name: /^(Duplicate|Reorder ink)/ }),
    ).toEqual([]);
  });

  it('adds a deleted ink tier again with its defaults', async () => {
    await pressButton(/^Medium/);
    await pressButton('Delete');
    await pressButton('Delete ink surcharge');
    await pressButton('Add ink surcharge');
    await pressButton('Done');
    expect((await saveAndReadTable('inkTiers'))[1]).toEqual({
      level: 'medium',
      coveragePct: 55,
      surchargePct: 0,
    });
  });
});

it('refuses an option beyond 200 in a group', async () => {
  const [size] = buildPriceList().sizes;
  const sizes = Array.from({ length: 200 }, (_, index) => ({
    ...size,
    id: `size-${index}`,
    label: `Size ${index}`,
  }));
  await renderPriceList({ priceList: buildPriceList({ sizes }) });
  await pressButton('Add size');
  expect(
    screen.getByText(
      'A group holds at most 200 options. Delete one to add another.',
    ),
  ).toBeOnTheScreen();
});
