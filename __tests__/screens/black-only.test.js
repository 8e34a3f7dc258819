import { createElement } from 'react';
import { Group } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  dragSlider,
  getTotalText,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../test/actions';
import {
  buildCheckedJobData,
  buildColorMode,
  buildJobData,
  buildPriceList,
} from '../../test/builders';
import { countColoredPixels } from '../../test/colored-pixels';
import { createImageBytes, decodeImageBytes } from '../../test/images';
import { getPixel, readImagePixels, renderPixels } from '../../test/pixels';
import { launchApp, openJobRow, renderPriceList } from '../../test/render-app';
import {
  createLibrariesWithData,
  readStoredTable,
  storeDesignBytes,
} from '../../test/stored-data';

const COLOR_MODES = [
  buildColorMode(),
  buildColorMode({ id: 'black', label: 'Black', isBlackOnly: true }),
];
const QUOTE_THUMBNAIL_CENTER = [1210, 300];

const getSwitch = () => screen.getByRole('switch', { name: 'Black ink only' });

/** Opens a job with a solid red design in the Calculator. */
async function renderRedJob(colorModeId = 'black') {
  const data = {
    ...buildCheckedJobData({ colorModeId }),
    priceList: buildPriceList({ colorModes: COLOR_MODES }),
  };
  const libraries = createLibrariesWithData(data);
  const bytes = createImageBytes({ widthPx: 154, heightPx: 216, color: 'red' });
  storeDesignBytes(libraries, data.designs[0], bytes);
  await launchApp(libraries);
  await openJobRow();
}

/** Draws the Skia node of `type` that the screen has mounted, at a quarter of its size. */
function renderMountedScene(type) {
  const [node] = screen.container.queryAll(element => element.type === type);
  return renderPixels(
    <Group transform={[{ scale: 0.25 }]}>
      {createElement(type, node.props)}
    </Group>,
    { width: 190, height: 140 },
  );
}

describe('the price list', () => {
  it('stores the switch', async () => {
    const libraries = await renderPriceList(buildJobData());
    await pressButton(/^Two-sided/);

    await toggleSwitch('Black ink only');
    await pressButton('Done');
    await pressButton('Save');

    expect(readStoredTable(libraries, 'colorModes')[1].isBlackOnly).toBe(true);
  });

  it('says which modes are black only', async () => {
    await renderPriceList({
      priceList: buildPriceList({ colorModes: COLOR_MODES }),
    });

    expect(
      screen.getByRole('button', { name: /black only/ }),
    ).toHaveAccessibleName('Black, One side · black only, × 1.5');
  });

  it('turns the switch on for a black preset', async () => {
    await renderPriceList(buildJobData());
    await pressButton('Add colour mode');

    await pressButton('Black');

    expect(getSwitch()).toBeChecked();
  });

  it('turns it off again for a colour preset', async () => {
    await renderPriceList(buildJobData());
    await pressButton('Add colour mode');
    await pressButton('Black');

    await pressButton('Full colour, two-sided');

    expect(getSwitch()).not.toBeChecked();
  });
});

it('black only does not change the price', async () => {
  await renderRedJob();

  expect(getTotalText()).toBe('€130.00');
});

describe.each([
  ['Material', 'skFill'],
  ['Fold', 'skPicture'],
  ['Ink', 'skFill'],
])('the %s picture', (toolName, nodeType) => {
  async function renderTool(colorModeId) {
    await renderRedJob(colorModeId);
    await pressButton(new RegExp(`^${toolName}:`));
    await advanceTime();
    return renderMountedScene(nodeType);
  }

  it('has no colour in black only', async () => {
    expect(countColoredPixels(await renderTool('black'))).toBe(0);
  });

  it('has colour in full colour', async () => {
    expect(countColoredPixels(await renderTool('one-side'))).toBeGreaterThan(
      2000,
    );
  });
});

it.each(['Material', 'Fold'])('%s says why it is grey', async toolName => {
  await renderRedJob();

  await pressButton(new RegExp(`^${toolName}:`));

  expect(screen.getByText(/prints in black ink only/)).toBeOnTheScreen();
});

it('the quote shows the design in grey', async () => {
  await renderRedJob();

  await pressButton('Quote');
  await advanceTime();

  const { source } = screen.getByTestId('quote-image', {
    includeHiddenElements: true,
  }).props;
  const image = decodeImageBytes(
    Buffer.from(source.uri.split(',')[1], 'base64'),
  );
  const [red, green, blue] = getPixel(
    readImagePixels(image),
    ...QUOTE_THUMBNAIL_CENTER,
  );
  expect([red, green, blue]).toEqual([77, 77, 77]);
});

describe('the ink estimate', () => {
  beforeEach(async () => {
    await renderRedJob();
    await pressButton(/^Ink:/);
  });

  it('lists black alone', () => {
    expect(screen.getByTestId(/^ink-bar-/)).toHaveTextContent('Black70%');
  });

  it('takes the black as the coverage', () => {
    expect(screen.getByText('About 70% coverage')).toBeOnTheScreen();
  });

  it('states its rule', () => {
    expect(
      screen.getByText('Black ink only, so colours count as greys.'),
    ).toBeOnTheScreen();
  });

  it('is made anew for full colour', async () => {
    await pressButton('Done');
    await pressButton(/^Colour:/);
    await pressRadio(/^Full colour/);

    await pressButton(/^Ink:/);

    expect(screen.getByTestId('ink-bar-yellow')).toHaveTextContent(
      'Yellow100%',
    );
  });
});

it('the ink quality note speaks of greys', async () => {
  await renderRedJob();
  await pressButton(/^Ink:/);

  await dragSlider('ink-slider', 0.5);

  expect(screen.getByText(/Expect smooth greys/)).toBeOnTheScreen();
});
