import { readdirSync, readFileSync } from 'node:fs';
import { ICON_IMAGES } from '../../scripts/icons/icon-images';
import { readText } from './project-files';

const IOS_CATALOG = 'ios/Quoin/Images.xcassets';
const PNG_COLOR_TYPE_RGB = 2;

function readPngHeader(path) {
  const bytes = readFileSync(path);
  return {
    widthPx: bytes.readUInt32BE(16),
    heightPx: bytes.readUInt32BE(20),
    colorType: bytes[25],
  };
}

test.each(ICON_IMAGES)(
  '$path has its declared size',
  ({ path, widthPx, heightPx }) => {
    expect(readPngHeader(path)).toMatchObject({ widthPx, heightPx });
  },
);

test.each([
  `${IOS_CATALOG}/AppIcon.appiconset/default.png`,
  'store/android/feature-graphic.png',
])('%s has no alpha channel, as its store requires', path => {
  expect(readPngHeader(path).colorType).toBe(PNG_COLOR_TYPE_RGB);
});

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
  '%s lists exactly the images it holds',
  setName => {
    const directory = `${IOS_CATALOG}/${setName}`;
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));

    expect(new Set(images.map(image => image.filename))).toEqual(
      new Set(readdirSync(directory).filter(name => name.endsWith('.png'))),
    );
  },
);
