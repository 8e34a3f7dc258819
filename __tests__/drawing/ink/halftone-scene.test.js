import { HalftoneScene } from '../../../src/drawing/ink/HalftoneScene';
import { getPixel, renderPixels } from '../../../test/pixels';

function renderHalftone({
  coveragePct,
  isBlackOnly,
  coating = 'silk',
  tint = '#FFFFFF',
}) {
  return renderPixels(
    <HalftoneScene
      paper={{ coating, tint }}
      coveragePct={coveragePct}
      isBlackOnly={isBlackOnly}
      cellSize={10}
    />,
    { width: 100, height: 100 },
  );
}

async function measureBrightness(options) {
  const { data } = await renderHalftone(options);
  const channels = data.filter((_, index) => index % 4 !== 3);
  return channels.reduce((sum, value) => sum + value, 0) / channels.length;
}

test('each level is clearly darker than the one before', async () => {
  const light = await measureBrightness({ coveragePct: 20 });
  const medium = await measureBrightness({ coveragePct: 55 });
  const heavy = await measureBrightness({ coveragePct: 85 });

  expect(light - medium).toBeGreaterThan(40);
  expect(medium - heavy).toBeGreaterThan(40);
});

test('the paper tint shows between the dots', async () => {
  const pixels = await renderHalftone({ coveragePct: 20, tint: '#CFAF83' });

  expect(getPixel(pixels, 0, 0)).toEqual([207, 175, 131, 255]);
});

test('heavy ink is less dense on uncoated paper than on gloss', async () => {
  const uncoated = await measureBrightness({
    coveragePct: 85,
    coating: 'uncoated',
  });
  const gloss = await measureBrightness({ coveragePct: 85, coating: 'gloss' });

  expect(uncoated - gloss).toBeGreaterThan(20);
});

test.each([20, 55, 85, 100])(
  'black dots of %i%% cover that share of the paper',
  async coveragePct => {
    const { data } = await renderHalftone({ coveragePct, isBlackOnly: true });

    const reds = data.filter((_, index) => index % 4 === 0);
    const inkedPct = (100 * reds.filter(red => red < 155).length) / reds.length;
    expect(Math.abs(inkedPct - coveragePct)).toBeLessThan(1.5);
  },
);
