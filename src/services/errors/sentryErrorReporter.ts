import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { modelName } from 'expo-device';

import type { ErrorReporter } from './errorReporter';
import { buildRedactedException } from './exceptionRedaction';

type Integration = Parameters<typeof Sentry.addIntegration>[0];

/** Runs before Sentry adds debug ids and rewrites paths, so that both apply to the new frames. */
const exceptionRedactionIntegration: Integration = {
  name: 'ExceptionRedaction',
  preprocessEvent: (event, hint, client) => {
    const { stackParser } = client.getOptions();
    const exception = buildRedactedException(hint?.originalException, stackParser);
    const mechanism = event.exception?.values?.[0]?.mechanism;
    event.exception = { values: [{ ...exception, mechanism }] };
  },
};

/** An allow-list, so that a field added by a later SDK version is not sent. */
function buildOutgoingEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    // Sentry applies source maps only to events of this platform.
    platform: 'javascript',
    level: event.level,
    environment: event.environment,
    release: event.release,
    exception: event.exception,
    debug_meta: event.debug_meta,
    contexts: { device: { model: modelName ?? undefined } },
  };
}

/** Also installs the handlers for unhandled errors and rejections. Does nothing without `dsn`. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  if (!dsn) return { reportError: () => {} };

  Sentry.init({
    dsn,
    release: `onehop@${Constants.expoConfig?.version}`,
    // The native SDKs attach an installation id, and their events bypass beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
      exceptionRedactionIntegration,
    ],
    beforeSend: buildOutgoingEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
