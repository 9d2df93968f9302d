import { captureException, type ErrorEvent, init, type StackFrame } from "@sentry/react-native";

const SCRIPT_NAME = /[\w.-]+\.(?:[jt]sx?|bundle|jsbundle|hbc)$/;

/** A line of an error's message can be misread as a frame, and a page's address can hold an id. */
function codeFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames.flatMap(({ filename = "", function: name, lineno, colno, in_app }) => {
    const script = SCRIPT_NAME.exec(filename)?.[0];
    return script && lineno !== undefined
      ? { filename: `app:///${script}`, function: name, lineno, colno, in_app }
      : [];
  });
}

/**
 * Copies what a report may hold, since no filter could find everything that it may
 * not. The error's message stays behind: it can quote whatever a person typed.
 */
function anonymous(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, contexts } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    // Names the bundle's source map.
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: { frames: codeFrames(stacktrace?.frames) },
      })),
    },
  };
}

export function startSentry(dsn: string | undefined): typeof captureException {
  init({
    dsn,
    sendDefaultPii: false,
    // Native breadcrumbs never pass through a JavaScript filter, so none are kept at all.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    sendClientReports: false,
    beforeSend: anonymous,
  });
  return captureException;
}
