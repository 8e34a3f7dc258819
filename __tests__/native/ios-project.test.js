import appJson from '../../app.json';
import { fonts } from '../../src/theme';
import { readPlist, readText } from './project-files';

const infoPlist = readPlist('ios/Quoin/Info.plist');
const xcodeProject = readText('ios/Quoin.xcodeproj/project.pbxproj');
const textFontFileNames = Object.values(fonts).map(family => `${family}.ttf`);

test.each([
  ['MARKETING_VERSION', appJson.version],
  ['CURRENT_PROJECT_VERSION', String(appJson.buildNumber)],
  ['PRODUCT_BUNDLE_IDENTIFIER', 'app.quoin'],
  ['IPHONEOS_DEPLOYMENT_TARGET', '15.1'],
])('every configuration sets %s to %s', (settingName, expectedValue) => {
  const values = xcodeProject.match(
    new RegExp(`(?<=${settingName} = )[^;]+`, 'g'),
  );

  expect(new Set(values)).toEqual(new Set([expectedValue]));
});

test('the display name is the one in app.json', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(appJson.displayName);
});

test('the scene starts the component that index.js registers', () => {
  expect(readText('ios/Quoin/SceneDelegate.swift')).toContain(
    `withModuleName: "${appJson.name}"`,
  );
});

test('UIAppFonts lists the text fonts and the icon font', () => {
  expect(new Set(infoPlist.UIAppFonts)).toEqual(
    new Set([...textFontFileNames, 'MaterialDesignIcons.ttf']),
  );
});

test.each([...textFontFileNames, 'PrivacyInfo.xcprivacy'])(
  'the build copies %s into the app',
  fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  },
);

test('only the photo library has usage descriptions', () => {
  const usageKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the privacy manifest declares no collection or tracking', () => {
  expect(readPlist('ios/Quoin/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the interface style is light', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test('an iPhone stays in portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('an iPad supports all four orientations', () => {
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});
