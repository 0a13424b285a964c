import { expect, test } from 'vitest';
import { ReplyCache } from '../../apps/mobile/src/data/reply-cache';
import { createMemoryStore } from '../../dev/stand-ins/memory-store';
import { NOW } from '../support/inputs';

test('a reply that a later request has overtaken does not replace the newer one', async () => {
  const cache = await ReplyCache.open(createMemoryStore());
  const newerReply = { requestedAt: NOW, reply: ['Ana', 'Lia'] };
  let resolveFirstRequest;
  const firstFetch = cache.fetchReply(
    '/roster',
    () => new Promise((resolve) => (resolveFirstRequest = resolve)),
  );
  await cache.fetchReply('/roster', async () => newerReply);

  resolveFirstRequest({ requestedAt: NOW, reply: ['Ana'] });

  expect(await firstFetch).toEqual(newerReply);
  expect(cache.readReply('/roster')).toEqual(newerReply);
});
