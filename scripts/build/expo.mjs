import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const app = resolve(import.meta.dirname, '../../apps/mobile');
const cli = createRequire(`${app}/`).resolve('expo/bin/cli');

/** Runs `expo export` with no network. Progress goes to stderr, so that stdout stays the caller's. */
export function expoExport(outputDir, options) {
  execFileSync(process.execPath, [cli, 'export', '--output-dir', resolve(outputDir), ...options], {
    cwd: app,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
