// Checks what can be checked of the phone builds without an Android or Apple SDK.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {androidChecks} from './native-checks/android-checks.mjs';
import {bundleChecks} from './native-checks/bundle-checks.mjs';
import {iosChecks} from './native-checks/ios-checks.mjs';
import {linkingChecks} from './native-checks/linking-checks.mjs';
import {releaseUrlChecks} from './native-checks/release-url-checks.mjs';

const {values: options} = parseArgs({
  options: {'skip-bundles': {type: 'boolean'}},
});

/** Each check throws on failure, and may return a measurement to print. */
const checks = {
  ...androidChecks,
  ...iosChecks,
  ...releaseUrlChecks,
  ...linkingChecks,
  ...(options['skip-bundles'] ? {} : bundleChecks),
};

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cratelane-native-'));

for (const [description, runCheck] of Object.entries(checks)) {
  try {
    const measurement = await runCheck(outputDirectory);
    console.log(
      `ok    ${description}${measurement ? ` (${measurement})` : ''}`,
    );
  } catch (error) {
    console.log(`FAIL  ${description}\n${error.message}`);
    process.exitCode = 1;
  }
}

await rm(outputDirectory, {recursive: true});
