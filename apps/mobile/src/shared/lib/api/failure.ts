import type { Refusal } from '@mortgage-review/core';
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { useCommonTexts } from '../i18n';

const NO_ANSWER = ['FETCH_ERROR', 'TIMEOUT_ERROR', 'PARSING_ERROR'];

const partsOf = (error: unknown) => (error ?? {}) as Partial<FetchBaseQueryError>;

/** The server's own refusal, if that is what the error is. */
export function refusalOf(error: unknown): Refusal | undefined {
  const body = partsOf(error).data as Partial<Refusal> | null | undefined;
  return typeof body?.code === 'string' && typeof body.message === 'string' ? (body as Refusal) : undefined;
}

/** No answer, or one from a proxy or a Wi-Fi login page in the server's place. */
export function isUnreachable(error: unknown): boolean {
  const { status } = partsOf(error);
  return typeof status === 'number' ? status > 500 && !refusalOf(error) : NO_ANSWER.includes(status ?? '');
}

/** The same call may well succeed later. */
export function isTemporary(error: unknown): boolean {
  const { status } = partsOf(error);
  return isUnreachable(error) || (typeof status === 'number' && (status >= 500 || status === 429));
}

/** Gives a function that words any failed call for the user. */
export function useFailureText(): (error: unknown) => string {
  const t = useCommonTexts();
  return (error) =>
    refusalOf(error)?.message ?? t(isUnreachable(error) ? 'failure.unreachable' : 'failure.unknown');
}
