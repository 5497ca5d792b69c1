import {
  captureException,
  init,
  type ErrorEvent,
  type Exception,
  type StackFrame,
} from '@sentry/react-native';

/** For an error that the app caught but did not expect. */
export type ReportError = (error: unknown) => void;

// A line of a multi-line message can parse as a frame, but only real frames have a column.
function scrubFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter((frame) => frame.colno !== undefined)
    .map(({ filename, function: functionName, lineno, colno, in_app }) => ({
      filename,
      function: functionName,
      lineno,
      colno,
      in_app,
    }));
}

/** Drops the message, in which a parser, SQLite or the server may quote the user's text. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? []) },
  };
}

/** Rebuilds `event` from an allow-list, so a field that a later SDK adds is not sent. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/** Starts Sentry if `dsn` is set. Without one, the returned function sends nothing. */
export function startCrashReports(dsn: string | undefined): ReportError {
  if (dsn) {
    init({
      dsn,
      beforeSend: scrubEvent,
      // The native SDKs bypass beforeSend, so they are given nothing to attach.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
    });
  }
  return (error) => void captureException(error);
}
