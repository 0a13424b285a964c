import type { PostGrading } from '@diario/core/api/posts';
import type { PendingPost } from '@diario/core/rules/pending-posts';
import {
  formatGradingKind,
  formatPostCheckIn,
  formatTechniqueKind,
} from '@diario/core/rules/post-text';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/contexts';
import { useProfile } from '../../data/use-diary';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useMember, useMemberQuery } from '../memberships/use-members';
import { WriteSyncBadge } from '../sync-status/sync-badge';
import { GradingList, TechniquePreview } from './post-body';

interface PendingCardProps {
  post: PendingPost;
  caption: string;
  children: ReactNode;
}

function PendingCard({ post, caption, children }: PendingCardProps) {
  return (
    <Card role="article" gap="sm">
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      {children}
      <WriteSyncBadge writeKey={post.writeKey} />
    </Card>
  );
}

/** Like the server, it leaves out the students who have no account. */
function PendingGradingCard({ post }: { post: Extract<PendingPost, { kind: 'grading' }> }) {
  const { userId: authorId } = useAccount();
  const authorName = useProfile()?.displayName;
  const members = useMemberQuery(post.academyId).data?.items ?? [];
  const gradings = post.gradings.flatMap(({ userId = authorId, ...grading }): PostGrading[] => {
    const member = members.find((candidate) => candidate.userId === userId);
    const displayName = (userId === authorId ? authorName : member?.displayName) ?? 'Aluno';
    const person = { userId, displayName, avatarHash: null };
    return member?.isRoster ? [] : [{ ...grading, person }];
  });
  const [first, second] = gradings;
  if (!first) return null;

  const kind = formatGradingKind(gradings.length);
  return (
    <PendingCard post={post} caption={second ? kind : `${kind} · ${first.person.displayName}`}>
      <GradingList gradings={gradings} isPreview />
    </PendingCard>
  );
}

function PendingPraiseCard({ post }: { post: Extract<PendingPost, { text: string }> }) {
  const { member } = useMember(post.academyId, ({ userId }) => userId === post.targetUserId);
  return (
    <PendingCard post={post} caption={`Elogio para ${member?.displayName ?? 'um aluno'}`}>
      <Text>{post.text}</Text>
    </PendingCard>
  );
}

export function PendingPostCard({ post }: { post: PendingPost }) {
  if (post.kind === 'praise') return <PendingPraiseCard post={post} />;
  if (post.kind === 'grading') return <PendingGradingCard post={post} />;
  if (post.kind === 'technique') {
    return (
      <PendingCard post={post} caption={formatTechniqueKind(post.lesson)}>
        <TechniquePreview technique={{ ...post, media: [] }} />
      </PendingCard>
    );
  }
  if (post.kind === 'checkin') {
    return (
      <PendingCard post={post} caption={`Check-in · ${formatPostCheckIn(post)}`}>
        {!!post.note && <Text>{post.note}</Text>}
      </PendingCard>
    );
  }
  return (
    <PendingCard post={post} caption="Aviso">
      <Text>{post.text}</Text>
    </PendingCard>
  );
}
