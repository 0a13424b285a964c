import type { postRoutes } from '@diario/core/api/posts';
import type { InputOf } from '@diario/core/api/route';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useMembers } from '../memberships/use-members';
import { SyncBadge } from '../sync-status/sync-badge';

export function PendingPostCard({ input }: { input: InputOf<typeof postRoutes.create> }) {
  const { members } = useMembers(input.targetUserId ? input.academyId : undefined);
  const targetName = members.find(({ userId }) => userId === input.targetUserId)?.displayName;
  return (
    <Card role="article" gap="sm">
      <Text variant="caption" tone="muted">
        {input.kind === 'praise' ? `Elogio para ${targetName ?? 'um aluno'}` : 'Aviso'}
      </Text>
      <Text>{input.text}</Text>
      <SyncBadge rowId={input.id} />
    </Card>
  );
}
