const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Moves only `Date`, until `jest.useRealTimers()`, so that network I/O keeps working. */
export function advanceDate(durationMs: number) {
  jest.useFakeTimers({ now: Date.now() + durationMs, doNotFake: TIMER_APIS });
}
