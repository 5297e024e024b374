import {execFile} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {XMLParser} from 'fast-xml-parser';

export const APPLICATION_ID = 'com.cratelane.app';
export const PLATFORMS = ['android', 'ios'];

/** Resolves `segments` against the repository root. */
export const resolvePath = (...segments) =>
  path.resolve(import.meta.dirname, '../..', ...segments);

export const readText = (...segments) =>
  readFileSync(resolvePath(...segments), 'utf8');

export const readJson = (...segments) => JSON.parse(readText(...segments));

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute,
});

/** Every element is an array of its occurrences; attributes keep their prefixes. */
export const readXml = (...segments) =>
  xmlParser.parse(readText(...segments), true);

export const listFontFileNames = () =>
  readdirSync(resolvePath('src/assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  );

/** Runs in the repository root and returns stdout. Rejects on a non-zero exit code. */
export async function runCommand(command, commandArguments, environment) {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    cwd: resolvePath(),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    maxBuffer: Infinity,
  });
  return stdout;
}

export const runNodeScript = (scriptPath, scriptArguments, environment) =>
  runCommand(process.execPath, [scriptPath, ...scriptArguments], environment);
