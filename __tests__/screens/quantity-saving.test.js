import { screen } from '@testing-library/react-native';
import {
  getField,
  getTotalText,
  pressButton,
  typeText,
} from '../../test/actions';
import { buildJob, buildPriceList } from '../../test/builders';
import { renderCalculator } from '../../test/render-app';

beforeEach(async () => {
  await renderCalculator({
    priceList: buildPriceList({
      quantityDiscounts: [{ minQuantity: 2000, discountPct: 20 }],
    }),
    jobs: [buildJob()],
  });
  await typeText('Exact quantity', '1800');
});

it('says when a larger quantity costs less', () => {
  expect(screen.getByText('2,000 copies cost less')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'With the quantity discount they come to €202.00, which saves €24.00.',
    ),
  ).toBeOnTheScreen();
});

it('applies the larger quantity with one tap', async () => {
  await pressButton('Use 2,000 copies');

  expect(getField('Exact quantity')).toHaveDisplayValue('2000');
  expect(getTotalText()).toBe('€202.00');
  expect(screen.queryByTestId('quantity-saving-notice')).toBeNull();
});
