/** Fakes only the date. Timers stay real, since the app waits for a real server. */
export function startClock(now: string | number) {
  jest.useRealTimers();
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

/** The cache is written one slice a tick, however long a tick takes on a busy machine. */
export async function untilCacheIsWritten() {
  for (let tick = 0; tick < 10; tick++) await new Promise((resolve) => setTimeout(resolve, 1));
}
