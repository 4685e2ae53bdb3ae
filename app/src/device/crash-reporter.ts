import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../services.ts';

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      maxBreadcrumbs: 0,
      beforeSend(event) {
        for (const exception of event.exception?.values ?? []) delete exception.value;
        return event;
      },
    });
  }
  return { reportError: (error, source) => void Sentry.captureException(error, { tags: { source } }) };
}
