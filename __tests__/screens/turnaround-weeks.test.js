import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/actions';
import { buildJobData, buildPriceList } from '../../test/builders';
import { renderCalculator } from '../../test/render-app';

async function renderTurnaround(businessDays) {
  const turnaroundTiers = [
    { id: 'standard', label: 'Standard', businessDays, surchargePct: 0 },
  ];
  await renderCalculator({
    ...buildJobData(),
    priceList: buildPriceList({ turnaroundTiers }),
  });
  await pressButton(/^Turnaround/);
}

it('says how far apart the rows of days are when weeks are omitted', async () => {
  await renderTurnaround(17);
  expect(screen.getByText('3 weeks later')).toBeOnTheScreen();
});

it('puts no label between consecutive weeks', async () => {
  await renderTurnaround(9);
  expect(screen.queryByText(/weeks later/)).toBeNull();
});
