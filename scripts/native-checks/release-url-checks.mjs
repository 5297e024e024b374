import assert from 'node:assert/strict';
import {readText, runNodeScript} from './project.mjs';

const SCRIPT_PATH = 'scripts/check-release-api-url.mjs';

const runUrlCheck = url =>
  runNodeScript(SCRIPT_PATH, [], {EXPO_PUBLIC_API_URL: url});

export const releaseUrlChecks = {
  async 'release: both native builds refuse a server URL that is not HTTPS'() {
    await runUrlCheck('https://cratelane.example');
    await assert.rejects(
      runUrlCheck('http://cratelane.example'),
      /must be an https URL/,
    );
    for (const filePath of [
      'android/app/build.gradle',
      'ios/Cratelane.xcodeproj/project.pbxproj',
    ]) {
      assert(
        readText(filePath).includes(SCRIPT_PATH),
        `${filePath} does not run ${SCRIPT_PATH}`,
      );
    }
  },
};
