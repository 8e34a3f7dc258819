const DEVELOPMENT_MODULE_PATH =
  /^(dev|test|__tests__|e2e|scripts)\/|(^|\/)node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//;

/** Returns the `modulePaths`, relative to the project, that a release must not hold. */
function findDevelopmentModules(modulePaths) {
  return modulePaths.filter(path => DEVELOPMENT_MODULE_PATH.test(path));
}

/**
 * Returns the `packageNames` that are not autolinked on `platform`.
 *
 * @param {object} cliConfig the output of `react-native config`
 */
function findUnlinkedPackages(packageNames, cliConfig, platform) {
  return packageNames.filter(
    name => !cliConfig.dependencies[name]?.platforms[platform],
  );
}

module.exports = { findDevelopmentModules, findUnlinkedPackages };
