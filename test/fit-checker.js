import { screen } from '@testing-library/react-native';
import { pressButton, pressElement } from './actions';
import { queuePickedImage } from './fit-builders';
import { renderCalculator } from './render-app';

/** Launches the app and opens the first job of `data` in the Fit Checker. */
export async function renderFitChecker(data) {
  const libraries = await renderCalculator(data);
  await pressButton(/^Fit check/);
  return libraries;
}

export function chooseImage(libraries, image, buttonName = 'Choose design') {
  queuePickedImage(libraries, image);
  return pressButton(buttonName);
}

export function toggleSafeMarginCheckbox() {
  return pressElement('checkbox', 'Text and logos sit inside the safe line');
}

/** Returns the badge text of 'bleed', 'dpi', 'orientation' or 'safe'. */
export function getVerdictText(check) {
  return screen.getByTestId(`${check}-verdict`).props.children;
}
