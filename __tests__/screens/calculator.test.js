import { fireEvent, screen } from '@testing-library/react-native';
import {
  blurField,
  dragSlider,
  getField,
  getTotalText,
  pressButton,
  pressRadio,
  tapSlider,
  toggleSwitch,
  typeText,
} from '../../test/actions';
import {
  buildFinish,
  buildJob,
  buildJobData,
  buildPriceList,
} from '../../test/builders';
import { renderCalculator } from '../../test/render-app';

function renderWithPriceList(overrides) {
  return renderCalculator({
    priceList: buildPriceList(overrides),
    jobs: [buildJob()],
  });
}

describe('sliders', () => {
  it.each([
    ['size-slider', '€190.00'],
    ['paper-slider', '€190.00'],
    ['color-slider', '€170.00'],
    ['quantity-slider', '€12,010.00'],
  ])(
    'reprice the job when %s is dragged to its end',
    async (testID, expectedTotal) => {
      await renderCalculator();
      await dragSlider(testID, 1);
      expect(getTotalText()).toBe(expectedTotal);
    },
  );

  it('snap to the stop nearest a tap on the track', async () => {
    await renderCalculator();
    await tapSlider('quantity-slider', 0.56);
    expect(getField('Exact quantity')).toHaveDisplayValue('750');
  });

  it.each([
    ['increment', '1500'],
    ['decrement', '1000'],
  ])(
    '%s from an exact quantity for a screen reader',
    async (actionName, expected) => {
      await renderCalculator(buildJobData({ quantity: 1234 }));
      await fireEvent(
        screen.getByRole('adjustable', { name: 'Quantity' }),
        'accessibilityAction',
        { nativeEvent: { actionName } },
      );
      expect(getField('Exact quantity')).toHaveDisplayValue(expected);
    },
  );

  it('have no track for a group of one option', async () => {
    await renderWithPriceList({ sizes: buildPriceList().sizes.slice(0, 1) });
    expect(screen.queryByRole('adjustable', { name: 'Size' })).toBeNull();
  });

  it('open a list that prices each option before it is chosen', async () => {
    await renderCalculator();
    await pressButton(/^Paper:/);
    await pressRadio(/^Kraft.*\+€60\.00/);
    expect(getTotalText()).toBe('€190.00');
  });
});

describe('the quantity field', () => {
  it('prices ten times the copies when a zero is added to its text', async () => {
    await renderCalculator();
    const text = getField('Exact quantity').props.value;
    await typeText('Exact quantity', `${text}0`);
    expect(getTotalText()).toBe('€1,210.00');
  });

  it('prices the earlier quantity once its text is deleted', async () => {
    await renderCalculator();
    await typeText('Exact quantity', '1');
    await typeText('Exact quantity', '');
    expect(getTotalText()).toBe('€130.00');
  });

  it('prices the quantity at its last blur while its text is invalid', async () => {
    await renderCalculator();
    await typeText('Exact quantity', '2000');
    await blurField('Exact quantity');
    await typeText('Exact quantity', 'abc');
    expect(getTotalText()).toBe('€250.00');
  });

  it('keeps the text as typed', async () => {
    await renderCalculator();
    await typeText('Exact quantity', '2 000');
    expect(getField('Exact quantity')).toHaveDisplayValue('2 000');
  });

  it('shows no message while invalid text is being typed', async () => {
    await renderCalculator();
    await typeText('Exact quantity', '2.5');
    expect(screen.queryByText('Enter a whole number.')).toBeNull();
  });

  it.each([
    ['', 'Enter a number.'],
    ['abc', 'That is not a number. Use digits.'],
    ['1e3', 'Write the number in full, without “e”.'],
    ['2.5', 'Enter a whole number.'],
  ])('names the cause of rejecting %j on blur', async (text, message) => {
    await renderCalculator();
    await typeText('Exact quantity', text);
    await blurField('Exact quantity');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('replaces invalid text when the slider moves', async () => {
    await renderCalculator();
    await typeText('Exact quantity', 'abc');
    await dragSlider('quantity-slider', 0.4);
    expect(getField('Exact quantity')).toHaveDisplayValue('100');
  });
});

describe('finishes', () => {
  it('add their rate and flat fee', async () => {
    await renderCalculator();
    await toggleSwitch('Spot UV');
    expect(getTotalText()).toBe('€215.00');
  });

  it('replace one laminate with the other', async () => {
    await renderCalculator(buildJobData({ finishIds: ['gloss'] }));
    await toggleSwitch('Matte laminate');
    expect(
      screen.getByRole('switch', { name: 'Gloss laminate' }),
    ).not.toBeChecked();
  });

  it('are all reachable from a sheet when the list is long', async () => {
    const finishes = Array.from({ length: 9 }, (_, index) =>
      buildFinish({
        id: `finish-${index}`,
        label: `Finish ${index}`,
        flatFee: index,
      }),
    );
    await renderWithPriceList({ finishes });
    await pressButton('Show all 9 finishes');
    await toggleSwitch('Finish 8');
    expect(getTotalText()).toBe('€138.00');
  });
});

describe('the price', () => {
  it('comes with the unit price and the ready date', async () => {
    await renderCalculator();
    expect(screen.getByTestId('price-details')).toHaveTextContent(
      '€0.130 each · ready Thu 21 Jan',
    );
  });

  it('is broken down into seven lines', async () => {
    await renderCalculator();
    expect(screen.getByTestId('breakdown')).toHaveTextContent(
      'BreakdownBase€50.00Paper€30.00Colour€40.00Ink€0.00Finishing€0.00Setup€10.00Turnaround€0.00Total€130.00',
    );
  });

  it('says that rates apply per sheet on a bound job', async () => {
    await renderCalculator(
      buildJobData({ foldStyle: 'saddle-stitch', pageCount: 32 }),
    );
    expect(
      screen.getByText(
        'Rates apply per four-page sheet: 8 sheets a copy, 8,000 sheets in all.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the saved total beside the live one when prices have changed', async () => {
    await renderCalculator(buildJobData({ totalCached: 99 }));
    expect(
      screen.getByText(
        'This job was saved at €99.00. Today’s price list gives €130.00.',
      ),
    ).toBeOnTheScreen();
  });
});
