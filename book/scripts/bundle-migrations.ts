/** Collects drizzle-kit's SQL files into one JSON array, which Metro and Node can both import. */
import { readFileSync, writeFileSync } from 'node:fs';
import journal from '../migrations/meta/_journal.json' with { type: 'json' };

const migrationsDirectory = new URL('../migrations/', import.meta.url);
const migrations = journal.entries.map(({ tag }) => readFileSync(new URL(`${tag}.sql`, migrationsDirectory), 'utf8'));
writeFileSync(new URL('bundle.json', migrationsDirectory), `${JSON.stringify(migrations, null, 2)}\n`);
