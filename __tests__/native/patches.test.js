import { readPlist, readText } from './project-files';

const RESIZER_DIRECTORY = 'node_modules/@bam.tech/react-native-image-resizer';
const RESIZER_PODSPEC = 'react-native-image-resizer.podspec';
const PICKER_DIRECTORY = 'node_modules/react-native-image-picker';

test('the resizer depends on no pod that React Native has removed', () => {
  expect(readText(`${RESIZER_DIRECTORY}/${RESIZER_PODSPEC}`)).not.toMatch(
    /React-Codegen|RCT-Folly/,
  );
});

test.each([RESIZER_PODSPEC, 'ios/ImageResizer.mm'])(
  '%s does not use AssetsLibrary',
  path => {
    expect(readText(`${RESIZER_DIRECTORY}/${path}`)).not.toContain(
      'AssetsLibrary',
    );
  },
);

test('the picker declares no collected data', () => {
  const manifest = readPlist(`${PICKER_DIRECTORY}/ios/PrivacyInfo.xcprivacy`);

  expect(manifest.NSPrivacyCollectedDataTypes).toEqual([]);
});

test('the picker has no code that requests camera access', () => {
  expect(
    readText(`${PICKER_DIRECTORY}/ios/ImagePickerManager.mm`),
  ).not.toContain('AVCaptureDevice');
});
