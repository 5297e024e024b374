import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Runs a script of the server package. Resolves with `stop` and the fields of its first line, which is JSON. */
export async function spawnServerScript(scriptPath, commandArguments) {
  const serverProcess = spawn(
    process.execPath,
    [path.join(SERVER_DIRECTORY, scriptPath), ...commandArguments],
    {stdio: ['pipe', 'pipe', 'inherit']},
  );
  const exitEvent = once(serverProcess, 'exit');
  const [firstLine] = await Promise.race([
    once(createInterface(serverProcess.stdout), 'line'),
    exitEvent.then(([exitCode]) => {
      throw new Error(`${scriptPath} exited with code ${exitCode}`);
    }),
  ]);

  return {
    ...JSON.parse(firstLine),
    async stop() {
      serverProcess.kill('SIGTERM');
      await exitEvent;
    },
  };
}

/** Starts the real server on a free port and a new database, which `stop` drops. */
export function spawnTestServer({hasDemoData = false} = {}) {
  return spawnServerScript(
    'dev/start-test-server.js',
    hasDemoData ? ['--demo'] : [],
  );
}
