#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { run } from './program';

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') process.stderr.write(`shiftpay: ${error.message}\n`);
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

process.exitCode = await run(process.argv.slice(2), {
  out: (text) => process.stdout.write(text),
  err: (text) => process.stderr.write(text),
  // This file ships as dist/cli/shiftpay.mjs.
  webRoot: fileURLToPath(new URL('../web', import.meta.url)),
});
