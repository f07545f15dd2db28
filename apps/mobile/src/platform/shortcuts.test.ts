import { addListener } from 'expo-quick-actions';

import { onClockInShortcut } from './shortcuts';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-quick-actions', () => ({
  initial: { id: 'cafe', title: 'Clock in' },
  addListener: jest.fn(),
}));

test('each press is heard once: at launch, with the app open, and while it opens again', () => {
  const [press] = addListener.mock.lastCall;
  const listener = jest.fn();
  const stop = onClockInShortcut(listener);
  press({ id: 'bar' });
  stop();
  press({ id: 'shop' });
  expect(listener.mock.calls).toEqual([['cafe'], ['bar']]);
  onClockInShortcut(listener)();
  onClockInShortcut(listener)();
  expect(listener.mock.calls).toEqual([['cafe'], ['bar'], ['shop']]);
});
