import { ThemeProvider } from '@react-native-material/core';
import { render, screen } from '@testing-library/react-native';
import { LastPressContext } from '../../../../src/components/hooks/use-double-tap-filter';
import { materialTheme } from '../../../../src/components/material-theme';
import { EdgeHintsCard } from '../../../../src/screens/fit-checker/edge-hints/EdgeHintsCard';
import { pressButton } from '../../../../test/actions';

function buildHint(x) {
  return {
    kind: 'margin-content',
    edge: 'top',
    rect: { x, y: 2, width: 10, height: 5 },
  };
}

async function renderCard(fields) {
  jest.useFakeTimers();
  const onSelect = jest.fn();
  const edgeHints = { hints: [], uncertainEdges: [], reason: null, ...fields };
  await render(
    <ThemeProvider theme={materialTheme}>
      <LastPressContext value={{ current: null }}>
        <EdgeHintsCard edgeHints={edgeHints} onSelect={onSelect} />
      </LastPressContext>
    </ThemeProvider>,
  );
  return onSelect;
}

it('is absent without a design', async () => {
  await renderCard({ status: 'none' });
  expect(screen.queryByText('Edge hints')).toBeNull();
});

it.each([
  [{ status: 'checking' }, /^Checking the edges/],
  [{ status: 'clear' }, /^No text or logos seen/],
  [{ status: 'cannot-tell', reason: 'wrong-shape' }, /matches the shape/],
  [{ status: 'cannot-tell', reason: 'low-resolution' }, /too little detail/],
  [{ status: 'cannot-tell', reason: 'no-margin' }, /in Settings/],
  [{ status: 'cannot-tell', reason: 'unreadable' }, /could not be read/],
  [
    { status: 'cannot-tell', uncertainEdges: ['top', 'left'] },
    /the top and left edges/,
  ],
  [
    {
      status: 'cannot-tell',
      uncertainEdges: ['top', 'right', 'bottom', 'left'],
    },
    /every edge/,
  ],
])('explains %j', async (fields, expectedText) => {
  await renderCard(fields);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('names an uncertain edge beside the hints', async () => {
  await renderCard({
    status: 'found',
    hints: [buildHint(10)],
    uncertainEdges: ['bottom'],
  });
  expect(screen.getByText(/reaches the bottom edge/)).toBeOnTheScreen();
});

it('cycles through the hints of one edge, a tap at a time', async () => {
  const onSelect = await renderCard({
    status: 'found',
    hints: [buildHint(10), buildHint(70)],
  });

  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await pressButton(/^Content near the top edge/);
  }

  expect(onSelect.mock.calls.map(([hint]) => hint.rect.x)).toEqual([
    10, 70, 10,
  ]);
});

it('selects only the start of a hint that spans a whole edge', async () => {
  const rect = { x: 3, y: 0, width: 148, height: 3 };
  const onSelect = await renderCard({
    status: 'found',
    hints: [{ kind: 'blank-bleed', edge: 'top', rect }],
  });

  await pressButton(/^Blank bleed on the top edge/);

  expect(onSelect.mock.lastCall[0].rect).toEqual({ ...rect, width: 24 });
});
