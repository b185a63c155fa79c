/** Moves `Date` forward until the current test ends. Timers stay real. */
export function advanceClock(offsetMs: number) {
  const now = Date.now() + offsetMs;
  vi.useFakeTimers({ toFake: ['Date'], now });
  onTestFinished(() => void vi.useRealTimers());
}
