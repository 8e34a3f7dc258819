import { existsSync, readFileSync } from 'node:fs';
import appJson from '../../app.json';
import { dependencies } from '../../package.json';
import { colors, fonts } from '../../src/theme';
import { readText, readXmlElements } from './project-files';

const MAIN_DIRECTORY = 'android/app/src/main';
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(
  `${MAIN_DIRECTORY}/java/app/quoin/MainActivity.kt`,
);
const [application] = readXmlElements(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
  'application',
);

/** Lists the permissions that the app and its npm packages request and the app does not remove. */
function listMergedPermissions(buildType) {
  const permissions = [
    `android/app/src/${buildType}`,
    MAIN_DIRECTORY,
    ...Object.keys(dependencies).map(
      name => `node_modules/${name}/android/src/main`,
    ),
  ]
    .map(directory => `${directory}/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => readXmlElements(path, 'uses-permission'));
  const removedNames = permissions
    .filter(permission => permission['tools:node'] === 'remove')
    .map(permission => permission['android:name']);
  return permissions
    .map(permission => permission['android:name'])
    .filter(name => !removedNames.includes(name));
}

test('the release build requests no permission', () => {
  expect(listMergedPermissions('release')).toEqual([]);
});

test.each(['debug', 'debugOptimized'])(
  'the %s build can reach Metro',
  buildType => {
    expect(listMergedPermissions(buildType)).toEqual([
      'android.permission.INTERNET',
    ]);
  },
);

test('cloud backup is off', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('right-to-left layout is off', () => {
  expect(application['android:supportsRtl']).toBe('false');
});

test('the theme is light', () => {
  expect(
    readXmlElements(`${MAIN_DIRECTORY}/res/values/styles.xml`, 'style'),
  ).toContainEqual({
    name: 'AppTheme',
    parent: 'Theme.AppCompat.Light.NoActionBar',
  });
});

test('the launch screen has the colour of the header', () => {
  expect(readText(`${MAIN_DIRECTORY}/res/values/colors.xml`)).toContain(
    `<color name="primary">${colors.primary}</color>`,
  );
});

test('the application id is app.quoin', () => {
  expect(buildScript).toContain('applicationId "app.quoin"');
});

test('the version and build number come from app.json', () => {
  expect(buildScript.match(/version(Code|Name) .*/g)).toEqual([
    'versionCode appJson.buildNumber',
    'versionName appJson.version',
  ]);
});

test('only the debug build is signed with the debug key', () => {
  const [, releaseBuildType] = buildScript.match(
    /buildTypes \{.*release \{(.*)/s,
  );

  expect(releaseBuildType).not.toContain('signingConfigs.debug');
});

test('the activity starts the component that index.js registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});

test('the activity sets the fragment factory before it restores state', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\).*super\.onCreate/s,
  );
});

test.each(Object.values(fonts))('the assets hold the current %s', family => {
  const linkedFont = readFileSync(
    `${MAIN_DIRECTORY}/assets/fonts/${family}.ttf`,
  );

  expect(linkedFont.equals(readFileSync(`fonts/${family}.ttf`))).toBe(true);
});
