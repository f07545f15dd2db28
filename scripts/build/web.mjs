import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { expoExport } from './expo.mjs';

// Brotli's top quality saves a little more, and takes three times as long.
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

/** Writes FILE.br and FILE.gz, which the server sends as they are. */
async function precompress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, brotliOptions));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
}

export async function buildWeb(output) {
  // Expo writes only inside the app's folder, and a failed export must leave the last build whole.
  const staging = 'apps/mobile/dist/web';
  expoExport(staging, ['--platform', 'web']);
  rmSync(join(staging, 'metadata.json'));
  // Imported here because Workbox is slow to load, and most builds are skipped.
  const { writeServiceWorker } = await import('./serviceWorker.mjs');
  await writeServiceWorker(staging);

  const files = readdirSync(staging, { recursive: true }).map((name) => join(staging, name));
  await Promise.all(files.filter((file) => /\.(js|css|ttf)$/.test(file)).map(precompress));

  rmSync(output, { recursive: true, force: true });
  cpSync(staging, output, { recursive: true });
}
