import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import { api, keepAnswers } from '../api';
import { forgetSavedFiles } from '../files';
import { codeSent, hasLapsed, readToken, sessionEnded, sessionStarted, writeToken } from '../session';
import { cacheConfig } from './cache';
import { rootReducer } from './reducer';

/** The store, once the session and the cache have been read from the device. */
export async function openStore() {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: persistReducer(cacheConfig, rootReducer),
    // redux-persist's actions carry functions, and both checks are slow on a full cache.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        api.middleware,
        keepAnswers,
        listeners.middleware,
      ),
  });

  const [token, cache] = await Promise.all([
    readToken().catch(() => null),
    new Promise<Persistor>((resolve) => {
      const persistor = persistStore(store, null, () => resolve(persistor));
    }),
  ]);
  const { awaitedCode } = store.getState();
  store.dispatch(token ? sessionStarted({ token, isNewcomer: false }) : sessionEnded());
  if (!token && awaitedCode && !hasLapsed(awaitedCode)) store.dispatch(codeSent(awaitedCode));

  listeners.startListening({
    actionCreator: sessionStarted,
    async effect({ payload }) {
      // The emptied cache reaches the disk first, so that no launch pairs this token with another user's data.
      await cache.flush();
      await writeToken(payload.token);
    },
  });
  listeners.startListening({
    actionCreator: sessionEnded,
    async effect() {
      store.dispatch(api.util.resetApiState());
      await Promise.all([writeToken(null), cache.flush(), forgetSavedFiles()]);
    },
  });

  return store;
}

export type Store = Awaited<ReturnType<typeof openStore>>;
