export interface Log {
  /** A line for the operator on standard output. */
  say(line: string): void;
  /** The caller's own text, which must hold nothing of a user's. */
  warn(line: string): void;
  failure(during: string, error: unknown): void;
}

/** An error's message can quote an address or a query's values, so only its kind and its frames are kept. */
export function scrubbed(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const { name, code = '', stack = '', message, cause } = error as NodeJS.ErrnoException;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  const lines = [`${name} ${code}`.trim(), ...frames.slice(0, 5)];
  return (cause ? [...lines, `  caused by ${scrubbed(cause)}`] : lines).join('\n');
}

export const consoleLog: Log = {
  say: (line) => console.log(line),
  warn: (line) => console.error(line),
  failure: (during, error) =>
    console.error(`${new Date().toISOString()} ${during} failed: ${scrubbed(error)}`),
};
