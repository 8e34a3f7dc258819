import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getField,
  getTopLayer,
  pressButton,
} from '../../test/actions';
import {
  buildCheckedJobData,
  buildJob,
  buildJobData,
} from '../../test/builders';
import { runSteps, STEPS_BY_ACTION } from '../../test/faults/button-actions';
import { maskIds, readStorage } from '../../test/faults/storage-snapshots';
import { renderApp, renderCalculator } from '../../test/render-app';

const TAP_INTERVAL_MS = 200;

const getButton = name => getTopLayer().getByRole('button', { name });

function tapElement(element) {
  return fireEvent.press(element, { nativeEvent: { timestamp: Date.now() } });
}

async function tapOnce(button) {
  await tapElement(button);
  await advanceTime(TAP_INTERVAL_MS);
}

async function tapTwiceBeforeRender(button) {
  await act(async () => {
    await tapElement(button);
    await tapElement(button);
  });
  await advanceTime(TAP_INTERVAL_MS);
}

// Jest has no layout, so the second tap goes to every control it could land on.
async function tapThenTapEveryControl(button) {
  await tapOnce(button);
  const controls = [
    ...getTopLayer().getAllByRole(/^(button|radio|checkbox)$/),
    ...screen.queryAllByTestId('scrim'),
  ];
  for (const control of controls) {
    await tapElement(control);
  }
}

describe.each(Object.entries(STEPS_BY_ACTION))('%s', (_, steps) => {
  let expectedOutcome;

  async function getOutcome(tapButton) {
    const libraries = await renderApp(buildCheckedJobData());
    await runSteps(libraries, steps.slice(0, -1));
    await tapButton(getButton(steps.at(-1)));
    await advanceTime();
    const outcome = {
      texts: screen.getAllByText(/./).map(({ children }) => children.join('')),
      storage: maskIds(readStorage(libraries)),
      pickCount: libraries.launchImageLibrary.mock.calls.length,
      shareCount: libraries.share.open.mock.calls.length,
    };
    await screen.unmount();
    return outcome;
  }

  beforeAll(async () => {
    expectedOutcome = await getOutcome(tapOnce);
  });

  it('acts once when tapped twice before the screen changes', async () => {
    expect(await getOutcome(tapTwiceBeforeRender)).toEqual(expectedOutcome);
  });

  it('ignores a second tap on whatever replaced it', async () => {
    expect(await getOutcome(tapThenTapEveryControl)).toEqual(expectedOutcome);
  });
});

describe('while a job slides over Home', () => {
  const TRANSITION_TAP_DELAY_MS = 450;

  /** Opens the first job, and resolves to the button `name` of Home. */
  async function startTransition(name) {
    await renderApp({
      ...buildJobData(),
      jobs: [buildJob(), buildJob({ id: 'menu', name: 'Menu' })],
    });
    const button = getButton(name);
    await tapElement(getButton(/^Harbour Nights/));
    jest.setSystemTime(Date.now() + TRANSITION_TAP_DELAY_MS);
    return button;
  }

  it.each([/^Menu/, 'New job', 'Price list', 'Settings'])(
    'a tap on %s leaves that job open',
    async name => {
      await tapElement(await startTransition(name));
      await advanceTime();

      expect(getField('Job name')).toHaveDisplayValue('Harbour Nights');
    },
  );

  it('a long press opens no sheet', async () => {
    await fireEvent(await startTransition(/^Menu/), 'longPress');

    expect(
      screen.queryByTestId('bottom-sheet', { includeHiddenElements: true }),
    ).toBeNull();
  });
});

it('a stepper counts both taps', async () => {
  await renderCalculator(buildJobData({ foldStyle: 'saddle-stitch' }));
  await pressButton(/^Fold/);

  await tapOnce(getButton('More pages'));
  await tapOnce(getButton('More pages'));

  expect(screen.getByTestId('page-count-field')).toHaveDisplayValue('16');
});

it("a screen reader's presses, which have no timestamp, all count", async () => {
  await renderApp(buildJobData());

  for (const name of ['Settings', /^About/]) {
    await fireEvent.press(getButton(name), {
      nativeEvent: { timestamp: undefined },
    });
  }

  expect(screen.getByRole('heading', { name: /^About/ })).toBeOnTheScreen();
});

it('two quick presses at distant positions both count', async () => {
  await renderApp(buildJobData());

  for (const [name, pageY] of [
    ['Settings', 30],
    [/^About/, 450],
  ]) {
    await fireEvent.press(getButton(name), {
      nativeEvent: { timestamp: Date.now(), pageX: 360, pageY },
    });
  }

  expect(screen.getByRole('heading', { name: /^About/ })).toBeOnTheScreen();
});
