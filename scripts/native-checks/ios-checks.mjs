import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import {
  APPLICATION_ID,
  listFontFileNames,
  readJson,
  readText,
  resolvePath,
} from './project.mjs';

const APP_DIRECTORY = 'ios/Cratelane';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PurchaseHistory',
  'UserID',
];

const readInfo = () => plist.parse(readText(APP_DIRECTORY, 'Info.plist'));
const readAppDelegate = () => readText(APP_DIRECTORY, 'AppDelegate.swift');
const readXcodeProject = () =>
  xcode
    .project(resolvePath('ios/Cratelane.xcodeproj/project.pbxproj'))
    .parseSync();

function assertBuildSetting(name, expectedValue) {
  const project = readXcodeProject();
  for (const configuration of ['Debug', 'Release']) {
    const value = project.getBuildProperty(name, configuration, 'Cratelane');
    assert.equal(String(value).replaceAll('"', ''), expectedValue);
  }
}

function assertBundledResource(fileName) {
  const {files} = readXcodeProject().pbxResourcesBuildPhaseObj();
  assert(
    files.some(({comment}) => comment === `${fileName} in Resources`),
    `${fileName} is not in the Resources build phase`,
  );
}

function assertImagesExist(imageSetName) {
  for (const {filename} of readJson(
    ASSET_DIRECTORY,
    imageSetName,
    'Contents.json',
  ).images) {
    assert(
      existsSync(resolvePath(ASSET_DIRECTORY, imageSetName, filename)),
      `${imageSetName}/${filename} does not exist`,
    );
  }
}

export const iosChecks = {
  'ios: identifier, version and names'() {
    const {name, displayName} = readJson('app.json');
    assertBuildSetting('PRODUCT_BUNDLE_IDENTIFIER', APPLICATION_ID);
    assertBuildSetting('MARKETING_VERSION', readJson('package.json').version);
    assert.equal(readInfo().CFBundleDisplayName, displayName);
    assert.match(readAppDelegate(), new RegExp(`ModuleName = "${name}"`));
  },

  'ios: portrait iPhones, from iOS 16.4'() {
    assertBuildSetting('TARGETED_DEVICE_FAMILY', '1');
    assertBuildSetting('IPHONEOS_DEPLOYMENT_TARGET', '16.4');
    assert.match(readText('ios/Podfile'), /^platform :ios, '16\.4'$/m);
    assert.deepEqual(readInfo().UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  },

  'ios: the scene delegate is a class that Expo provides'() {
    const {UISceneConfigurations} = readInfo().UIApplicationSceneManifest;
    const [{UISceneDelegateClassName}] =
      UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.match(
      readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
      new RegExp(`@objc\\(${UISceneDelegateClassName}\\)`),
    );
  },

  'ios: App Transport Security allows cleartext on the local network only'() {
    assert.deepEqual(readInfo().NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  },

  'ios: permission texts for location and the local network only'() {
    const info = readInfo();
    assert.deepEqual(
      Object.keys(info)
        .filter(key => key.includes('UsageDescription'))
        .sort(),
      [
        'NSLocalNetworkUsageDescription',
        'NSLocationTemporaryUsageDescriptionDictionary',
        'NSLocationWhenInUseUsageDescription',
      ],
    );
    const [, purposeKey] = /ACCURACY_PURPOSE_KEY = '(\w+)'/.exec(
      readText('src/adapters/locationAccess.js'),
    );
    assert.match(
      info.NSLocationTemporaryUsageDescriptionDictionary[purposeKey],
      /precise location/,
    );
    assert.match(info.NSLocationWhenInUseUsageDescription, /location/);
    assert.match(info.NSLocalNetworkUsageDescription, /server/);
    assert.match(
      readText('ios/Podfile'),
      /^setup_permissions\(\['LocationAccuracy', 'LocationWhenInUse'\]\)$/m,
    );
  },

  'ios: the privacy manifest lists the collected data and no tracking'() {
    const manifest = plist.parse(
      readText(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'),
    );
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(
      manifest.NSPrivacyCollectedDataTypes,
      COLLECTED_DATA_TYPES.map(dataType => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
        ],
      })),
    );
    assertBundledResource('PrivacyInfo.xcprivacy');
  },

  "ios: expo-sqlite's directory is excluded from backups"() {
    assert.match(
      readText('node_modules/expo-sqlite/ios/SQLiteModule.swift'),
      /documentDirectory\?\.appendingPathComponent\("SQLite"\)/,
    );
    assert.match(
      readAppDelegate(),
      /documentsDirectory.*"SQLite"[^}]+isExcludedFromBackup = true/,
    );
    assert.match(readAppDelegate(), /try excludeDatabasesFromBackup\(\)/);
  },

  'ios: navigation apps can be detected'() {
    assert.deepEqual(readInfo().LSApplicationQueriesSchemes, [
      'comgooglemaps',
      'waze',
    ]);
  },

  'ios: app icon, and launch screen in light and dark'() {
    const {UIImageName, UIColorName} = readInfo().UILaunchScreen;
    assertImagesExist('AppIcon.appiconset');
    assertImagesExist(`${UIImageName}.imageset`);
    const {colors} = readJson(
      ASSET_DIRECTORY,
      `${UIColorName}.colorset/Contents.json`,
    );
    assert.deepEqual(
      colors.map(({appearances}) => appearances?.[0].value ?? 'light'),
      ['light', 'dark'],
    );
  },

  'ios: fonts are registered and bundled'() {
    for (const name of listFontFileNames()) {
      assert(readInfo().UIAppFonts.includes(name), `UIAppFonts lacks ${name}`);
      assertBundledResource(name);
    }
  },
};
