import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {REPOSITORY_DIRECTORY} from './repositoryDirectory';

const SERVER_SCRIPT = 'server/dev/start-test-server.js';

/** Starts a server on a new database of demo data, which `stop` drops. */
export async function startDemoServer() {
  const serverProcess = spawn(process.execPath, [SERVER_SCRIPT, '--demo'], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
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
