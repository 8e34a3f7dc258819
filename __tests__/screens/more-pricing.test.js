import { screen } from '@testing-library/react-native';
import {
  getField,
  getTotalText,
  pressButton,
  pressRadio,
  toggleSwitch,
  typeText,
} from '../../test/actions';
import { buildFinish, buildJob, buildPriceList } from '../../test/builders';
import {
  openJobRow,
  renderApp,
  renderPriceList,
  restartApp,
} from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

const DISCOUNT = { minQuantity: 1000, discountPct: 10 };

let libraries;

async function renderMorePricing(priceListOverrides) {
  libraries = await renderPriceList({
    priceList: buildPriceList(priceListOverrides),
    jobs: [buildJob()],
  });
  await pressButton(/^More pricing/);
}

async function saveAndReadRecord(tableName = 'priceList') {
  await pressButton('Save');
  return readStoredTable(libraries, tableName)[0];
}

async function submitDiscount(quantityText, percentageText) {
  await pressButton('Add quantity discount');
  await typeText('From quantity', quantityText);
  await typeText('Discount', percentageText);
  await pressButton('Done');
}

it('starts collapsed, with a summary of what is set', async () => {
  await renderPriceList({
    priceList: buildPriceList({
      quantityDiscounts: [DISCOUNT],
      minimumCharge: 25,
    }),
  });

  expect(screen.getByText('1 discount · €25.00 minimum')).toBeOnTheScreen();
  expect(screen.queryByText('Quantity discounts')).toBeNull();
});

describe('quantity discounts', () => {
  it('prices a job with a new discount after a restart', async () => {
    await renderMorePricing();
    await submitDiscount('1.000', '12,5%');
    await pressButton('Save');

    await restartApp(libraries);
    await openJobRow();

    expect(getTotalText()).toBe('€115.00');
    expect(screen.getByText('Quantity discount')).toBeOnTheScreen();
  });

  it('starts at ten times the copies when a zero is added to its quantity', async () => {
    await renderMorePricing({ quantityDiscounts: [DISCOUNT] });
    await pressButton(/^From 1,000 copies/);

    const text = getField('From quantity').props.value;
    await typeText('From quantity', `${text}0`);
    await pressButton('Done');

    expect((await saveAndReadRecord()).quantityDiscounts).toEqual([
      { minQuantity: 10000, discountPct: 10 },
    ]);
  });

  it('keeps the steps in order of quantity', async () => {
    await renderMorePricing({ quantityDiscounts: [DISCOUNT] });

    await submitDiscount('500', '5');

    expect((await saveAndReadRecord()).quantityDiscounts).toEqual([
      { minQuantity: 500, discountPct: 5 },
      DISCOUNT,
    ]);
  });

  it.each([
    ['1,000', '5', 'Another discount starts at 1,000 copies.'],
    ['250000', '5', 'Enter at most 100,000.'],
    ['500', '120', 'Enter at most 100.'],
    ['500', '', 'Enter a number.'],
  ])(
    'refuses %j at %j with “%s”',
    async (quantityText, percentageText, message) => {
      await renderMorePricing({ quantityDiscounts: [DISCOUNT] });

      await submitDiscount(quantityText, percentageText);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getField('From quantity')).toHaveDisplayValue(quantityText);
    },
  );

  it('replaces an edited step', async () => {
    await renderMorePricing({ quantityDiscounts: [DISCOUNT] });
    await pressButton(/^From 1,000 copies/);

    await typeText('Discount', '15');
    await pressButton('Done');

    expect((await saveAndReadRecord()).quantityDiscounts).toEqual([
      { minQuantity: 1000, discountPct: 15 },
    ]);
  });

  it('deletes a step after asking', async () => {
    await renderMorePricing({ quantityDiscounts: [DISCOUNT] });
    await pressButton(/^From 1,000 copies/);

    await pressButton('Delete');
    await pressButton('Delete discount');

    expect((await saveAndReadRecord()).quantityDiscounts).toEqual([]);
  });

  it('names the limit when the list of steps is full', async () => {
    const quantityDiscounts = Array.from({ length: 30 }, (_, index) => ({
      minQuantity: index + 2,
      discountPct: index,
    }));
    await renderMorePricing({ quantityDiscounts });

    await pressButton('Add quantity discount');

    expect(
      screen.getByText('A price list holds at most 30 discounts.'),
    ).toBeOnTheScreen();
  });
});

