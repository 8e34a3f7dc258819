import { screen } from '@testing-library/react-native';
import {
  blurField,
  getField,
  getTopLayer,
  getTotalText,
  pressButton,
  pressRadio,
  typeText,
} from '../../test/actions';
import {
  buildCheckedJobData,
  buildJob,
  buildJobData,
  buildPriceList,
} from '../../test/builders';
import { openJobRow, renderCalculator } from '../../test/render-app';

async function renderCompare(data) {
  await renderCalculator({ ...buildJobData(), ...data });
  await pressButton(/^Compare options/);
}

async function selectDeadline(name) {
  await pressButton(/^Needed by/);
  await pressRadio(name);
}

function getRowLabels() {
  return screen
    .getAllByTestId('comparison-row')
    .map(row => row.props.accessibilityLabel);
}

const getRowTitles = () => getRowLabels().map(label => label.split(', ')[0]);

describe('rows', () => {
  it('shows the total, unit price and difference of nearby quantities', async () => {
    await renderCompare({
      priceList: buildPriceList({
        quantityDiscounts: [{ minQuantity: 2500, discountPct: 10 }],
      }),
    });

    expect(getRowLabels()).toEqual([
      '500 copies, €70.00, €0.140 each, −€60.00',
      '750 copies, €100.00, €0.133 each, −€30.00',
      '1,000 copies, €130.00, €0.130 each, Your choice',
      '1,500 copies, €190.00, €0.127 each, +€60.00',
      '2,000 copies, €250.00, €0.125 each, +€120.00',
      '2,500 copies, €280.00, €0.112 each, +€150.00 · 10% off',
    ]);
  });

  it.each([
    ['Quantity', /^2,000 copies/, '€250.00'],
    ['Paper', /^Kraft/, '€190.00'],
    ['Speed', /^Express/, '€195.00'],
  ])('applies a tapped row of %s', async (segment, rowName, expected) => {
    await renderCompare();
    await pressRadio(segment);

    await pressRadio(rowName);

    expect(getTotalText()).toBe(expected);
    expect(screen.getByRole('radio', { name: rowName })).toBeChecked();
  });

  it('keeps the listed quantities when one is tapped', async () => {
    await renderCompare();

    await pressRadio(/^2,500 copies/);

    expect(getRowTitles()[0]).toBe('500 copies');
  });

  it('pages to larger quantities without changing the job', async () => {
    await renderCompare();

    await pressButton('More copies');

    expect(getRowTitles().at(-1)).toBe('20,000 copies');
    expect(getTotalText()).toBe('€130.00');
  });

  it('moves to the quantities that a much larger budget buys', async () => {
    await renderCompare();

    await typeText('Budget', '400');

    expect(getRowTitles()).toContain('3,250 copies');
  });

  it('offers the on-time speed while every quantity is late', async () => {
    await renderCompare();
    await selectDeadline(/^Monday 18 January/);

    await pressButton('Use Express (+€65.00)');

    expect(getTotalText()).toBe('€195.00');
    expect(screen.queryByText('Late')).toBeNull();
  });

  it('scales the bars and the budget mark to the highest total', async () => {
    // The highest total is then 250.00, for 2,000 copies.
    await renderCompare({
      priceList: buildPriceList({
        quantityDiscounts: [{ minQuantity: 2500, discountPct: 50 }],
      }),
    });

    await typeText('Budget', '125');

    const getAll = testID =>
      screen.getAllByTestId(testID, { includeHiddenElements: true });
    expect(getAll('total-bar')[4]).toHaveStyle({ width: '100%' });
    expect(getAll('total-bar')[5]).toHaveStyle({ width: '64%' });
    expect(getAll('budget-marker')[0]).toHaveStyle({ left: '50%' });
  });

  it('marks the rows that are over budget or late', async () => {
    await renderCompare();
    await pressRadio('Speed');

    await typeText('Budget', '150');
    await selectDeadline(/^Monday 18 January/);

    expect(getRowLabels()).toEqual([
      'Express, €195.00, €0.195 each, +€65.00 · ready\u00A0Mon\u00A018\u00A0Jan, Over budget',
      'Standard, €130.00, €0.130 each, Your choice · ready\u00A0Thu\u00A021\u00A0Jan, Late',
    ]);
  });

  it('explains that a job with an invalid page count has no price', async () => {
    await renderCompare(
      buildJobData({ foldStyle: 'saddle-stitch', pageCount: 10 }),
    );

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });
});

