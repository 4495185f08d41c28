import type { SigningStatus } from '@mortgage-review/core';
import { AppState } from 'react-native';

import { api, refusalOf } from '@/shared/lib/api';
import { signingAnswered, type Store } from '@/shared/lib/store';

import { connectApi, SYNCED_TAGS } from './api';

const POLL_MS = 2000;
const TIME_LIMIT_MS = 3 * 60_000;

/** A failed call says nothing about the signing, unless the server no longer knows of it. */
function statusAfter(error: unknown): SigningStatus {
  const isGone = (error as { status?: unknown }).status === 404;
  return isGone ? { status: 'failed' } : { status: 'pending', message: refusalOf(error)?.message };
}

/** Polls until the returned function is called. Timers stand still in the background, so the clock decides. */
export function watchSigning(dispatch: Store['dispatch'], id: string, startedAt: number): () => void {
  let asking = false;

  async function ask() {
    if (asking) return;
    asking = true;
    const isLastChance = Date.now() >= startedAt + TIME_LIMIT_MS;
    const { data, error } = await dispatch(
      connectApi.endpoints.askSigningStatus.initiate(id, { track: false }),
    );
    let answer = data ?? statusAfter(error);
    if (answer.status === 'pending' && isLastChance) answer = { status: 'expired' };
    if (answer.status !== 'pending') {
      // The next screen must show the fetched loans, never the empty state from before them.
      dispatch(api.util.invalidateTags([...SYNCED_TAGS]));
      await dispatch(api.endpoints.getOverview.initiate(undefined, { subscribe: false, forceRefetch: true }));
    }
    dispatch(signingAnswered({ id, ...answer }));
    asking = false;
  }

  void ask();
  const timer = setInterval(ask, POLL_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void ask());
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}
