import { MINUTE_MS } from '@diario/core/rules/clock';
import { formatFileSize, MEGABYTE } from '@diario/core/rules/media-text';
import { runTransfer, STALL_TIMEOUT_SEC, TransferError } from '@diario/core/sync/media/transfer';
import { getRetryDelayMs } from '@diario/core/sync/media/upload-state';
import { Observable } from '@diario/core/sync/observable';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { NOW } from '../support/inputs';

describe('a transfer', () => {
  const context = { serverUrl: 'https://diario.test', token: new Observable('token') };
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  /** Sends 40 MB, one megabyte after each `intervalSec`. */
  function simulateLink(intervalSec) {
    return async ({ signal, onProgress }) => {
      for (let megabytes = 1; megabytes <= 40; megabytes += 1) {
        await vi.advanceTimersByTimeAsync(intervalSec * 1000);
        signal.throwIfAborted();
        onProgress(megabytes * MEGABYTE, 40 * MEGABYTE);
      }
    };
  }

  test('of 40 MB that takes two minutes completes, with progress', async () => {
    const onProgress = vi.fn();
    await runTransfer(context, { path: '/', onProgress }, simulateLink(3));

    expect(onProgress).toHaveBeenCalledWith(0.5);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('that stops making progress fails', async () => {
    const transfer = runTransfer(context, { path: '/' }, simulateLink(STALL_TIMEOUT_SEC));
    await expect(transfer).rejects.toThrow(TransferError);
  });
});

describe('the retry delay', () => {
  test.each([
    [1, 1],
    [2, 5],
    [3, 30],
    [4, Infinity],
  ])('after failure %i is %d minutes', (count, minutes) => {
    const entry = { failure: { count, failedAt: NOW } };
    expect(getRetryDelayMs(entry, new Date(NOW))).toBe(minutes * MINUTE_MS);
  });

  test('is zero when the clock was set back', () => {
    expect(getRetryDelayMs({ failure: { count: 1, failedAt: NOW } }, new Date(0))).toBe(0);
  });
});

test.each([
  [0, '0 KB'],
  [1_500, '2 KB'],
  [1.5 * MEGABYTE, '1,5 MB'],
  [12.3 * MEGABYTE, '12 MB'],
  [20_480 * MEGABYTE, '20 GB'],
])('a size of %d bytes reads "%s"', (sizeBytes, text) => {
  expect(formatFileSize(sizeBytes)).toBe(text);
});
