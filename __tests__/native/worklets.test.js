// Jest and the browser run worklets as ordinary functions, so only a phone would
// show these faults.
import { readdirSync } from 'node:fs';
import { parseSync, traverse } from '@babel/core';
import { readText } from './project-files';

const PARSE_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } };
const WORKLET_HOOK_NAME = /^use(DerivedValue|AnimatedStyle|AnimatedProps)$/;
const LIBRARY_WORKLET_NAMES = ['clamp', 'scheduleOnRN', 'withTiming'];

function isWorklet({ node, parent }) {
  return (
    node.body.directives?.some(({ value }) => value.value === 'worklet') ||
    WORKLET_HOOK_NAME.test(parent.callee?.name)
  );
}

/** Returns the Babel path of each worklet in `source`. */
function listWorklets(source) {
  const worklets = [];
  traverse(parseSync(source, PARSE_OPTIONS), {
    Function(path) {
      if (isWorklet(path)) {
        worklets.push(path);
      }
    },
  });
  return worklets;
}

/** Returns `{ name, isCalled, isDefinedLater }` for each use of an outer variable. */
function listCaptures(worklet) {
  const captures = [];
  worklet.traverse({
    ReferencedIdentifier({ node: { name }, key, scope }) {
      const binding = scope.getBinding(name);
      if (binding && !binding.path.isDescendant(worklet)) {
        captures.push({
          name,
          isCalled: key === 'callee',
          isDefinedLater: binding.path.node.start > worklet.node.start,
        });
      }
    },
  });
  return captures;
}

const appWorklets = readdirSync('src', { recursive: true })
  .filter(path => path.endsWith('.js'))
  .map(path => readText(`src/${path}`))
  .filter(source => /'worklet'|react-native-reanimated/.test(source))
  .flatMap(listWorklets);
const appCaptures = appWorklets.flatMap(listCaptures);
const workletNames = appWorklets.map(
  ({ node, parent }) => (node.id ?? parent.id)?.name,
);

test('the scan finds worklets', () => {
  expect(workletNames).toContain('drawPiece');
});

test('a worklet calls only worklets', () => {
  const callableNames = [...workletNames, ...LIBRARY_WORKLET_NAMES];

  expect(
    appCaptures.filter(
      ({ name, isCalled }) => isCalled && !callableNames.includes(name),
    ),
  ).toEqual([]);
});

test('a worklet captures only what is defined above it', () => {
  expect(appCaptures.filter(capture => capture.isDefinedLater)).toEqual([]);
});
