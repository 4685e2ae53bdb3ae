/** `npm run assign-number -- OWNER_EMAIL NUMBER`, with the server's settings in the environment. */
import { UserError } from '@regulars/core/errors/user-error.ts';
import { createDatabase, createPool } from '../database/connection.ts';
import { createLogger } from '../logger.ts';
import { parseSettings, SettingsError } from '../settings.ts';
import { assignSenderNumber } from './sender-numbers.ts';

async function runCommand([ownerEmail, number]: string[]): Promise<void> {
  if (!ownerEmail || !number)
    throw new UserError('Usage: npm run assign-number -- OWNER_EMAIL (+12025550143 | shared)');
  const phone = number === 'shared' ? null : number;
  const settings = parseSettings(process.env);
  const pool = createPool(settings, createLogger(settings.LOG_LEVEL));
  try {
    await assignSenderNumber({ db: createDatabase(pool), settings }, ownerEmail, phone);
    console.log(`${ownerEmail} now sends texts from ${phone ?? 'the shared number'}.`);
  } finally {
    await pool.end();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof UserError || error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
