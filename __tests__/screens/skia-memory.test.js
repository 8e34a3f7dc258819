import { Skia } from '@shopify/react-native-skia';
import { advanceTime, pressButton, pressRadio } from '../../test/actions';
import { buildCheckedJobData, buildJobData } from '../../test/builders';
import { renderCalculator } from '../../test/render-app';

const { CanvasKit } = global;

// The factory of each type, as [object, method name]. Skia's wrap their result in `ref`.
const FACTORIES = {
  decodedImage: [CanvasKit, 'MakeImageFromEncoded'],
  renderedImage: [CanvasKit.Surface.prototype, 'makeImageSnapshot'],
  surface: [CanvasKit, 'MakeSurface'],
  texture: [CanvasKit.Image.prototype, 'makeShaderOptions'],
  picture: [CanvasKit.PictureRecorder.prototype, 'finishRecordingAsPicture'],
  recorder: [Skia, 'PictureRecorder'],
  paint: [Skia, 'Paint'],
  path: [Skia.Path, 'MakeFromSVGString'],
  dashEffect: [Skia.PathEffect, 'MakeDash'],
};

let spies;

beforeEach(() => {
  spies = Object.entries(FACTORIES).map(([type, [object, methodName]]) => ({
    type,
    spy: jest.spyOn(object, methodName),
  }));
});

afterEach(() => spies.forEach(({ spy }) => spy.mockRestore()));

/** Returns the type of each object that was created and not disposed of. */
function listLiveTypes() {
  return spies.flatMap(({ type, spy }) =>
    spy.mock.results
      .filter(({ value }) => !(value.ref ?? value).isDeleted())
      .map(() => type),
  );
}

function countLiveObjects(type) {
  return listLiveTypes().filter(liveType => liveType === type).length;
}

async function leaveScreen() {
  await pressButton('Back');
  await advanceTime();
}

it.each([
  ['Material with the sample', /^Material:/, buildJobData()],
  ['Material with a design', /^Material:/, buildCheckedJobData()],
  ['Fold with a leaflet', /^Fold:/, buildJobData({ foldStyle: 'tri-fold' })],
  ['Fold with a book', /^Fold:/, buildJobData({ foldStyle: 'saddle-stitch' })],
  ['Fold with a design', /^Fold:/, buildCheckedJobData()],
  ['Quote', /quote/i, buildCheckedJobData()],
])('leaving %s disposes of its Skia objects', async (_, buttonName, data) => {
  await renderCalculator(data);
  await pressButton(buttonName);
  expect(listLiveTypes()).not.toEqual([]);

  await leaveScreen();

  expect(listLiveTypes()).toEqual([]);
});

it('a design that loads after its screen has closed is disposed of', async () => {
  const { skiaData } = await renderCalculator(buildCheckedJobData());
  const { fromURI } = skiaData;
  let finishLoad;
  skiaData.fromURI = uri =>
    new Promise(resolve => {
      finishLoad = () => resolve(fromURI(uri));
    });
  await pressButton(/^Material:/);
  await leaveScreen();

  finishLoad();
  await advanceTime();

  expect(CanvasKit.MakeImageFromEncoded).toHaveBeenCalledTimes(1);
  expect(listLiveTypes()).toEqual([]);
});

it('the ink estimate keeps no Skia object', async () => {
  await renderCalculator(buildCheckedJobData());

  await pressButton(/^Ink:/);

  expect(CanvasKit.MakeImageFromEncoded).toHaveBeenCalledTimes(1);
  expect(listLiveTypes()).toEqual([]);
});

it('the Fit checker keeps no Skia object after saving a report', async () => {
  const { share } = await renderCalculator(buildCheckedJobData());
  await pressButton(/^Fit check/);

  await pressButton('Save report image');

  expect(share.open).toHaveBeenCalledTimes(1);
  expect(listLiveTypes()).toEqual([]);
});

describe('after fold style changes', () => {
  beforeEach(async () => {
    await renderCalculator();
    await pressButton(/^Fold:/);
    await pressRadio(/^Saddle stitch/);
    await pressRadio(/^Tri-fold/);
    await advanceTime();
  });

  it('only the picture of the current frame is alive', () => {
    expect(countLiveObjects('picture')).toBe(1);
  });

  it('only the textures of the two current sides are alive', () => {
    expect(countLiveObjects('texture')).toBe(2);
  });
});
