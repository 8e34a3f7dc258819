// Command-line arguments, such as --max-workers, are passed on to Metro.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const { relative } = require('node:path');
const { PLATFORMS, runReactNativeCommand } = require('./react-native-cli');
const { findDevelopmentModules } = require('./release-rules');

const HERMESC_PATHS_BY_HOST = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
};

// Gradle and Xcode also leave minification to hermesc.
function buildBundle(platform) {
  const outputDirectory = `build/release/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCommand([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
    ...process.argv.slice(2),
  ]);
  return bundlePath;
}

function listModulePaths(bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => relative('.', source));
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  // hermes-compiler's only Linux binary is for x86-64.
  const needsEmulator = process.platform === 'linux' && process.arch !== 'x64';
  const [executable, ...commandArguments] = [
    ...(needsEmulator ? ['qemu-x86_64'] : []),
    HERMESC_PATHS_BY_HOST[process.platform],
    ...['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  ];
  execFileSync(executable, commandArguments);
  return bytecodePath;
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const modulePaths = listModulePaths(bundlePath);
  const developmentPaths = findDevelopmentModules(modulePaths);
  if (developmentPaths.length > 0) {
    throw new Error(
      `Development modules in ${bundlePath}:\n${developmentPaths.join('\n')}`,
    );
  }
  const sizeMb = (statSync(compileBytecode(bundlePath)).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${sizeMb} MB of bytecode`,
  );
}
