// The first step of the Gradle and Xcode release builds.
import path from 'node:path';
import {loadProjectEnv} from '@expo/env';
import {resolveApiBaseUrl} from '../src/adapters/resolveApiBaseUrl.js';

// Reads the same .env files as Expo CLI does when it bundles.
loadProjectEnv(path.resolve(import.meta.dirname, '..'), {mode: 'production'});

try {
  const apiBaseUrl = resolveApiBaseUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    isDebugBuild: false,
  });
  console.log(`The release connects to ${apiBaseUrl}`);
} catch (error) {
  // Xcode lists output with this prefix among the build errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
