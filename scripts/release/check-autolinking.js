const { existsSync, readdirSync } = require('node:fs');
const { packages } = require('../../package-lock.json');
const { PLATFORMS, runReactNativeCommand } = require('./react-native-cli');
const { findUnlinkedPackages } = require('./release-rules');

function hasNativeCode(packageDirectory) {
  return readdirSync(packageDirectory).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );
}

// Autolinking sees only direct dependencies, so transitive packages are listed too.
function listNativePackages() {
  return Object.keys(packages)
    .filter(directory => directory !== '' && !packages[directory].dev)
    .filter(directory => existsSync(directory) && hasNativeCode(directory))
    .map(directory => directory.split('node_modules/').at(-1))
    .filter(name => name !== 'react-native');
}

const packageNames = listNativePackages();
const cliConfig = JSON.parse(runReactNativeCommand(['config']));

for (const platform of PLATFORMS) {
  const unlinkedNames = findUnlinkedPackages(packageNames, cliConfig, platform);
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on platform "${platform}":\n${unlinkedNames.join('\n')}`,
    );
  }
  console.log(`${platform}: ${packageNames.length} native packages autolinked`);
}
