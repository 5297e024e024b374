import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {
  APPLICATION_ID,
  listFontFileNames,
  readJson,
  readText,
  readXml,
  resolvePath,
} from './project.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';

const readManifest = () =>
  readXml(MAIN_DIRECTORY, 'AndroidManifest.xml').manifest[0];
const readApplication = () => readManifest().application[0];
const readResource = filePath => readXml(MAIN_DIRECTORY, 'res', filePath);
const readActivitySource = () =>
  readText(MAIN_DIRECTORY, 'java/com/cratelane/app/MainActivity.kt');

const findNamed = (elements, name) =>
  elements.find(element => element.name === name);

function assertContains(text, expectedText) {
  assert(text.includes(expectedText), `Missing: ${expectedText}`);
}

const assertAppGradleContains = expectedText =>
  assertContains(readText('android/app/build.gradle'), expectedText);

export const androidChecks = {
  'android: identifier, version and names'() {
    const {name, displayName} = readJson('app.json');
    const {string} = readResource('values/strings.xml').resources[0];
    assert.equal(findNamed(string, 'app_name')['#text'], displayName);
    assertAppGradleContains(`applicationId "${APPLICATION_ID}"`);
    assertAppGradleContains(
      `versionName "${readJson('package.json').version}"`,
    );
    assertContains(
      readActivitySource(),
      `getMainComponentName(): String = "${name}"`,
    );
  },

  'android: portrait, edge-to-edge, live theme changes'() {
    const [activity] = readApplication().activity;
    assert.equal(activity['android:screenOrientation'], 'portrait');
    assertContains(activity['android:configChanges'], 'uiMode');
    assertContains(
      readText('android/gradle.properties'),
      '\nedgeToEdgeEnabled=true',
    );
  },

  'android: cleartext traffic in debug builds only'() {
    const application = readApplication();
    assert.equal(
      application['android:usesCleartextTraffic'],
      '${usesCleartextTraffic}',
    );
    // A network security configuration would override the attribute.
    assert.equal(application['android:networkSecurityConfig'], undefined);
  },

  'android: no data in backups or device transfers'() {
    const application = readApplication();
    assert.equal(application['android:allowBackup'], 'false');
    assert.equal(
      application['android:dataExtractionRules'],
      '@xml/data_extraction_rules',
    );
    const [rules] = readResource('xml/data_extraction_rules.xml')[
      'data-extraction-rules'
    ];
    for (const section of ['cloud-backup', 'device-transfer']) {
      assert.deepEqual(
        rules[section][0].exclude.map(({domain}) => domain),
        ['root', 'file', 'database', 'sharedpref', 'external'],
      );
    }
  },

  'android: navigation apps can be detected'() {
    const intents = readManifest().queries[0].intent;
    assert.deepEqual(
      intents.map(({data}) => data[0]['android:scheme']),
      ['geo', 'google.navigation', 'waze'],
    );
  },

  'android: one Maps key feeds the manifest and the root component'() {
    assert.deepEqual(readApplication()['meta-data'], [
      {
        'android:name': 'com.google.android.geo.API_KEY',
        'android:value': '${mapsApiKey}',
      },
    ]);
    assertAppGradleContains('manifestPlaceholders["mapsApiKey"] = mapsApiKey');
    assertAppGradleContains(
      '"HAS_MAPS_API_KEY", String.valueOf(!mapsApiKey.isEmpty())',
    );
    assertContains(
      readActivitySource(),
      '"hasMapsApiKey", BuildConfig.HAS_MAPS_API_KEY',
    );
    assertContains(readText('index.js'), '({hasMapsApiKey');
  },

  'android: a release is never signed with the debug key'() {
    assertAppGradleContains(
      'signingConfig = signingConfigs.findByName("release")',
    );
    assert.doesNotMatch(
      readText('android/app/build.gradle'),
      /signingConfigs\.debug|debug\.keystore/,
    );
  },

  'android: adaptive icon with a monochrome layer'() {
    const [icon] = readResource('mipmap-anydpi-v26/ic_launcher.xml')[
      'adaptive-icon'
    ];
    for (const layer of ['foreground', 'monochrome']) {
      const resourceName = icon[layer][0]['android:drawable'].slice(1);
      assert(
        existsSync(resolvePath(MAIN_DIRECTORY, 'res', `${resourceName}.xml`)),
        `The ${layer} layer ${resourceName} does not exist`,
      );
    }
  },

  'android: launch screen in light and dark'() {
    const [activity] = readApplication().activity;
    assert.equal(activity['android:theme'], '@style/LaunchTheme');
    const [lightColor, darkColor] = ['values', 'values-night'].map(
      directory => {
        const {color} = readResource(`${directory}/colors.xml`).resources[0];
        return findNamed(color, 'app_background')['#text'];
      },
    );
    assert.notEqual(lightColor, darkColor);
  },

  'android: linked fonts equal their sources'() {
    for (const name of listFontFileNames()) {
      const source = readFileSync(resolvePath('src/assets/fonts', name));
      const copy = readFileSync(
        resolvePath(MAIN_DIRECTORY, 'assets/fonts', name),
      );
      assert(copy.equals(source), `${name} differs from its source`);
    }
  },
};
