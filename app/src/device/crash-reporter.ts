import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';
import type { CrashReporter } from '../services.ts';

const BUNDLE_FILE_PATTERN = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/**
 * Drops the message, which can quote query parameters. Lines of a message can also be parsed as
 * stack frames, so a frame keeps only its position in the bundle; source maps restore the names.
 */
function redactException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  const frames = stacktrace?.frames
    ?.filter(({ filename }) => BUNDLE_FILE_PATTERN.test(filename ?? ''))
    .map((frame) => pick(frame, ['filename', 'lineno', 'colno', 'in_app', 'platform']));
  return { type, mechanism: mechanism && pick(mechanism, ['type', 'handled']), stacktrace: { frames } };
}

/** An allowlist, so that a property added by a later SDK version cannot carry client data. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    tags: pick(event.tags ?? {}, ['source', 'code']),
    contexts: { os: event.contexts?.os, device: pick(event.contexts?.device ?? {}, ['model']) },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return /^\w+$/.test(code) ? code : undefined;
}

/** Without a `dsn`, Sentry is not started and nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      beforeSend: redactEvent,
    });
  }
  return {
    reportError(error, source) {
      Sentry.captureException(error, { tags: { source, code: getErrorCode(error) } });
    },
  };
}
