import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crash-reporter';

/**
 * An error's message can quote an amount, a note, a coordinate or a token, and no pattern finds
 * free text. Only the error's type and stack, the release and the device model are sent.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, extra, request, user, breadcrumbs, transaction, ...rest } = event;
  const { app, device, os } = event.contexts ?? {};
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return { ...rest, contexts: { app, device, os }, exception: { values } };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    // maxBreadcrumbs also covers the native layer, which records request URLs.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
