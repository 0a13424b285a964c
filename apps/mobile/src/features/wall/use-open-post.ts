import { buildRequest } from '@diario/core/api/http-client';
import { postRoutes, type Post } from '@diario/core/api/posts';
import { router } from 'expo-router';
import { useAccount, useServices } from '../../data/contexts';

/** The post becomes the cached reply of its own screen, which then opens at once, offline too. */
export function useOpenPost() {
  const { clock } = useServices();
  const { replyCache } = useAccount();
  return function openPost(post: Post): void {
    const { path } = buildRequest(postRoutes.get, { id: post.id });
    replyCache.writeReply(path, { requestedAt: clock.now().toISOString(), reply: post });
    router.navigate(`/publicacao/${post.id}`);
  };
}
