import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import memoize from 'lodash/memoize.js';
import {
  PLATFORMS,
  readJson,
  readXml,
  resolvePath,
  runNodeScript,
} from './project.mjs';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];

const runAutolinking = (...commandArguments) =>
  runNodeScript('node_modules/expo/bin/autolinking', commandArguments);

/** Runs the two commands with which Gradle and CocoaPods find native code. */
const resolveLinkedPackages = memoize(async platform => {
  const {dependencies} = JSON.parse(
    await runAutolinking(
      'react-native-config',
      '--json',
      '--platform',
      platform,
    ),
  );
  const {modules} = JSON.parse(
    await runAutolinking(
      'resolve',
      '--json',
      '--platform',
      platform === 'ios' ? 'apple' : platform,
    ),
  );
  return {
    reactNativePackages: Object.values(dependencies).filter(
      ({platforms}) => platforms[platform],
    ),
    expoModules: modules,
  };
});

async function checkAutolinking(platform) {
  const {reactNativePackages, expoModules} =
    await resolveLinkedPackages(platform);
  const linkedNames = new Set([
    ...reactNativePackages.map(({name}) => name),
    ...expoModules.map(({packageName}) => packageName),
  ]);
  const unlinkedNames = Object.keys(readJson('package.json').dependencies)
    .filter(name => existsSync(resolvePath('node_modules', name, 'android')))
    .filter(name => !linkedNames.has(name));
  assert.deepEqual(unlinkedNames, []);
  return `${reactNativePackages.length} React Native, ${expoModules.length} Expo`;
}

async function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  await runNodeScript(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    [
      ...['--path', resolvePath()],
      ...['--targetPlatform', platform],
      ...['--outputPath', codegenDirectory],
      // Otherwise React Native's own specs are written to node_modules.
      '--forceOutputPath',
    ],
    // Codegen does not remove its intermediate directories.
    {TMPDIR: outputDirectory},
  );
  const fileCount = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
  assert(fileCount > 0, 'Codegen wrote no files');
  return `${fileCount} files`;
}

/** Merges the manifests in node_modules. Those of Maven dependencies are out of reach. */
async function checkMergedPermissions() {
  const {reactNativePackages, expoModules} =
    await resolveLinkedPackages('android');
  const elements = [
    'android/app',
    ...reactNativePackages.map(({platforms}) => platforms.android.sourceDir),
    ...expoModules.flatMap(({projects}) =>
      projects.map(({sourceDir}) => sourceDir),
    ),
  ]
    .map(directory => resolvePath(directory, 'src/main/AndroidManifest.xml'))
    .filter(manifestPath => existsSync(manifestPath))
    .flatMap(
      manifestPath =>
        readXml(manifestPath).manifest[0]['uses-permission'] ?? [],
    );

  const permissions = new Set(elements.map(element => element['android:name']));
  for (const element of elements) {
    if (element['tools:node'] === 'remove') {
      permissions.delete(element['android:name']);
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

export const linkingChecks = {
  'android: only location and network permissions after merging':
    checkMergedPermissions,
  ...Object.fromEntries(
    PLATFORMS.flatMap(platform => [
      [
        `${platform}: every native dependency autolinks`,
        () => checkAutolinking(platform),
      ],
      [
        `${platform}: codegen`,
        outputDirectory => checkCodegen(platform, outputDirectory),
      ],
    ]),
  ),
};
