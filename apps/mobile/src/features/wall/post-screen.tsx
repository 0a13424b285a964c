import { commentRoutes, type Comment } from '@diario/core/api/comments';
import { hasStatus } from '@diario/core/api/errors';
import { postRoutes } from '@diario/core/api/posts';
import { updateComments, updatePost } from '@diario/core/rules/wall-updates';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { NextPageStatus } from '../../data/next-page-status';
import { QueryFallback } from '../../data/query-fallback';
import { usePagedQuery } from '../../data/use-paged-query';
import { useQuery } from '../../data/use-query';
import { useToday } from '../../data/use-today';
import { EmptyState } from '../../ui/empty-state';
import { Divider } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PostByline } from './byline';
import { CommentForm } from './comment-form';
import { CommentItem } from './comment-item';
import { PostBody } from './post-body';
import { PostMenu } from './post-menu';
import { SaveTechniqueButton } from './save-technique-button';
import { useMarkAsRead } from './use-unread-announcements';
import { useWallUpdates } from './use-wall-updates';

const TITLE = 'Publicação';

function useThread(postId: string) {
  const postQuery = useQuery(postRoutes.get, { id: postId });
  const commentQuery = usePagedQuery(commentRoutes.list, { postId });
  const updates = useWallUpdates(postQuery.data?.academyId, {
    requestedAt: [postQuery.requestedAt, commentQuery.requestedAt].sort()[0],
    refresh: () => Promise.all([postQuery.refresh(), commentQuery.refresh()]),
  });
  return {
    postQuery,
    commentQuery,
    post: postQuery.data && updatePost(postQuery.data, updates),
    comments: updateComments(postId, commentQuery.data?.items ?? [], updates),
  };
}

function Thread({ postId }: { postId: string }) {
  const { postQuery, commentQuery, post, comments } = useThread(postId);
  const today = useToday();
  const listRef = useRef<FlashListRef<Comment>>(null);
  useMarkAsRead(postId);

  if (!post) {
    return (
      <Screen title={TITLE} back>
        {postQuery.data || hasStatus(postQuery.error, 404) ? (
          <EmptyState title="Essa publicação saiu do mural" message="Volte para ver as outras." />
        ) : (
          <QueryFallback query={postQuery} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      back
      scroll={false}
      actions={<PostMenu post={post} />}
      footer={<CommentForm postId={postId} onQueued={() => listRef.current?.scrollToEnd()} />}
    >
      <List
        ref={listRef}
        data={comments}
        gap="lg"
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <CommentItem comment={item} academyId={post.academyId} today={today} />
        )}
        onRefresh={commentQuery.refresh}
        onEndReached={commentQuery.loadMore}
        header={
          <>
            <PostByline post={post} today={today} />
            <PostBody post={post} />
            {post.technique && <SaveTechniqueButton technique={post.technique} variant="tinted" />}
            <Divider />
            <Section title="Comentários" />
          </>
        }
        footer={<NextPageStatus query={commentQuery} />}
        empty={
          commentQuery.data || post.commentCount === 0 ? (
            <Text tone="muted">Ninguém comentou ainda.</Text>
          ) : (
            <QueryFallback query={commentQuery} />
          )
        }
      />
    </Screen>
  );
}

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Thread key={id} postId={id} />;
}
