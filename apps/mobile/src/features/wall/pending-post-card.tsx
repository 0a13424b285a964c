import type { PendingPost } from '@diario/core/rules/pending-posts';
import { formatPostCheckIn } from '@diario/core/rules/post-text';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useMembers } from '../memberships/use-members';
import { SyncBadge } from '../sync-status/sync-badge';
import { TechniquePreview } from './post-body';

function useCaption(post: PendingPost): string {
  const { members } = useMembers(post.kind === 'praise' ? post.academyId : undefined);
  if (post.kind === 'checkin') return `Check-in · ${formatPostCheckIn(post)}`;
  if (post.kind === 'technique') return 'Técnica';
  if (post.kind === 'announcement') return 'Aviso';
  const target = members.find(({ userId }) => userId === post.targetUserId);
  return `Elogio para ${target?.displayName ?? 'um aluno'}`;
}

function PendingPostBody({ post }: { post: PendingPost }) {
  if (post.kind === 'technique') return <TechniquePreview technique={{ ...post, media: [] }} />;
  const text = post.kind === 'checkin' ? post.note : post.text;
  return !!text && <Text>{text}</Text>;
}

export function PendingPostCard({ post }: { post: PendingPost }) {
  const caption = useCaption(post);
  return (
    <Card role="article" gap="sm">
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      <PendingPostBody post={post} />
      <SyncBadge rowId={post.id} />
    </Card>
  );
}
