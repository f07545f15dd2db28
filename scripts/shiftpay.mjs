// Runs the command from a checkout, after installing and building whatever it lacks.
import './install.mjs';

import { existsSync } from 'node:fs';

import { buildCli } from './build/cli.mjs';

if (process.argv[2] === 'serve' && !existsSync('dist/web')) await import('./build.mjs');
await buildCli();

// npm runs scripts in the project's root, but paths on the command line are the caller's.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/cli/shiftpay.mjs');
