import { eq } from 'drizzle-orm';
import type { BookReader, Database } from './database.ts';
import { localState } from './tables.ts';

export interface LocalState<Value> {
  read: (reader: BookReader) => Promise<Value>;
  write: (tx: { db: Database }, value: Value) => Promise<void>;
}

/** Declares a JSON value that is stored on this device only. */
export function defineLocalState<Value>(key: string, defaultValue: Value): LocalState<Value> {
  return {
    async read({ db }) {
      const row = await db.select().from(localState).where(eq(localState.key, key)).get();
      return row ? (row.value as Value) : defaultValue;
    },
    async write({ db }, value) {
      await db.insert(localState).values({ key, value }).onConflictDoUpdate({ target: localState.key, set: { value } });
    },
  };
}
