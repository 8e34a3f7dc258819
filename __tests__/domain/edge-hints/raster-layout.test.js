import { getRasterLayout } from '../../../src/domain/edge-hints/raster-layout';
import { buildCardInputs } from '../../../test/edge-rasters';

const settings = { bleedMm: 3, safeMm: 3 };

it('reduces a detailed preview to 5 px/mm', () => {
  expect(
    getRasterLayout(buildCardInputs({ pixelsPerMm: 20 }), {
      widthPx: 2000,
      heightPx: 1200,
    }),
  ).toMatchObject({
    widthPx: 500,
    heightPx: 300,
    trimDepth: 15,
    safeDepth: 30,
  });
});

it('maps the preview of an A0 poster pixel for pixel', () => {
  const inputs = {
    design: { widthPx: 5002, heightPx: 7057 },
    trimSize: { widthMm: 841, heightMm: 1189 },
    settings,
  };
  expect(
    getRasterLayout(inputs, { widthPx: 1452, heightPx: 2048 }).imageSize,
  ).toEqual({ widthPx: 1452, heightPx: 2048 });
});

it('refuses a 20,000 × 10 px image as the wrong shape', () => {
  const inputs = {
    ...buildCardInputs(),
    design: { widthPx: 20000, heightPx: 10 },
  };
  expect(getRasterLayout(inputs, { widthPx: 2048, heightPx: 1 })).toEqual({
    reason: 'wrong-shape',
  });
});

it('refuses a 1 × 1 px image on a square size as low resolution', () => {
  const design = { widthPx: 1, heightPx: 1 };
  const inputs = {
    design,
    trimSize: { widthMm: 100, heightMm: 100 },
    settings,
  };
  expect(getRasterLayout(inputs, design)).toEqual({ reason: 'low-resolution' });
});

it('refuses a margin of fewer than 5 px as low resolution', () => {
  const inputs = buildCardInputs({ bleedMm: 0, safeMm: 0.5 });
  expect(getRasterLayout(inputs, inputs.design)).toEqual({
    reason: 'low-resolution',
  });
});

it('has no margin to analyse when bleedMm and safeMm are 0', () => {
  const inputs = buildCardInputs({ bleedMm: 0, safeMm: 0 });
  expect(getRasterLayout(inputs, inputs.design)).toEqual({
    reason: 'no-margin',
  });
});
