import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import {readDevConfig} from '../../dev/read-dev-config.js';

function spawnScript(scriptPath, commandArguments, variables) {
  const scriptFile = fileURLToPath(
    new URL(`../../${scriptPath}`, import.meta.url),
  );
  return spawn(process.execPath, [scriptFile, ...commandArguments], {
    env: {...process.env, ...variables},
  });
}

/** Runs a script, given by its path in the package, with extra environment `variables`. */
export async function runScript(scriptPath, commandArguments, variables) {
  const child = spawnScript(scriptPath, commandArguments, variables);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return {stdout, stderr, exitCode};
}

export function assertOneLineFailure({exitCode, stderr}, messagePattern) {
  assert.equal(exitCode, 1);
  assert.match(stderr, /^error: .+\n$/);
  assert.match(stderr, messagePattern);
}

/** The environment of a server process that listens on a free loopback port. */
export function buildServerVariables(databaseUrl, overrides) {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: readDevConfig(databaseUrl).JWT_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...overrides,
  };
}

/** Starts a script that logs its loopback URL, and resolves once it has. */
export async function startListeningProcess(scriptPath, variables) {
  const child = spawnScript(scriptPath, [], variables);
  for await (const line of createInterface(child.stdout)) {
    const baseUrl = line.match(/https?:\/\/127\.0\.0\.1:\d+/)?.[0];
    if (baseUrl) {
      // A full pipe would block the child's logger.
      setImmediate(() => child.stdout.resume());
      return {child, baseUrl};
    }
  }
  throw new Error(`${scriptPath} did not start: ${await text(child.stderr)}`);
}

/** Starts the production entry point. It is stopped after `testContext`. */
export async function startServerProcess(testContext, databaseUrl, overrides) {
  const serverProcess = await startListeningProcess(
    'src/main.js',
    buildServerVariables(databaseUrl, overrides),
  );
  testContext.after(() => serverProcess.child.kill());
  return serverProcess;
}
