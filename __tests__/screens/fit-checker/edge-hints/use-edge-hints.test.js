import { Skia } from '@shopify/react-native-skia';
import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../../../src/components/hooks/use-services';
import { useEdgeHints } from '../../../../src/screens/fit-checker/edge-hints/use-edge-hints';
import { createServices } from '../../../../src/services/create-services';
import { advanceTime } from '../../../../test/actions';
import { buildDesign } from '../../../../test/builders';
import { buildCardInputs, listHints } from '../../../../test/edge-rasters';
import { createFakeLibraries } from '../../../../test/fakes/libraries';
import { createImageBytes } from '../../../../test/images';

const LOGO_RECT = { x: 20, y: 140, width: 20, height: 20 };
const DRAW_FUNCTIONS_BY_ID = {
  plain: undefined,
  logo: canvas => canvas.drawRect(LOGO_RECT, Skia.Paint()),
};

function buildInputs(id, settings) {
  const inputs = buildCardInputs(settings);
  return { ...inputs, design: buildDesign({ id, ...inputs.design }) };
}

/** Renders the hook over storage that holds each design's preview and no original. */
async function renderEdgeHints(initialProps) {
  jest.useFakeTimers();
  const libraries = createFakeLibraries();
  for (const [id, draw] of Object.entries(DRAW_FUNCTIONS_BY_ID)) {
    const { design } = buildInputs(id);
    libraries.fileSystem.entries.set(
      `/documents/${design.previewUri}`,
      createImageBytes({ ...design, draw }),
    );
  }
  const loadFile = jest.spyOn(libraries.skiaData, 'fromURI');
  const services = createServices(libraries);
  const wrapper = props => <ServicesContext value={services} {...props} />;
  return {
    loadFile,
    ...(await renderHook(useEdgeHints, { initialProps, wrapper })),
  };
}

it('has the status "none" without a design', async () => {
  const { result } = await renderEdgeHints({
    ...buildCardInputs(),
    design: null,
  });
  expect(result.current).toMatchObject({ status: 'none', hints: [] });
});

it('has the status "checking" until the analysis ends', async () => {
  const { result } = await renderEdgeHints(buildInputs('logo'));
  expect(result.current).toMatchObject({ status: 'checking', hints: [] });
});

it('returns the hints of the preview', async () => {
  const { result } = await renderEdgeHints(buildInputs('logo'));
  await advanceTime();
  expect(listHints(result.current)).toEqual(['margin-content left']);
});

it('cannot tell when the preview is missing', async () => {
  const { result } = await renderEdgeHints(buildInputs('missing'));
  await advanceTime();
  expect(result.current).toMatchObject({
    status: 'cannot-tell',
    reason: 'unreadable',
  });
});

it('never returns the hints of the previous design', async () => {
  const { result, rerender } = await renderEdgeHints(buildInputs('logo'));
  await advanceTime();

  await rerender(buildInputs('plain'));

  expect(result.current).toMatchObject({ status: 'checking', hints: [] });
});

it('cancels the analysis when the design changes', async () => {
  const { result, rerender } = await renderEdgeHints(buildInputs('logo'));
  await rerender(buildInputs('plain'));
  await advanceTime();

  await rerender(buildInputs('logo'));

  expect(result.current.status).toBe('checking');
});

it('analyses again when the safe margin changes', async () => {
  const { result, rerender } = await renderEdgeHints(buildInputs('logo'));
  await advanceTime();

  await rerender(buildInputs('logo', { safeMm: 1 }));
  await advanceTime();

  expect(result.current.status).toBe('clear');
});

it('analyses each design and geometry once', async () => {
  const { loadFile, rerender } = await renderEdgeHints(buildInputs('logo'));
  await advanceTime();

  for (const id of ['logo', 'plain', 'logo']) {
    await rerender(buildInputs(id));
    await advanceTime();
  }

  expect(loadFile).toHaveBeenCalledTimes(2);
});
