import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  getTotalText,
  pressButton,
  pressElement,
  pressRadio,
  toggleSwitch,
  typeText,
} from '../../test/actions';
import {
  buildCheckedJobData,
  buildFinish,
  buildJob,
  buildJobData,
  buildPriceList,
} from '../../test/builders';
import { renderCalculator } from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

const openPreview = () => pressButton(/^Material/);
const pressFinish = name => pressElement('checkbox', name);
const getSheet = () => screen.getByRole('img', { name: /148 × 210 mm/ });

async function renderPreview(data) {
  const libraries = await renderCalculator(data);
  await openPreview();
  return libraries;
}

function buildDataWithOptions(options, jobOverrides) {
  return { priceList: buildPriceList(options), jobs: [buildJob(jobOverrides)] };
}

describe('papers and finishes', () => {
  it('shows the price difference of each choice', async () => {
    await renderPreview();

    expect(screen.getByRole('radio', { name: /^Kraft/ })).toHaveTextContent(
      'Kraft+€60.00',
    );
    expect(
      screen.getByRole('checkbox', { name: /^Spot UV/ }),
    ).toHaveTextContent('Spot UV+€85.00');
  });

  it('reprices the job when a paper is tapped', async () => {
    await renderPreview();

    await pressRadio(/^Kraft/);

    expect(getTotalText()).toBe('€190.00');
  });

  it('reprices the job when a finish is tapped', async () => {
    await renderPreview();

    await pressFinish(/^Spot UV/);

    expect(getTotalText()).toBe('€215.00');
  });

  it('replaces gloss laminate with matte', async () => {
    await renderPreview(buildJobData({ finishIds: ['gloss'] }));

    await pressFinish(/^Matte laminate/);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
      /Matte laminate/,
    );
  });

  it('hands its choices to the Calculator to save', async () => {
    const libraries = await renderPreview();
    await pressRadio(/^Kraft/);
    await pressFinish(/^Spot UV/);

    await pressButton('Done');
    await pressButton('Save');

    expect(readStoredTable(libraries, 'jobs')[0]).toMatchObject({
      paperId: 'kraft',
      finishIds: ['spot-uv'],
    });
  });

  it('estimates the thickness of the paper', async () => {
    await renderPreview();

    expect(screen.getByText(/about 0\.15 mm thick/)).toBeOnTheScreen();
  });

  it('labels the spot UV area as an example', async () => {
    await renderPreview(buildJobData({ finishIds: ['spot-uv'] }));

    expect(screen.getByText('Example spot UV')).toBeOnTheScreen();
  });

  it('names a finish that it cannot draw', async () => {
    const finishes = [buildFinish({ id: 'drill', label: 'Hole drilling' })];

    await renderPreview(
      buildDataWithOptions({ finishes }, { finishIds: ['drill'] }),
    );

    expect(
      screen.getByText('In the price but not in the picture: Hole drilling.'),
    ).toBeOnTheScreen();
  });

  it('advises against spot UV once the paper is uncoated', async () => {
    await renderPreview(buildJobData({ finishIds: ['spot-uv'] }));

    await pressRadio(/^Kraft/);

    expect(screen.getByText(/^Spot UV soaks into uncoated/)).toBeOnTheScreen();
  });
});

describe('with 200 papers and 200 finishes', () => {
  const [silk] = buildPriceList().papers;
  const buildOptions = (option, name) =>
    Array.from({ length: 200 }, (_, index) => ({
      ...option,
      id: `${name}-${index}`,
      label: `${name} ${index}`,
    }));
  const data = buildDataWithOptions(
    {
      papers: buildOptions(silk, 'Paper'),
      finishes: buildOptions(buildFinish(), 'Finish'),
    },
    { paperId: 'Paper-0' },
  );

  it('mounts only a few of each', async () => {
    await renderPreview(data);

    expect(screen.getAllByRole('radio').length).toBeLessThan(20);
    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
  });

  it('finds the last paper by search', async () => {
    await renderPreview(data);
    await pressButton('Show all 200 papers');
    await typeText('Search', '199');

    await pressRadio(/Paper 199/);

    expect(getSheet()).toHaveAccessibleName(/on Paper 199/);
  });

  it('adds a chip for a finish chosen from the full list', async () => {
    await renderPreview(data);
    await pressButton('Show all 200 finishes');
    await typeText('Search', '199');

    await toggleSwitch('Finish 199');
    await pressButton('Close');

    expect(screen.getByRole('checkbox', { name: /Finish 199/ })).toBeChecked();
  });
});

describe('the sheet', () => {
  it('is described to screen readers', async () => {
    await renderPreview(buildJobData({ finishIds: ['matte', 'spot-uv'] }));

    expect(getSheet()).toHaveAccessibleName(
      'Front. 148 × 210 mm on Silk 170. 170 gsm, silk, smooth. Matte laminate and Spot UV',
    );
  });

  it('opens the close-up when it is tapped', async () => {
    await renderPreview();

    await act(() =>
      fireGestureHandler(getByGestureTestId('sheet-tap'), [{ x: 90, y: 90 }]),
    );
    await advanceTime();

    expect(getSheet()).toHaveAccessibleName(/^Front, close-up/);
  });

  it('returns from the close-up', async () => {
    await renderPreview();
    await pressButton('Show close-up');

    await pressButton('Show whole sheet');

    expect(getSheet()).toHaveAccessibleName(/^Front\./);
  });

  it('does not flip for a one-sided job', async () => {
    await renderPreview();

    expect(screen.queryByRole('button', { name: 'Show back' })).toBeNull();
  });

  it('flips to a labelled blank back for a two-sided job', async () => {
    await renderPreview(buildJobData({ colorModeId: 'two-sides' }));

    await pressButton('Show back');

    expect(screen.getByText('Back, no design yet')).toBeOnTheScreen();
  });

  it('is declared not colour-managed', async () => {
    await renderPreview();

    expect(screen.getByText(/not colour-managed/)).toBeOnTheScreen();
  });
});

describe('artwork', () => {
  it('offers to replace the sample with a design', async () => {
    await renderPreview();

    expect(
      screen.getByRole('button', { name: 'Choose your design' }),
    ).toBeOnTheScreen();
  });

  it('shows no sample when the job has a design', async () => {
    await renderPreview(buildCheckedJobData());

    expect(screen.getByText(/^Drag to tilt/)).toBeOnTheScreen();
    expect(screen.queryByText(/sample artwork/i)).toBeNull();
  });

  it('says when the file of the design is missing', async () => {
    const { fileSystem } = await renderCalculator(buildCheckedJobData());
    fileSystem.entries.delete('/documents/designs/design/preview.png');

    await openPreview();

    expect(
      screen.getByText(/file of your design is missing/),
    ).toBeOnTheScreen();
  });
});
