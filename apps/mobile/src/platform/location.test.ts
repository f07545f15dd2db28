import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { takeLocationFix } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const coords = { latitude: 32.08, longitude: 34.78 };

test.each([
  ['a fix', true, async () => ({ coords }), { status: 'found', lat: 32.08, lon: 34.78 }],
  ['a refusal', false, async () => ({ coords }), { status: 'denied' }],
  ['location switched off', true, () => Promise.reject(new Error()), { status: 'unavailable' }],
  ['no fix in 15 seconds', true, () => new Promise(() => {}), { status: 'unavailable' }],
])('reports %s', async (_, granted, position, expected) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  getCurrentPositionAsync.mockImplementation(position);
  const fix = takeLocationFix();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await fix).toEqual(expected);
});
