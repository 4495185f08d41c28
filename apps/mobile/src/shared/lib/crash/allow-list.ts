import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE = /^([A-Z][a-z]+){0,5}Error$/;
const SCRIPT_NAME = /(?:^|\/)([\w.()[\]+-]+\.(?:[jt]sx?|(?:js)?bundle|hbc))(?:[?#]|$)/;
const FUNCTION_NAME = /^[A-Za-z_$][\w$.<>]{0,79}$/;

function allowedFrame(frame: StackFrame, message: string): StackFrame[] {
  const { filename = '', function: name = '', lineno, colno } = frame;
  const script = SCRIPT_NAME.exec(filename)?.[1];
  // The SDK reads a message's later lines as frames too.
  if (!script || lineno === undefined || message.includes(`:${lineno}`)) return [];
  return [{ filename: `app:///${script}`, function: FUNCTION_NAME.test(name) ? name : '?', lineno, colno }];
}

const allowedException = ({ type = '', value = '', stacktrace, mechanism }: Exception): Exception => ({
  type: ERROR_TYPE.test(type) ? type : 'Error',
  mechanism: { type: 'generic', handled: mechanism?.handled },
  stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => allowedFrame(frame, value)) ?? [] },
});

/** Builds the report anew from the error's type and frames, since any other text may quote the user's data. */
export const allowedEvent = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  environment: event.environment,
  exception: { values: event.exception?.values?.map(allowedException) ?? [] },
});
