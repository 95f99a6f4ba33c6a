import type { Exception, StackFrame } from '@sentry/react-native';

const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** The form of an Expo module's error code, such as ERR_INTERNAL_SQLITE_ERROR. */
const ERROR_CODE_PATTERN = /^ERR_[A-Z\d_-]+$/;

const REDACTED_MESSAGE = '[redacted]';

/** `stack` starts with the message, and Sentry would parse some of its lines as frames. */
function getStackWithoutMessage(error: Error): string {
  return (error.stack ?? '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line) && !error.message.includes(line))
    .join('\n');
}

function getErrorCode(error: Error): string | null {
  const code = 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : null;
}

/** Describes a thrown value without its message or properties, which can hold the user's text. */
export function buildRedactedException(
  thrownValue: unknown,
  parseStack: (stack: string) => StackFrame[],
): Exception {
  if (!(thrownValue instanceof Error)) return { type: 'NonError', value: typeof thrownValue };
  return {
    type: thrownValue.name,
    value: getErrorCode(thrownValue) ?? REDACTED_MESSAGE,
    stacktrace: { frames: parseStack(getStackWithoutMessage(thrownValue)) },
  };
}
