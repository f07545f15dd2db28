// Builds what `shiftpay` ships into dist/. A part whose sources have not changed is skipped.
import './install.mjs';

import { makeIfChanged } from './build/changes.mjs';
import { buildCli } from './build/cli.mjs';
import { buildWeb } from './build/web.mjs';

await buildCli();
await makeIfChanged(
  {
    output: 'dist/web',
    sources: ['apps/mobile', 'packages', 'scripts/build', 'package-lock.json'],
    settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  },
  () => buildWeb('dist/web'),
);
