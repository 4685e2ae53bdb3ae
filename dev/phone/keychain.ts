import type { Keychain } from '@regulars/app/backend/session-store.ts';

export const KEYCHAIN_PREFIX = 'keychain:';

export const keychain: Keychain = {
  readSecret: (key) => Promise.resolve(localStorage.getItem(KEYCHAIN_PREFIX + key)),
  writeSecret: (key, value) => Promise.resolve(localStorage.setItem(KEYCHAIN_PREFIX + key, value)),
  deleteSecret: (key) => Promise.resolve(localStorage.removeItem(KEYCHAIN_PREFIX + key)),
};
