/**
 * Sets the clock `offset` milliseconds ahead of the real one, and leaves timers alone. It is also sent to browser
 * pages as text, so it uses nothing from outside.
 */
export function shiftClock(offset) {
  globalThis.RealDate ??= Date;
  const now = () => globalThis.RealDate.now() + offset;
  globalThis.Date = new Proxy(globalThis.RealDate, {
    construct: (target, given, subclass) =>
      Reflect.construct(target, given.length > 0 ? given : [now()], subclass),
    get: (target, key) => (key === 'now' ? now : target[key]),
  });
}
