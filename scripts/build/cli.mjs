import { rmSync } from 'node:fs';

import { makeIfChanged } from './changes.mjs';

const output = 'dist/cli';

// The bundled CommonJS libraries expect these.
const commonJs = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/** Split, so that a payslip never loads the server, and a CSV never loads the workbook reader. */
async function bundle() {
  const { build } = await import('esbuild');
  rmSync(output, { recursive: true, force: true });
  await build({
    entryPoints: { shiftpay: 'apps/cli/src/main.ts' },
    outdir: output,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    // Native modules cannot be bundled.
    external: ['better-sqlite3', 'pg-native'],
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Less to parse at each start. Names are kept for the server's stack traces.
    minifyWhitespace: true,
    minifySyntax: true,
    banner: { js: commonJs },
    logLevel: 'warning',
  });
}

export function buildCli() {
  const code = ['apps/cli', 'apps/server', 'packages'];
  const sources = [...code, 'scripts/build', 'package.json', 'package-lock.json'];
  return makeIfChanged({ output, sources }, bundle);
}
