import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');

/** Runs one of Expo's tools offline, as a release build does, and gives what it printed. */
export async function runExpo(tool: 'cli' | 'autolinking', cwd: string, args: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(ROOT, 'node_modules/expo/bin', tool), ...args],
    {
      cwd,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
