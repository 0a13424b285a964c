const CLIENT_COUNT = 3;

/**
 * Calls `sendRequest(id)` from parallel clients, and `injectFault` once `faultAfterCount` requests
 * have succeeded. Resolves after the fault, with the outcome of every request.
 */
export async function sendRequestsDuringFault({ sendRequest, faultAfterCount, injectFault }) {
  const acknowledgedIds = [];
  const failures = [];
  let isFinished = false;

  async function runClient() {
    while (!isFinished) {
      const id = crypto.randomUUID();
      const { status } = await sendRequest(id).catch(() => ({ status: 'disconnected' }));
      if (status !== 200 && status !== 201) {
        failures.push({ id, status });
        return;
      }
      acknowledgedIds.push(id);
      if (acknowledgedIds.length === faultAfterCount) {
        await injectFault();
        isFinished = true;
      }
    }
  }

  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return { acknowledgedIds, failures };
}
