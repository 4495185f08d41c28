import type { SigningStatus } from '@mortgage-review/core';
import { AppState } from 'react-native';

import { api, refusalOf } from '@/shared/lib/api';
import { signingAnswered, type Store } from '@/shared/lib/store';

import { connectApi, SYNCED_TAGS } from './api';

const POLL_MS = 2000;
const LONGEST_PAUSE_MS = 30_000;

type Dispatch = Store['dispatch'];

export async function takeAnswer(dispatch: Dispatch, id: string, answer: SigningStatus): Promise<void> {
  if (answer.status === 'complete') {
    // The next screen must show the fetched loans, never the empty state from before them.
    dispatch(api.util.invalidateTags([...SYNCED_TAGS]));
    await dispatch(api.endpoints.getOverview.initiate(undefined, { subscribe: false, forceRefetch: true }));
  }
  dispatch(signingAnswered({ id, ...answer }));
}

/** Polls until the returned function is called. The server owns the three minutes, so only its answer ends a signing. */
export function watchSigning(dispatch: Dispatch, id: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pause = POLL_MS;
  let isAsking = false;
  let isStopped = false;

  async function ask() {
    if (isAsking) return;
    isAsking = true;
    clearTimeout(timer);
    const { data, error } = await dispatch(
      connectApi.endpoints.askSigningStatus.initiate(id, { track: false }),
    );
    if (data) await takeAnswer(dispatch, id, data);
    else {
      // A failed call says nothing about the signing, unless the server no longer knows of it.
      const isGone = (error as { status?: unknown }).status === 404;
      const message = refusalOf(error)?.message;
      dispatch(signingAnswered(isGone ? { id, status: 'failed' } : { id, status: 'pending', message }));
    }

    pause = data ? POLL_MS : Math.min(2 * pause, LONGEST_PAUSE_MS);
    if (!isStopped) timer = setTimeout(ask, pause);
    isAsking = false;
  }

  void ask();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void ask());
  return () => {
    isStopped = true;
    clearTimeout(timer);
    foreground.remove();
  };
}
