import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  dragSlider,
  getField,
  getTotalText,
  pressButton,
  pressRadio,
  typeText,
} from '../../test/actions';
import { buildCheckedJobData, buildJobData } from '../../test/builders';
import { renderCalculator } from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

const BOOKLET = { foldStyle: 'saddle-stitch' };
const TRI_FOLD = {
  foldStyle: 'tri-fold',
  sizeId: 'a4',
  orientation: 'landscape',
};

async function renderFoldScreen(data) {
  const libraries = await renderCalculator(data);
  await pressButton(/^Fold:/);
  return libraries;
}

const renderJob = jobOverrides => renderFoldScreen(buildJobData(jobOverrides));
const getScrubberText = () =>
  screen.getByTestId('fold-slider').props['aria-valuetext'];

describe('styles', () => {
  it('shows what a binding adds before it is chosen', async () => {
    await renderJob();

    expect(
      screen.getByRole('radio', { name: /^Saddle stitch/ }),
    ).toHaveTextContent(/\+€120\.00/);
  });

  it('folds an A4 job without a design from landscape', async () => {
    await renderJob({ sizeId: 'a4' });

    await pressRadio(/^Tri-fold/);

    expect(screen.getByTestId('flat-size')).toHaveTextContent(/297 × 210 mm/);
    expect(screen.getByTestId('finished-size')).toHaveTextContent(
      /100 × 210 mm/,
    );
  });

  it('folds like a letter in portrait', async () => {
    await renderJob(TRI_FOLD);

    await pressRadio('Portrait');

    expect(screen.getByTestId('finished-size')).toHaveTextContent(
      /210 × 100 mm/,
    );
  });

  it('mirrors the panels on the inside', async () => {
    await renderJob(TRI_FOLD);

    await pressRadio('Inside');

    expect(screen.getByTestId('fold-preview')).toHaveAccessibleName(
      'Tri-fold preview, inside: 100 + 100 + 97 mm · folds to 100 × 210 mm',
    );
    expect(screen.getAllByTestId('fold-panel')[2]).toHaveTextContent(
      'Page 4Flap97 mm',
    );
  });

  it('keeps a checked job checked when the current values are chosen', async () => {
    const libraries = await renderFoldScreen(buildCheckedJobData());

    await pressRadio(/^Flat/);
    await pressRadio('Portrait');
    await pressButton('Done');
    await pressButton('Save');

    expect(readStoredTable(libraries, 'jobs')[0].status).toBe('checked');
  });

  it('advises creasing heavy paper', async () => {
    await renderJob({ ...TRI_FOLD, paperId: 'kraft' });

    expect(screen.getByText(/^Paper above 170 gsm/)).toBeOnTheScreen();
  });

  it('switches to the binding that the advice suggests', async () => {
    await renderJob({ ...BOOKLET, pageCount: 96 });

    await pressButton('Switch to perfect bound');

    expect(screen.getByTestId('book-thickness')).toHaveTextContent(
      /^Spine.*about 8\.3 mm$/,
    );
  });
});

describe('page count', () => {
  it('reprices on a step', async () => {
    await renderJob(BOOKLET);

    await pressButton('More pages');

    expect(getField('Page count')).toHaveDisplayValue('12');
    expect(getTotalText()).toBe('€370.00');
  });

  it('reprices while typing', async () => {
    await renderJob(BOOKLET);

    await typeText('Page count', '16');

    expect(getTotalText()).toBe('€490.00');
  });

  it.each([
    ['abc', 'That is not a number. Use digits.'],
    ['', 'Enter a number.'],
    ['1004', 'Enter at most 1,000.'],
  ])('keeps the text "%s" and removes the price', async (text, message) => {
    await renderJob(BOOKLET);

    await typeText('Page count', text);

    expect(getField('Page count')).toHaveDisplayValue(text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.queryByTestId('price-total')).toBeNull();
  });

  it('steps from bad text to a priced count', async () => {
    await renderJob(BOOKLET);
    await typeText('Page count', 'abc');

    await pressButton('More pages');

    expect(getField('Page count')).toHaveDisplayValue('8');
    expect(getTotalText()).toBe('€250.00');
  });

  it('blocks Save while it is invalid', async () => {
    const libraries = await renderJob(BOOKLET);
    await typeText('Page count', '10');
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByTestId('save-job-button')).toBeOnTheScreen();
    expect(readStoredTable(libraries, 'jobs')[0].pageCount).toBe(8);
  });
});

describe('playback', () => {
  it('comes to rest part folded', async () => {
    await renderJob(TRI_FOLD);

    expect(getScrubberText()).toBe('30% closed');
  });

  it('plays until the piece is closed', async () => {
    await renderJob(TRI_FOLD);

    await pressButton('Play closing');
    await advanceTime(3000);

    expect(getScrubberText()).toBe('100% closed');
  });

  it('opens a piece that was scrubbed closed', async () => {
    await renderJob(TRI_FOLD);
    await dragSlider('fold-slider', 1);

    await pressButton('Play opening');
    await advanceTime(3000);

    expect(getScrubberText()).toBe('0% closed');
  });

  it('stays where it is paused', async () => {
    await renderJob(TRI_FOLD);
    await pressButton('Play closing');

    await pressButton('Pause');
    await advanceTime(3000);

    expect(getScrubberText()).toMatch(/^[5-7]\d% closed$/);
  });
});
