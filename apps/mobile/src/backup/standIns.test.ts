import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const source = join(__dirname, '..');
const forTests = /(^|\/)testing\/|\.test\b/;

test('nothing that the app ships imports a stand-in', () => {
  const imports = readdirSync(source, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !forTests.test(file))
    .concat('../index.ts')
    .flatMap((file) => [...readFileSync(join(source, file), 'utf8').matchAll(/'(\.\.?\/[^']*)'/g)])
    .map(([, path]) => path);
  expect(imports).toContain('./authProvider');
  expect(imports.filter((path) => forTests.test(path))).toEqual([]);
});
