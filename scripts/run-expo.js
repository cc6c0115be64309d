import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(__dirname);

/** Runs the Expo CLI with no network access, and throws when it fails. */
export function runExpo(cliArguments, options) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ...options,
  });
}
