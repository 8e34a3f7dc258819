import { format } from 'node:util';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList is given a tall viewport of small rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 900 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 30 }),
  };
});

// The device locale is en-US, whatever the locale of the machine.
const { NumberFormat } = Intl;
Intl.NumberFormat = function createNumberFormat(
  locale = 'en-US',
  options = {},
) {
  return new NumberFormat(locale, options);
};

fc.configureGlobal({ seed: 20270109 });

// A console error or warning fails the test that caused it.
let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
