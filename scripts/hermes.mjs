// Prices the worked months on a real Hermes VM, on which any use of Intl throws.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const contents = `
import { allowedFor, distanceFrom } from './packages/engine/src/testing/compare';
import { workedMonths } from './packages/engine/src/testing/workedMonths';
for (const worked of workedMonths) {
  const { seconds, agorot } = distanceFrom(worked);
  if (!(seconds <= allowedFor(worked).seconds && agorot <= allowedFor(worked).agorot)) throw new Error(worked.name);
}
print('Hermes priced ' + workedMonths.length + ' worked months right');`;

const [bundle] = buildSync({
  stdin: { contents, resolveDir: '.' },
  bundle: true,
  write: false,
  format: 'iife',
  target: 'es2020',
}).outputFiles;
// This VM predates classes and block scope.
const plugins = [
  '@babel/plugin-transform-classes',
  '@babel/plugin-transform-block-scoping',
  '@babel/plugin-transform-async-to-generator',
];
const { code } = transformSync(bundle.text, { plugins, configFile: false, compact: true });
const noIntl =
  "globalThis.Intl = { DateTimeFormat: function () { throw new Error('Intl used'); } };";
mkdirSync('.cache', { recursive: true });
writeFileSync('.cache/hermes.js', noIntl + code);
execFileSync('node_modules/hermes-engine-cli/linux64-bin/hermes', ['-w', '.cache/hermes.js'], {
  stdio: 'inherit',
});
