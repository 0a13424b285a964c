import { commentRoutes, type Comment } from '@diario/core/api/comments';
import { isStaffRole } from '@diario/core/api/memberships';
import { toLocalDate, type LocalDate } from '@diario/core/rules/dates';
import { formatWallDate } from '@diario/core/rules/post-text';
import Trash from 'lucide-react-native/icons/trash';
import { useAccount } from '../../data/contexts';
import { useHasLargeText } from '../../ui/large-text';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useMyAcademies } from '../academies/use-my-academies';
import { PersonAvatar } from '../memberships/person-avatar';
import { ContentMenu } from '../moderation/content-menu';
import { SyncBadge } from '../sync-status/sync-badge';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';

interface CommentItemProps {
  comment: Comment;
  academyId: string;
  today: LocalDate;
}

export function CommentItem({ comment, academyId, today }: CommentItemProps) {
  const { id, postId, author } = comment;
  const hasLargeText = useHasLargeText();
  const { userId } = useAccount();
  const role = useMyAcademies().academies.find((academy) => academy.id === academyId)?.role;
  const deleteWithUndo = useUndoableDelete();
  const deleteAction = {
    label: 'Excluir comentário',
    icon: Trash,
    destructive: true,
    onPress: () => deleteWithUndo(commentRoutes.remove, { id }, 'Comentário excluído.'),
  };

  return (
    <Row gap="md" align="flex-start">
      {!hasLargeText && <PersonAvatar person={author} />}
      <Column fill gap="xs">
        <Text variant="caption" tone="muted">
          <Text variant="captionStrong">{author.displayName}</Text>
          {` · ${formatWallDate(toLocalDate(new Date(comment.createdAt)), today)}`}
        </Text>
        <Text selectable>{comment.text}</Text>
        <SyncBadge rowId={id} />
      </Column>
      <ContentMenu
        // The list recycles rows, and an open menu must not pass to another comment.
        key={id}
        label={`Opções do comentário de ${author.displayName}`}
        title="Comentário"
        content={{ postId, commentId: id, author }}
        actions={author.userId === userId || isStaffRole(role) ? [deleteAction] : []}
      />
    </Row>
  );
}
