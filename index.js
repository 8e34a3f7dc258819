import { AppRegistry, Image, Linking } from 'react-native';
import imageResizer from '@bam.tech/react-native-image-resizer';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { launchImageLibrary } from 'react-native-image-picker';
import { createMMKV } from 'react-native-mmkv';
import share from 'react-native-share';
import { name as appName } from './app.json';
import boldFont from './fonts/Arimo-Bold.ttf';
import regularFont from './fonts/Arimo-Regular.ttf';
import { App } from './src/App';
import { createServices } from './src/services/create-services';
import { fonts } from './src/theme';

const services = createServices({
  createMMKV,
  fileSystem,
  // In a release build `uri` is a raw resource name on Android and a file: URL
  // on iOS. Skia's loader accepts both.
  fontUrls: {
    [fonts.regular]: Image.resolveAssetSource(regularFont).uri,
    [fonts.bold]: Image.resolveAssetSource(boldFont).uri,
  },
  getFileUrl: path => `file://${path}`,
  getImageSize: Image.getSize,
  imageResizer,
  launchImageLibrary,
  linking: Linking,
  share,
  skiaData: Skia.Data,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
