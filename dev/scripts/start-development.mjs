import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import concurrently from 'concurrently';
import {EXPO_ENVIRONMENT} from './bundler-environment.mjs';

const DEFAULT_SERVER_PORT = 3000;
const POLL_INTERVAL_MS = 250;

const ports = {
  PORT: Number(process.env.PORT ?? DEFAULT_SERVER_PORT),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};
const serverUrl = `http://127.0.0.1:${ports.PORT}`;
const metroUrl = `http://localhost:${ports.METRO_PORT}`;
const previewUrl = `http://localhost:${ports.PREVIEW_PORT}`;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(variableName, port) {
  try {
    const listener = createServer().listen(port, '127.0.0.1');
    await once(listener, 'listening');
    await once(listener.close(), 'close');
  } catch (error) {
    exitWithError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to a free port.`
        : `Cannot listen on ${variableName}=${port}: ${error.message}`,
    );
  }
}

async function waitForResponse(url) {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

const runningCommands = [];

/** Runs `commands`. When one of them ends, every command and this process end. */
function startCommands(commands, options) {
  const group = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    ...options,
  });
  runningCommands.push(...group.commands);
  const exitCode = group.result.then(
    () => 0,
    () => 1,
  );
  exitCode.then(() => runningCommands.forEach(command => command.kill()));
  return exitCode;
}

function printAddresses() {
  const previewQuery =
    ports.PORT === DEFAULT_SERVER_PORT ? '' : `/?apiBaseUrl=${serverUrl}`;
  console.log(`
Cratelane is running. Press Ctrl-C to stop it.
  Preview in a browser  ${previewUrl}${previewQuery}
  API server            ${serverUrl}
  Metro for phones      ${metroUrl}
`);
}

function startBundlers() {
  return startCommands([
    {
      name: 'metro',
      command: `expo start --port ${ports.METRO_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${ports.PREVIEW_PORT}`,
      cwd: 'dev',
      env: EXPO_ENVIRONMENT,
    },
  ]);
}

if (!existsSync('server/node_modules')) {
  exitWithError(
    "The server's packages are not installed. Run: npm ci --prefix server",
  );
}
for (const [variableName, port] of Object.entries(ports)) {
  await assertPortIsFree(variableName, port);
}

// The bundlers start second, so that a database error is the only output.
const serverExitCode = startCommands(['node server/dev/main.js'], {raw: true});
const earlyExitCode = await Promise.race([
  serverExitCode,
  waitForResponse(`${serverUrl}/health`),
]);
if (earlyExitCode !== undefined) {
  process.exit(earlyExitCode);
}

const bundlerExitCode = startBundlers();
Promise.all(
  [metroUrl, previewUrl].map(url => waitForResponse(`${url}/status`)),
).then(printAddresses);

process.exit(
  Math.max(...(await Promise.all([serverExitCode, bundlerExitCode]))),
);
