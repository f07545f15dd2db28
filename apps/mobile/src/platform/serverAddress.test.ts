afterEach(() => jest.restoreAllMocks().resetModules());

test.each([
  ['https://pay.example.com/', 'https://pay.example.com'],
  ['http://pay.example.com', null],
  [undefined, null],
])('a phone built with %s backs up to %s', async (built, expected) => {
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_SERVER_URL: built });
  expect((await import('./serverAddress')).serverAddress).toBe(expected);
});
