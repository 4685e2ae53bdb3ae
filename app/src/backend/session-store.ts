import { ApiError } from '@regulars/core/api/api-error.ts';
import { createObservable, type Observable } from '../state/observable.ts';

export interface Session {
  token: string;
  ownerId: string;
  email: string;
}

export interface Keychain {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface SessionStore extends Observable<Session | null> {
  load(): Promise<void>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

const SESSION_KEY = 'session';

export function createSessionStore(keychain: Keychain): SessionStore {
  const { getValue, setValue, subscribe } = createObservable<Session | null>(null);
  return {
    getValue,
    subscribe,
    async load() {
      const json = await keychain.readSecret(SESSION_KEY);
      setValue(json === null ? null : (JSON.parse(json) as Session));
    },
    async save(session) {
      await keychain.writeSecret(SESSION_KEY, JSON.stringify(session));
      setValue(session);
    },
    async clear() {
      await keychain.deleteSecret(SESSION_KEY);
      setValue(null);
    },
  };
}

export function requireOwnerId(sessionStore: SessionStore): string {
  const session = sessionStore.getValue();
  if (!session) throw new ApiError('unauthorized', 'Please sign in first.');
  return session.ownerId;
}
