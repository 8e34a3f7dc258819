const NATIVE_LIBRARIES = {
  group: [
    'react-native-mmkv',
    'react-native-image-picker',
    'react-native-share',
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
  ],
  message: 'Only index.js imports this library. Use the injected services.',
};

const UI_LIBRARIES = {
  group: [
    'react',
    'react-native*',
    'react-redux',
    '@react-*/*',
    '@reduxjs/*',
    '@shopify/*',
  ],
  message: 'This layer imports no React, React Native, Redux or Skia.',
};

/** Builds an override that stops `files` importing from `directoryNames`. */
function restrictImports(files, directoryNames, extraPatterns = []) {
  const layerPattern = {
    group: [...directoryNames, 'dev', 'test'].map(name => `**/${name}/*`),
    message: 'Imports point one way: see docs/architecture.md.',
  };
  const patterns = [NATIVE_LIBRARIES, layerPattern, ...extraPatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const VIEW_LAYERS = ['screens', 'components', 'drawing'];
const ABSENT_IN_HERMES = 'Hermes does not provide this API.';

const BROWSER_ONLY_SYNTAX = [
  {
    selector:
      'JSXOpeningElement[name.name=/^(Switch|ActivityIndicator)$/] > JSXAttribute[name.name="aria-label"]',
    message: 'A phone ignores aria-label here. Use accessibilityLabel.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/(Text|Caption|Heading)$/] > JSXAttribute[name.name="aria-live"]',
    message: 'A phone ignores aria-live here. Use accessibilityLiveRegion.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name!=/(Text|Caption|Heading)$/] > JSXExpressionContainer > Literal[value=" "]',
    message: 'A phone renders a string only inside a Text.',
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { atob: 'readonly', btoa: 'readonly' },
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/', '!.*.js'],
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  overrides: [
    restrictImports(['src/**'], []),
    restrictImports(['src/components/**'], ['screens']),
    restrictImports(['src/drawing/**'], ['screens', 'components', 'store']),
    restrictImports(['src/store/**'], VIEW_LAYERS),
    restrictImports(['src/services/**'], [...VIEW_LAYERS, 'store']),
    restrictImports(
      ['src/storage/**'],
      [...VIEW_LAYERS, 'store', 'strings'],
      [UI_LIBRARIES],
    ),
    restrictImports(
      ['src/domain/**'],
      [...VIEW_LAYERS, 'store', 'storage', 'services', 'strings'],
      [UI_LIBRARIES],
    ),
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: ABSENT_IN_HERMES },
          ...['window', 'document', 'navigator'].map(name => ({
            name,
            message: 'DOM globals belong in dev/.',
          })),
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
            name,
            message: 'The app makes no network calls.',
          })),
        ],
        'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'formatToParts' },
            { property: 'toSorted' },
            { object: 'Intl', property: 'DisplayNames' },
            { object: 'Intl', property: 'supportedValuesOf' },
          ].map(entry => ({ ...entry, message: ABSENT_IN_HERMES })),
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    { files: ['test/**', '__tests__/**'], env: { jest: true, node: true } },
  ],
};
