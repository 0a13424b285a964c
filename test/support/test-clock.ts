/** `setTime` and `advanceTime` freeze it. Until then, and after `startAt`, it runs. */
export function createTestClock(initialTime?) {
  let frozenTime = initialTime;
  let offsetMs = 0;
  const now = () => new Date(frozenTime ?? Date.now() + offsetMs);
  return {
    now,
    startAt(time) {
      frozenTime = undefined;
      offsetMs = new Date(time).getTime() - Date.now();
    },
    setTime(time) {
      frozenTime = time;
    },
    advanceTime(durationMs) {
      frozenTime = now().getTime() + durationMs;
    },
  };
}
