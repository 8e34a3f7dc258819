import { AppState } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createServices } from '../src/services/create-services';
import { advanceTime, pressButton } from './actions';
import { buildJobData } from './builders';
import { createLibrariesWithData } from './stored-data';

// Thursday 14 January 2027, local time.
const NOW = new Date(2027, 0, 14, 10);

/** Mounts the real App over `libraries`, with fake timers. Resolves to `libraries`. */
export async function launchApp(libraries) {
  jest.useFakeTimers({ now: NOW });
  AppState.addEventListener.mockClear();
  await render(<App services={createServices(libraries)} />);
  await advanceTime();
  return libraries;
}

/** Launches the app with `data` stored, or as a fresh install without it. */
export function renderApp(data) {
  return launchApp(createLibrariesWithData(data));
}

/** Launches the app and opens the first job of `data` in the Calculator. */
export async function renderCalculator(data = buildJobData()) {
  const libraries = await renderApp(data);
  await openJobRow(data.jobs[0].name);
  return libraries;
}

/** Launches the app and opens the Price list. */
export async function renderPriceList(data) {
  const libraries = await renderApp(data);
  await pressButton('Price list');
  return libraries;
}

export function openJobRow(jobName = 'Harbour Nights') {
  return pressButton(new RegExp(`^${jobName}`));
}

/** Ends the app without notice and launches it over the same storage. */
export async function restartApp(libraries) {
  await screen.unmount();
  await launchApp(libraries);
}

export function emitAppState(appState) {
  return act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}
