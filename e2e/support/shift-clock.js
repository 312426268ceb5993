/**
 * Makes `Date` run `offsetMs` ahead of the real time. Timers are left alone. Browsers get this
 * function as text, so it may use nothing from outside itself.
 *
 * @param {number} offsetMs
 */
export function shiftClock(offsetMs) {
  const scope = /** @type {typeof globalThis & { testClock?: { offsetMs: number } }} */ (
    globalThis
  );
  if (scope.testClock) {
    scope.testClock.offsetMs = offsetMs;
    return;
  }
  const clock = (scope.testClock = { offsetMs });
  const realNow = Date.now;
  Date.now = () => realNow() + clock.offsetMs;
  scope.Date = new Proxy(Date, {
    construct: (RealDate, given, subclass) =>
      Reflect.construct(RealDate, given.length > 0 ? given : [Date.now()], subclass),
  });
}
