import { createSessionStore } from '@regulars/app/backend/session-store.ts';

export function createMemorySessionStore() {
  const secrets = new Map();
  return createSessionStore({
    readSecret: async (key) => secrets.get(key) ?? null,
    writeSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  });
}
