import type { Secret } from '../backup/tokens';

const KEY = 'shiftpay-session';

/** A browser has no secure store. The page's policy allows no script but its own. */
export const sessionSecret: Secret = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) =>
    text === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, text),
};
