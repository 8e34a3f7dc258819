import { screen } from '@testing-library/react-native';
import { Skia } from '@shopify/react-native-skia';
import {
  dragSlider,
  getTotalText,
  pressButton,
  pressRadio,
} from '../../../test/actions';
import { buildDesign, buildJobData } from '../../../test/builders';
import { chooseImage } from '../../../test/fit-checker';
import { createImageBytes } from '../../../test/images';
import { launchApp, openJobRow } from '../../../test/render-app';
import {
  createLibrariesWithData,
  storeDesignBytes,
} from '../../../test/stored-data';

// A5 with 3 mm bleed, at 1 px/mm.
const FILE_SIZE = { widthPx: 154, heightPx: 216 };
const BLACK_DESIGN = buildDesign({ id: 'black' });
const WHITE_DESIGN = buildDesign({ id: 'white' });

/** Stores a job whose front is BLACK_DESIGN unless `jobOverrides` says otherwise. */
function createLibraries(jobOverrides) {
  const designs = [BLACK_DESIGN, WHITE_DESIGN];
  const libraries = createLibrariesWithData({
    designs,
    ...buildJobData({ designId: 'black', ...jobOverrides }),
  });
  for (const design of designs) {
    const bytes = createImageBytes({ ...FILE_SIZE, color: design.id });
    storeDesignBytes(libraries, design, bytes);
  }
  return libraries;
}

async function renderInkScreen(libraries = createLibraries()) {
  await launchApp(libraries);
  await openJobRow();
  await pressButton(/^Ink:/);
}

/** Opens the screen and then returns a spy on further reads of design files. */
async function renderAndSpyOnReads() {
  const libraries = createLibraries();
  await renderInkScreen(libraries);
  return jest.spyOn(libraries.skiaData, 'fromURI');
}

test('a design attached from the empty state is estimated on return', async () => {
  const libraries = createLibraries({ designId: null });
  await renderInkScreen(libraries);

  await pressButton('Choose design');
  await chooseImage(libraries, FILE_SIZE);
  await pressButton('Attach to job');
  await pressButton('Back');

  expect(screen.getByText(/^About \d+% coverage$/)).toBeOnTheScreen();
});

test('the estimate shows each ink and the coverage', async () => {
  await renderInkScreen();

  expect(screen.getByTestId('ink-bar-cyan')).toHaveTextContent('Cyan72%');
  expect(screen.getByTestId('ink-bar-magenta')).toHaveTextContent('Magenta68%');
  expect(screen.getByTestId('ink-bar-yellow')).toHaveTextContent('Yellow67%');
  expect(screen.getByTestId('ink-bar-black')).toHaveTextContent('Black89%');
  expect(screen.getByText('About 99% coverage')).toBeOnTheScreen();
});

test('the estimate says that it assumes full colour', async () => {
  await renderInkScreen();

  expect(screen.getByText('Assumes full-colour printing.')).toBeOnTheScreen();
});

test('a suggestion alone does not change the price', async () => {
  await renderInkScreen();

  expect(screen.getByText('Suggests Heavy')).toBeOnTheScreen();
  expect(getTotalText()).toBe('€130.00');
});

test('one tap accepts the suggestion', async () => {
  await renderInkScreen();

  await pressButton('Use Heavy (+€30.00)');

  expect(getTotalText()).toBe('€160.00');
  expect(screen.getByText('Matches Heavy')).toBeOnTheScreen();
});

test('ink in the bleed is not counted', async () => {
  const libraries = createLibraries();
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('white'));
  const draw = canvas => canvas.drawRect(Skia.XYWHRect(3, 3, 148, 210), paint);
  const bytes = createImageBytes({ ...FILE_SIZE, color: 'black', draw });
  storeDesignBytes(libraries, BLACK_DESIGN, bytes);

  await renderInkScreen(libraries);

  expect(screen.getByText('About 0% coverage')).toBeOnTheScreen();
});

test('two sides are averaged', async () => {
  await renderInkScreen(
    createLibraries({ colorModeId: 'two-sides', backDesignId: 'white' }),
  );

  expect(screen.getByText('About 49% coverage')).toBeOnTheScreen();
  expect(screen.getByText(/Average of front and back/)).toBeOnTheScreen();
});

test('a one-sided job ignores its back design', async () => {
  await renderInkScreen(createLibraries({ backDesignId: 'white' }));

  expect(screen.getByText('About 99% coverage')).toBeOnTheScreen();
});

test('a two-sided job with one design names the side', async () => {
  await renderInkScreen(createLibraries({ colorModeId: 'two-sides' }));

  expect(screen.getByText(/Only the front has a design/)).toBeOnTheScreen();
});

test('progress shows while the design loads', async () => {
  const libraries = createLibraries();
  libraries.skiaData.fromURI = () => new Promise(() => {});

  await renderInkScreen(libraries);

  expect(screen.getByText('Measuring the ink…')).toBeOnTheScreen();
});

test('a missing file is reported with its side', async () => {
  const libraries = createLibraries({
    colorModeId: 'two-sides',
    backDesignId: 'white',
  });
  libraries.fileSystem.entries.delete(`/documents/${WHITE_DESIGN.previewUri}`);

  await renderInkScreen(libraries);

  expect(screen.getByText('Could not read image')).toBeOnTheScreen();
  expect(screen.getByText(/^The back design is missing/)).toBeOnTheScreen();
});

test('editing the level and reopening the screen reuses the estimate', async () => {
  const readSpy = await renderAndSpyOnReads();

  await dragSlider('ink-slider', 1);
  await pressButton('Done');
  await pressButton(/^Ink:/);

  expect(screen.getByText('About 99% coverage')).toBeOnTheScreen();
  expect(readSpy).not.toHaveBeenCalled();
});

test('another size is estimated anew', async () => {
  const readSpy = await renderAndSpyOnReads();
  await pressButton('Done');

  await pressButton(/^Size:/);
  await pressRadio(/^A4/);
  await pressButton(/^Ink:/);

  expect(readSpy).toHaveBeenCalledTimes(1);
});
