import type { Post } from '@diario/core/api/posts';
import type { LocalDate } from '@diario/core/rules/dates';
import { formatCount } from '@diario/core/rules/format';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PostByline } from './byline';
import { PostBody } from './post-body';
import { SaveTechniqueButton } from './save-technique-button';
import { useOpenPost } from './use-open-post';

function formatCommentLabel(commentCount: number): string {
  return commentCount > 0 ? formatCount(commentCount, 'comentário') : 'Comentar';
}

function CommentCount({ count }: { count: number }) {
  return (
    <Row gap="xs" role="img" aria-label={formatCommentLabel(count)}>
      <Icon icon={MessageCircle} size={18} tone="muted" />
      {count > 0 && (
        <Text variant="caption" tone="muted">
          {count}
        </Text>
      )}
    </Row>
  );
}

export const PostCard = memo(function PostCard({ post, today }: { post: Post; today: LocalDate }) {
  const openPost = useOpenPost();
  const commentCount = <CommentCount count={post.commentCount} />;
  return (
    <Card role="article" tinted={post.pinned} gap="none" style={styles.card}>
      <Touchable
        label={undefined}
        onPress={() => openPost(post)}
        style={[styles.content, post.technique && styles.aboveFooter]}
      >
        {post.pinned ? (
          <Row justify="space-between">
            <Row gap="xs">
              <Icon icon={Pin} size={14} tone="muted" />
              <Text variant="caption" tone="muted">
                Aviso fixado
              </Text>
            </Row>
            {commentCount}
          </Row>
        ) : (
          <PostByline post={post} today={today} trailing={!post.technique && commentCount} />
        )}
        <PostBody post={post} isPreview />
      </Touchable>
      {post.technique && (
        <Row style={styles.footer}>
          <Row fill>
            <SaveTechniqueButton technique={post.technique} variant="plain" />
          </Row>
          <Touchable
            label={formatCommentLabel(post.commentCount)}
            onPress={() => openPost(post)}
            style={styles.commentButton}
          >
            {commentCount}
          </Touchable>
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: spacing.lg, gap: spacing.md },
  aboveFooter: { paddingBottom: 0 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  commentButton: { alignItems: 'flex-end' },
});
