/** Follows the system clock until `setTime` or `advanceTime` freezes it. */
export function createTestClock(initialTime?) {
  let frozenTime = initialTime;
  const now = () => new Date(frozenTime ?? Date.now());
  return {
    now,
    setTime(time) {
      frozenTime = time;
    },
    advanceTime(durationMs) {
      frozenTime = now().getTime() + durationMs;
    },
  };
}
