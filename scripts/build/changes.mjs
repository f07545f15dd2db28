import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';

const notSource = /^(node_modules|dist|ios|android|testing|\..*|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function filesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !notSource.test(name));
  return names.sort().flatMap((name) => filesIn(join(path, name)));
}

/** Runs `make` unless `output` was last made from these very sources and settings. */
export async function makeIfChanged({ output, sources, settings = [] }, make) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  const wanted = hash.digest('hex');

  const stamp = `.cache/built/${basename(output)}`;
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  rmSync(stamp, { force: true });
  await make();
  mkdirSync('.cache/built', { recursive: true });
  writeFileSync(stamp, wanted);
}
