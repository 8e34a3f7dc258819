import { screen } from '@testing-library/react-native';
import { parseAllDocuments } from 'yaml';
import {
  getTotalText,
  pressButton,
  tapSlider,
  typeText,
} from '../../test/actions';
import { renderApp } from '../../test/render-app';
import { readText } from './project-files';

// Maestro needs a device, so these tests keep the flows' ids and totals current.

function listSelectors(flowPath) {
  const [, commands] = parseAllDocuments(readText(`.maestro/${flowPath}`));
  return commands
    .toJS()
    .map(
      command => command.tapOn ?? command.assertVisible ?? command.swipe?.from,
    )
    .filter(selector => selector?.id);
}

function getFirstTotalPattern(flowPath) {
  const { text } = listSelectors(flowPath).find(
    ({ id }) => id === 'price-total',
  );
  return new RegExp(`^${text}$`);
}

/** Presses each button in a fresh install. Resolves to every test id shown on the way. */
async function pressButtonsFromFreshInstall(buttonNames) {
  const listTestIds = () =>
    screen.queryAllByTestId(/./).map(element => element.props.testID);
  await renderApp();
  const testIds = listTestIds();
  for (const name of buttonNames) {
    await pressButton(name);
    testIds.push(...listTestIds());
  }
  return testIds;
}

const NEW_JOB_BUTTONS = ['Create price list', 'Metric', 'Save', 'New job'];

test('the screens have every test id that the flows select', async () => {
  const selectedIds = [
    'subflows/start-new-job.yaml',
    'price-a-job.yaml',
    'save-and-reopen.yaml',
  ]
    .flatMap(listSelectors)
    .map(({ id }) => id);

  const shownIds = await pressButtonsFromFreshInstall([
    ...NEW_JOB_BUTTONS,
    'Save',
  ]);

  expect(selectedIds.filter(id => !shownIds.includes(id))).toEqual([]);
});

test('start-new-job expects the total of a new job', async () => {
  await pressButtonsFromFreshInstall(NEW_JOB_BUTTONS);

  expect(getTotalText()).toMatch(
    getFirstTotalPattern('subflows/start-new-job.yaml'),
  );
});

test('price-a-job expects the total at the middle of the slider', async () => {
  await pressButtonsFromFreshInstall(NEW_JOB_BUTTONS);

  await tapSlider('quantity-slider', 0.5);

  expect(getTotalText()).toMatch(getFirstTotalPattern('price-a-job.yaml'));
});

test('save-and-reopen expects the total of 1,000 copies', async () => {
  await pressButtonsFromFreshInstall(NEW_JOB_BUTTONS);

  await typeText('Exact quantity', '1000');

  expect(getTotalText()).toMatch(getFirstTotalPattern('save-and-reopen.yaml'));
});
