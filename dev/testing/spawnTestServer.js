import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_SCRIPT = path.resolve(
  __dirname,
  '../../server/dev/start-test-server.js',
);

/** Starts the real server on a free port and a new database, which `stop` drops. */
export async function spawnTestServer({hasDemoData = false} = {}) {
  const serverProcess = spawn(
    process.execPath,
    [SERVER_SCRIPT, ...(hasDemoData ? ['--demo'] : [])],
    {stdio: ['pipe', 'pipe', 'inherit']},
  );
  const exitEvent = once(serverProcess, 'exit');
  const [firstLine] = await Promise.race([
    once(createInterface(serverProcess.stdout), 'line'),
    exitEvent.then(([exitCode]) => {
      throw new Error(`${SERVER_SCRIPT} exited with code ${exitCode}`);
    }),
  ]);

  return {
    url: JSON.parse(firstLine).url,
    async stop() {
      serverProcess.kill('SIGTERM');
      await exitEvent;
    },
  };
}
