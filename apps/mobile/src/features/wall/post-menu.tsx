import { isStaffRole } from '@diario/core/api/memberships';
import { postRoutes, type Post } from '@diario/core/api/posts';
import { formatAnnouncement, listMentionedPeople } from '@diario/core/rules/post-text';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { useShareText } from '../../data/use-share-text';
import type { MenuAction } from '../../ui/action-sheet';
import { goBack } from '../../ui/go-back';
import { useMyAcademies } from '../academies/use-my-academies';
import { ContentMenu } from '../moderation/content-menu';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';

export function PostMenu({ post }: { post: Post }) {
  const { id, author, pinned } = post;
  const { diary, userId } = useAccount();
  const academy = useMyAcademies().academies.find((own) => own.id === post.academyId);
  const isStaff = isStaffRole(academy?.role);
  const shareText = useShareText();
  const reportOutcome = useOutcomeToast();
  const deleteWithUndo = useUndoableDelete();

  async function removeFromWall(route: typeof postRoutes.remove, message: string) {
    if (await deleteWithUndo(route, { id }, message)) goBack();
  }

  const actions: MenuAction[] = [];
  if (academy && isStaff && post.kind === 'announcement') {
    actions.push(
      {
        label: 'Compartilhar aviso',
        icon: Share2,
        onPress: () => shareText(formatAnnouncement(academy.name, post.text ?? '')),
      },
      {
        label: pinned ? 'Desafixar' : 'Fixar no topo',
        icon: Pin,
        onPress: () =>
          reportOutcome(
            diary.saveWrite(postRoutes.update, { id, pinned: !pinned }),
            pinned ? 'Aviso desafixado.' : 'Aviso fixado.',
          ),
      },
    );
  }
  const isOwn = author.userId === userId;
  if (!isOwn && listMentionedPeople(post).some((person) => person.userId === userId)) {
    actions.push({
      label: 'Tirar meu nome do mural',
      icon: EyeOff,
      onPress: () => removeFromWall(postRoutes.removeMention, 'Seu nome saiu do mural.'),
    });
  }
  if (isOwn || isStaff) {
    actions.push({
      label: 'Excluir publicação',
      description: post.refId ? 'O registro continua no diário, como privado.' : undefined,
      icon: Trash,
      destructive: true,
      onPress: () => removeFromWall(postRoutes.remove, 'Publicação excluída.'),
    });
  }

  return (
    <ContentMenu
      label="Opções da publicação"
      title="Publicação"
      content={{ postId: id, author }}
      actions={actions}
    />
  );
}
