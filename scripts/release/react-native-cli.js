const { execFileSync } = require('node:child_process');

const PLATFORMS = ['ios', 'android'];

/** Runs a React Native CLI command and returns its standard output. */
function runReactNativeCommand(commandArguments) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    { encoding: 'utf8' },
  );
}

module.exports = { PLATFORMS, runReactNativeCommand };
