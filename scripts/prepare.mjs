// npm runs this when it packs the project, when it installs it from git, and after an install in
// a checkout. Only the first two need a build.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const command = process.env.npm_command;
const target = process.env.npm_config_local_prefix ?? '.';
const elsewhere = process.env.npm_config_global || realpathSync(target) !== realpathSync('.');

if (elsewhere || command === 'pack' || command === 'publish') {
  // The build installs its own tools here, wherever the caller's install is aimed.
  const aimed = /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|json)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([key]) => !aimed.test(key)));
  execFileSync(process.execPath, ['scripts/build.mjs'], { env, stdio: ['ignore', 2, 2] });
}
