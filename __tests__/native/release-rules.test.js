import {
  findDevelopmentModules,
  findUnlinkedPackages,
} from '../../scripts/release/release-rules';

describe('findDevelopmentModules', () => {
  test.each([
    'dev/demo/demo-data.js',
    'test/fakes/mmkv.js',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/parent/node_modules/react-native-web/dist/index.js',
  ])('reports %s', path => {
    expect(findDevelopmentModules(['index.js', path])).toEqual([path]);
  });

  test.each([
    'src/App.js',
    'node_modules/library/dev/warnings.js',
    'node_modules/react-native-webview/index.js',
  ])('accepts %s', path => {
    expect(findDevelopmentModules([path])).toEqual([]);
  });
});

describe('findUnlinkedPackages', () => {
  const cliConfig = {
    dependencies: {
      picker: {
        platforms: { ios: { podspecPath: 'picker.podspec' }, android: null },
      },
    },
  };

  test('accepts a package that is linked on the platform', () => {
    expect(findUnlinkedPackages(['picker'], cliConfig, 'ios')).toEqual([]);
  });

  test('reports a package that is linked only on the other platform', () => {
    expect(findUnlinkedPackages(['picker'], cliConfig, 'android')).toEqual([
      'picker',
    ]);
  });

  test('reports a package that the CLI does not list', () => {
    expect(findUnlinkedPackages(['resizer'], cliConfig, 'ios')).toEqual([
      'resizer',
    ]);
  });
});
