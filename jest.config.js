const esmOnly =
  '@hebcal|quick-lru|temporal-|jose|kysely|@noble|content-disposition|cookie|commander|hucre|iconv-lite';

/** `.test.ts` runs on plain Node. `.test.tsx` runs under the phone presets. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{packages,apps}/**/*.test.ts'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${esmOnly}))`],
  moduleNameMapper: { '^@hebcal/core$': '@hebcal/core/dist/esm/index' },
};

module.exports = { projects: [node, ...require('./apps/mobile/jest.projects')] };
