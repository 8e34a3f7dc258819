import { screen } from '@testing-library/react-native';
import { getTotalText, pressButton, pressRadio } from '../../test/actions';
import {
  buildCheckedJobData,
  buildDesign,
  buildJobData,
} from '../../test/builders';
import { renderFitChecker } from '../../test/fit-checker';
import { renderCalculator } from '../../test/render-app';

const TWO_SIDED_TRI_FOLD = { foldStyle: 'tri-fold', colorModeId: 'two-sides' };

describe('a one-sided job', () => {
  it('is offered both sides once it is folded', async () => {
    await renderCalculator();
    await pressButton(/^Fold:/);
    await pressRadio(/^Tri-fold/);

    await pressButton('Use Two-sided (+€40.00)');

    expect(getTotalText()).toBe('€170.00');
    expect(screen.queryByText(/^This price is for one side/)).toBeNull();
  });

  it('is not offered both sides while it is flat', async () => {
    await renderFitChecker();

    expect(screen.queryByText(/^This price is for one side/)).toBeNull();
  });

  it('gains its inside in the Fit checker', async () => {
    await renderFitChecker(buildJobData({ foldStyle: 'tri-fold' }));

    await pressButton(/^Use Two-sided/);

    expect(screen.getByRole('radio', { name: 'Inside' })).toBeOnTheScreen();
  });

  it('gets no warning about a back design of the wrong shape', async () => {
    await renderCalculator({
      ...buildCheckedJobData({ backDesignId: 'square' }),
      designs: [buildDesign(), buildDesign({ id: 'square', widthPx: 2551 })],
    });

    await pressButton(/^Material:/);

    expect(screen.queryByText(/not the shape of this job/)).toBeNull();
  });
});

describe('a two-sided tri-fold without its second design', () => {
  beforeEach(() => renderCalculator(buildCheckedJobData(TWO_SIDED_TRI_FOLD)));

  it('counts the blank side as a warning beside the safe margin', () => {
    expect(
      screen.getByRole('button', { name: 'Fit check: 2 warnings' }),
    ).toBeOnTheScreen();
  });

  it('leads from Fold & binding to the inside in the Fit checker', async () => {
    await pressButton(/^Fold:/);

    await pressButton('Choose your design');

    expect(screen.getByRole('radio', { name: 'Inside' })).toBeChecked();
  });

  it('calls that side the inside in the Material preview', async () => {
    await pressButton(/^Material:/);

    await pressButton('Show inside');

    expect(screen.getByText('Inside, no design yet')).toBeOnTheScreen();
  });

  it('calls the other side the outside in Ink coverage', async () => {
    await pressButton(/^Ink:/);

    expect(
      screen.getByText(/^Only the outside has a design/),
    ).toBeOnTheScreen();
  });
});

it('leads to "Rotate size" when turning the sheet crops its design', async () => {
  await renderCalculator(buildCheckedJobData());
  await pressButton(/^Fold:/);
  await pressRadio('Landscape');

  await pressButton('See how to fix it');

  expect(screen.getByRole('button', { name: 'Rotate size' })).toBeOnTheScreen();
});
