import type { PushHandler, PushMessage } from './types';

export function createHandlers() {
  const handlers = new Set<PushHandler>();
  return {
    isEmpty: () => handlers.size === 0,
    emit: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
    add(handler: PushHandler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
