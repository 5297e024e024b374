import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';
import {promisify} from 'node:util';
import serveStatic from 'serve-static';
import {REPOSITORY_DIRECTORY} from './repositoryDirectory';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');

async function exportPreview(outputDirectory) {
  const {EXPO_ENVIRONMENT} =
    await import('../../dev/scripts/bundler-environment.mjs');
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {cwd: PREVIEW_DIRECTORY, env: {...process.env, ...EXPO_ENVIRONMENT}},
  );
}

/**
 * Global setup. Unless PREVIEW_URL names a running preview, exports one, serves
 * it on a free loopback port and sets PREVIEW_URL. Returns the teardown.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const outputDirectory = path.join(
    PREVIEW_DIRECTORY,
    'dist',
    process.env.E2E_RUN_ID,
  );
  await exportPreview(outputDirectory);

  const serveFile = serveStatic(outputDirectory);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, {recursive: true});
  };
}
