/** Exports the iOS and Android bundles from the shipped entry, and fails if they contain tooling code. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const APP_DIRECTORY = join(import.meta.dirname, '../app');
const PLATFORMS = ['ios', 'android'];
/** Source map paths start at the repository root. */
const ENTRY_SOURCE = '/app/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench|server)\/|\.test\.tsx?$/;

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(
  process.execPath,
  [
    expoCli,
    'export',
    '--source-maps',
    '--max-workers',
    String(availableParallelism()),
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of PLATFORMS) {
  const [bundlePath] = globSync(join(APP_DIRECTORY, 'dist/_expo/static/js', platform, '*.hbc'));
  if (!bundlePath) throw new Error(`The export has no Hermes bundle for platform "${platform}"`);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: Hermes bundle of ${sources.length} modules, none from dev/ or test/`);
}