describe('best offer', () => {
  it('applies the most copies within budget and on time', async () => {
    await renderCompare();
    await typeText('Budget', '400');
    await selectDeadline(/^Monday 18 January/);

    await pressButton('Use 2,138 for €399.84, Express');

    expect(getTotalText()).toBe('€399.84');
    expect(screen.getByRole('radio', { name: /^2,138 copies/ })).toBeChecked();
    expect(screen.getByText('In use')).toBeOnTheScreen();
  });

  it('says what would fit when nothing does', async () => {
    await renderCompare();

    await typeText('Budget', '13');
    await selectDeadline(/^Monday 18 January/);

    const [largerBudget, laterDay] = screen.getAllByTestId('best-offer');
    expect(
      screen.getByText('Nothing fits this budget and day'),
    ).toBeOnTheScreen();
    expect(largerBudget).toHaveTextContent(
      /With a larger budget.*1 for €15.18/,
    );
    expect(laterDay).toHaveTextContent(/With a later day.*25 for €13.00/);
  });

  it('gives a message and no offer for a budget that is not a number', async () => {
    await renderCompare();
    await typeText('Budget', '400');

    await typeText('Budget', '400ish');
    await blurField('Budget');

    expect(
      screen.getByText('This field does not take “ish”.'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('best-offer')).toBeNull();
  });

  it('has no offer once the budget and day are cleared', async () => {
    await renderCompare();
    await typeText('Budget', '400');
    await selectDeadline(/^Monday 18 January/);

    await typeText('Budget', '');
    await selectDeadline(/^Any day/);

    expect(screen.queryByTestId('best-offer')).toBeNull();
  });
});

describe('budget and day', () => {
  it('shows what each day costs before it is chosen', async () => {
    await renderCompare();

    await pressButton(/^Needed by/);

    const getDay = name => getTopLayer().getByRole('radio', { name });
    expect(getDay(/^Friday 15 January/)).toHaveTextContent(
      /Tomorrow · Too soon for any speed$/,
    );
    expect(getDay(/^Wednesday 20 January/)).toHaveTextContent(
      /Express.*€195.00/,
    );
    expect(getDay(/^Thursday 21 January/)).toHaveTextContent(
      /Standard.*€130.00/,
    );
  });

  it('keeps both when Compare is reopened', async () => {
    await renderCompare();
    await typeText('Budget', '1500');
    await selectDeadline(/^Monday 18 January/);
    await pressButton('Done');

    await pressButton(/^Compare options/);

    expect(getField('Budget')).toHaveDisplayValue('1500.00');
    expect(
      screen.getByRole('button', { name: 'Needed by: Mon 18 Jan' }),
    ).toBeOnTheScreen();
  });

  it('does not carry a budget over to another job', async () => {
    await renderCompare({
      jobs: [buildJob(), buildJob({ id: 'menu', name: 'Spring menu' })],
    });
    await typeText('Budget', '400');
    await pressButton('Done');
    await pressButton('Back');

    await openJobRow('Spring menu');
    await pressButton(/^Compare options/);

    expect(getField('Budget')).toHaveDisplayValue('');
  });

  it('leaves a checked job checked', async () => {
    await renderCompare(buildCheckedJobData());

    await typeText('Budget', '400');
    await pressButton('Done');

    expect(screen.getByTestId('job-status')).toHaveTextContent('Checked');
  });
});
