import { AppRegistry, Image, Linking } from 'react-native';
import imageResizer from '@bam.tech/react-native-image-resizer';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { launchImageLibrary } from 'react-native-image-picker';
import { createMMKV } from 'react-native-mmkv';
import share from 'react-native-share';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/services/create-services';

const services = createServices({
  createMMKV,
  fileSystem,
  getFileUrl: path => `file://${path}`,
  getImageSize: Image.getSize,
  imageResizer,
  launchImageLibrary,
  linking: Linking,
  share,
  skiaData: Skia.Data,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
