import { UserError } from '@regulars/core/errors/user-error.ts';
import type { ServerContext } from './context.ts';
import { createDatabase, createPool } from './database/connection.ts';
import { createLogger } from './logger.ts';
import { parseSettings, SettingsError } from './settings.ts';

type OperatorCommand = (context: Pick<ServerContext, 'db' | 'settings'>) => Promise<string>;

/** Runs `command` with the server's settings from the environment, and prints its result or its error. */
export async function runOperatorCommand(command: OperatorCommand): Promise<void> {
  try {
    const settings = parseSettings(process.env);
    const pool = createPool(settings, createLogger(settings.LOG_LEVEL));
    console.log(await command({ db: createDatabase(pool), settings }).finally(() => pool.end()));
  } catch (error) {
    console.error(error instanceof UserError || error instanceof SettingsError ? error.message : error);
    process.exitCode = 1;
  }
}
