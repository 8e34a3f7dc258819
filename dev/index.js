import { AppRegistry } from 'react-native';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { name as appName } from '../app.json';
import { createServices } from '../src/services/create-services';
import { showPhoneFrame } from './phone-frame';
import { addPressTimestamps } from './stand-ins/press-timestamps';

const MIN_FRAMED_WINDOW_WIDTH = 760;

const rootTag = document.getElementById('root');
const url = new URL(location.href);

async function createBrowserServices() {
  // Modules that import Skia need CanvasKit first, so they are imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  await Promise.all(Array.from(document.fonts, font => font.load()));
  const { createBrowserLibraries } = await import('./stand-ins/libraries');
  return createServices(await createBrowserLibraries());
}

if (url.searchParams.has('demo')) {
  const { storeDemoData } = await import('./demo/demo-data');
  await storeDemoData(await createBrowserServices());
  url.searchParams.delete('demo');
  history.replaceState(null, '', url);
}

if (
  innerWidth >= MIN_FRAMED_WINDOW_WIDTH &&
  !url.searchParams.has('fullscreen')
) {
  showPhoneFrame(rootTag);
} else {
  const services = await createBrowserServices();
  const { App } = await import('../src/App');
  addPressTimestamps();
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication(appName, { rootTag });
}
