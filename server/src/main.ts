import { checkDependencies } from './dependency-checks.ts';
import { startServer } from './server.ts';
import { parseSettings, SettingsError } from './settings.ts';

try {
  const server = await startServer(parseSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close());
  }
  await checkDependencies(server.context);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
