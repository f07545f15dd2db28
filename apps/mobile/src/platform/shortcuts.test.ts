import { onClockInShortcut } from './shortcuts';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'cafe', title: 'Clock in' },
  addListener: () => ({ remove() {} }),
}));

test('the shortcut that launched the app is heard once', () => {
  const listener = jest.fn();
  onClockInShortcut(listener)();
  onClockInShortcut(listener)();
  expect(listener.mock.calls).toEqual([['cafe']]);
});