describe('fold charges', () => {
  it('stores an empty field as zero', async () => {
    await renderMorePricing();
    await pressButton(/^Tri-fold/);

    await typeText('Price per copy', '0,02');
    await pressButton('Done');

    expect((await saveAndReadRecord()).foldCharges).toEqual([
      { foldStyle: 'tri-fold', perCopy: 0.02, flatFee: 0 },
    ]);
  });

  it('removes only the charge whose fields are cleared', async () => {
    const otherCharge = { foldStyle: 'z-fold', perCopy: 0.03, flatFee: 5 };
    await renderMorePricing({
      foldCharges: [
        { foldStyle: 'tri-fold', perCopy: 0, flatFee: 15 },
        otherCharge,
      ],
    });
    await pressButton(/^Tri-fold/);

    await typeText('Flat fee per job', '');
    await pressButton('Done');

    expect((await saveAndReadRecord()).foldCharges).toEqual([otherCharge]);
  });
});

describe('minimum charge', () => {
  it.each([
    ['€ 30', 30],
    ['', null],
  ])('stores %j as %j', async (text, expected) => {
    await renderMorePricing({ minimumCharge: 25 });
    await pressButton(/^Minimum charge/);

    await typeText('Minimum per job', text);
    await pressButton('Done');

    expect((await saveAndReadRecord()).minimumCharge).toBe(expected);
  });

  it('keeps an amount entered before the sample prices are loaded', async () => {
    libraries = await renderApp();
    await pressButton('Create price list');
    await pressButton(/^More pricing/);
    await pressButton(/^Minimum charge/);
    await typeText('Minimum per job', '30');
    await pressButton('Done');

    await pressButton('Metric');

    expect((await saveAndReadRecord()).minimumCharge).toBe(30);
  });

  it.each(['30', 'thirty'])('asks before closing discards %j', async text => {
    await renderMorePricing();
    await pressButton(/^Minimum charge/);
    await typeText('Minimum per job', text);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getField('Minimum per job')).toHaveDisplayValue(text);
  });
});

it('switches a finish to a charge per copy', async () => {
  await renderMorePricing();
  await pressButton(/^Finishes charged per copy/);

  await toggleSwitch('Gloss laminate');
  await pressButton('Close');

  expect(await saveAndReadRecord('finishes')).toMatchObject({
    id: 'gloss',
    isPerCopy: true,
  });
});

describe('raising or lowering prices', () => {
  async function enterAdjustment(groupLabel, directionLabel, percentageText) {
    await pressButton(/^Raise or lower prices/);
    await pressRadio(groupLabel);
    await pressRadio(directionLabel);
    await typeText('Percentage', percentageText);
  }

  it('previews each new price without changing the list', async () => {
    await renderMorePricing();

    await enterAdjustment('Finishes', 'Raise', '10');

    expect(screen.getAllByTestId('adjusted-price')[0]).toHaveTextContent(
      /Was €0.04 \+ €8.00.*€0.044 \+ €8.80/,
    );
    expect(screen.getByText('No changes')).toBeOnTheScreen();
  });

  it('applies a decrease to the chosen group', async () => {
    await renderMorePricing();
    await enterAdjustment('Papers', 'Lower', '10');

    await pressButton('Apply');

    expect(screen.getByText('Paper prices lowered by 10%')).toBeOnTheScreen();
    expect((await saveAndReadRecord('papers')).perUnit).toBe(0.027);
  });

  it.each([
    [
      'Finishes',
      'Raise',
      '1',
      '“Foil” would cost more than €999,999,999.00, the highest price allowed.',
    ],
    ['Sizes', 'Lower', '150', 'Prices can be lowered by at most 100%.'],
    ['Sizes', 'Raise', '-5', 'Leave out the minus sign and choose Lower.'],
    ['Folds', 'Raise', '5', 'This group has no prices yet.'],
  ])(
    'refuses %s, %s, %s with “%s”',
    async (groupLabel, directionLabel, percentageText, message) => {
      await renderMorePricing({
        finishes: [buildFinish({ label: 'Foil', flatFee: 999999999 })],
      });
      await enterAdjustment(groupLabel, directionLabel, percentageText);

      await pressButton('Apply');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByText('No changes')).toBeOnTheScreen();
    },
  );
});
