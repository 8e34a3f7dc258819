import { screen } from '@testing-library/react-native';
import { pressButton, pressRadio, typeText } from '../../test/actions';
import { buildJobData } from '../../test/builders';
import { renderCalculator } from '../../test/render-app';

it('check 9: saddle stitch with 10 pages asks for a multiple of 4 that is at least 8', async () => {
  await renderCalculator(buildJobData({ productType: 'brochure' }));
  await pressButton(/^Fold:/);
  await pressRadio(/^Saddle stitch/);

  await typeText('Page count', '10');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Page count must be a multiple of 4 and at least 8.',
  );
  expect(screen.queryByTestId('price-total')).toBeNull();
});
