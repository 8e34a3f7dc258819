import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { queuePickedFile } from '../../../../test/fakes/libraries';
import { getVerdictText, renderFitChecker } from '../../../../test/fit-checker';
import { createImageBytes } from '../../../../test/images';

// A5 with 3 mm bleed, at 5 px/mm.
const IMAGE_SIZE = { widthPx: 770, heightPx: 1080 };

/** Opens the Fit Checker and chooses a white design with one black `rect`, in pixels. */
async function chooseDesignWithRect(rect, imageSize = IMAGE_SIZE) {
  const libraries = await renderFitChecker();
  const draw = canvas => canvas.drawRect(rect, Skia.Paint());
  queuePickedFile(libraries, {
    bytes: createImageBytes({ ...imageSize, color: 'white', draw }),
  });
  await pressButton('Choose design');
}

it('lists a logo in the margin and outlines it on the proof', async () => {
  await chooseDesignWithRect({ x: 20, y: 500, width: 40, height: 40 });

  expect(screen.getByText('Content near the left edge')).toBeOnTheScreen();
  expect(
    screen.getByTestId('proof-highlights', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('asks for bleed before content is moved in a design without bleed', async () => {
  await chooseDesignWithRect(
    { x: 20, y: 500, width: 40, height: 40 },
    { widthPx: 740, heightPx: 1050 },
  );

  expect(screen.getByText('Add bleed, then check again')).toBeOnTheScreen();
});

it('reports blank bleed without changing the bleed verdict', async () => {
  await chooseDesignWithRect({ x: 15, y: 15, width: 740, height: 1050 });

  expect(screen.getAllByText(/^Blank bleed on/)).toHaveLength(4);
  expect(getVerdictText('bleed')).toBe('Pass');
});

it('leaves the safe margin to be confirmed when nothing is found', async () => {
  await chooseDesignWithRect({ x: 300, y: 500, width: 40, height: 40 });

  expect(screen.getByText('None found')).toBeOnTheScreen();
  expect(getVerdictText('safe')).toBe('Warn');
});
