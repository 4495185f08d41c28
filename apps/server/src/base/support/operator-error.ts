/** Something that the operator can put right. Its message is printed as it is, with no stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

export const reasonOf = (error: unknown): string =>
  error instanceof Error
    ? error.message || ((error as NodeJS.ErrnoException).code ?? error.name)
    : String(error);

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
