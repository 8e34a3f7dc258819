import {
  act,
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { THUMB_SIZE } from '../src/components/Slider';

// Longer than a screen transition and shorter than the snackbar's display time.
const SETTLE_DURATION_MS = 1000;
const SLIDER_TRACK_WIDTH = 300;

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns queries over what the user can reach: the dialog, the sheet or the screen. */
export function getTopLayer() {
  const overlay =
    screen.queryByTestId('dialog') ?? screen.queryByTestId('bottom-sheet');
  return overlay ? within(overlay) : screen;
}

export async function pressElement(role, name) {
  await userEvent.press(getTopLayer().getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = name => pressElement('button', name);
export const pressRadio = name => pressElement('radio', name);

export function toggleSwitch(name) {
  const element = getTopLayer().getByRole('switch', { name });
  return fireEvent(element, 'valueChange', !element.props.value);
}

export function getField(label) {
  return getTopLayer().getByLabelText(label);
}

/** Replaces a field's text. As on a phone, the field does not blur. */
export function typeText(label, text) {
  return fireEvent.changeText(getField(label), text);
}

export function blurField(label) {
  return fireEvent(getField(label), 'blur');
}

async function fireSliderGesture(testID, gestureName, fraction) {
  const layout = { width: SLIDER_TRACK_WIDTH + THUMB_SIZE };
  await fireEvent(screen.getByTestId(`${testID}-track`), 'layout', {
    nativeEvent: { layout },
  });
  const x = THUMB_SIZE / 2 + fraction * SLIDER_TRACK_WIDTH;
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({
    state,
    x,
  }));
  await act(() =>
    fireGestureHandler(getByGestureTestId(`${testID}-${gestureName}`), events),
  );
  await advanceTime();
}

/** Drags a slider to `fraction` (0 to 1) of its track. */
export const dragSlider = (testID, fraction) =>
  fireSliderGesture(testID, 'pan', fraction);
export const tapSlider = (testID, fraction) =>
  fireSliderGesture(testID, 'tap', fraction);

/** Returns the total in the price bar of the top screen. */
export function getTotalText() {
  return screen.getByTestId('price-total').props.children;
}
