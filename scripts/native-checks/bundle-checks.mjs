import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import path from 'node:path';
import {
  PLATFORMS,
  readJson,
  readText,
  resolvePath,
  runCommand,
  runNodeScript,
} from './project.mjs';

const API_URL = 'https://cratelane.example';
const MAXIMUM_BUNDLE_BYTES = 6_000_000;
const HERMES_DIRECTORY_BY_HOST = {linux: 'linux64-bin', darwin: 'osx-bin'};

/** Source map paths start at the repository root, with a slash. */
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|e2e|server|test)\//,
  /\/node_modules\/(react-dom|react-native-web|sql\.js)\//,
  /^\/src\/.*\.(test|web)\.js$/,
];

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Uses the command that Gradle and Xcode run. */
async function buildBundle(platform, bundlePath) {
  await runNodeScript(
    'node_modules/expo/bin/cli',
    [
      'export:embed',
      ...['--platform', platform],
      ...['--dev', 'false'],
      ...['--minify', 'true'],
      ...['--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', `${bundlePath}.map`],
      ...['--assets-dest', `${bundlePath}-assets`],
    ],
    {EXPO_PUBLIC_API_URL: API_URL},
  );
  assert(
    readText(bundlePath).includes(API_URL),
    `The bundle lacks EXPO_PUBLIC_API_URL (${API_URL})`,
  );
  const {size} = statSync(bundlePath);
  assert(
    size <= MAXIMUM_BUNDLE_BYTES,
    `The bundle is ${formatMegabytes(size)}`,
  );
  return formatMegabytes(size);
}

function checkSources(bundlePath) {
  const {sources} = readJson(`${bundlePath}.map`);
  assert(
    sources.includes('/src/createApp.js'),
    'The source map lacks /src/createApp.js',
  );
  assert.deepEqual(
    sources.filter(source =>
      FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(source)),
    ),
    [],
  );
  return `${sources.length} modules`;
}

async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(
    resolvePath(
      'node_modules/hermes-compiler/hermesc',
      HERMES_DIRECTORY_BY_HOST[process.platform],
      'hermesc',
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return formatMegabytes(statSync(bytecodePath).size);
}

/** The first check of a platform writes the bundle that the other two read. */
function createPlatformChecks(platform) {
  const getBundlePath = outputDirectory =>
    path.join(outputDirectory, `${platform}.bundle.js`);
  return {
    [`${platform}: release bundle of at most ${formatMegabytes(MAXIMUM_BUNDLE_BYTES)}`]:
      outputDirectory => buildBundle(platform, getBundlePath(outputDirectory)),
    [`${platform}: no development, test or web code in the bundle`]:
      outputDirectory => checkSources(getBundlePath(outputDirectory)),
    [`${platform}: Hermes bytecode`]: outputDirectory =>
      compileBytecode(getBundlePath(outputDirectory)),
  };
}

export const bundleChecks = Object.assign(
  {},
  ...PLATFORMS.map(createPlatformChecks),
);
