import { gradingRoutes, type Grading } from '@diario/core/api/gradings';
import { formatRank } from '@diario/core/rules/belts';
import { formatDate } from '@diario/core/rules/format';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { MenuButton, type MenuAction } from '../../ui/action-sheet';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import type { RowPosition } from '../../ui/row-frame';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { SyncBadge } from '../sync-status/sync-badge';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';
import { RankBelt } from './rank-belt';

const DELETE_CONFIRMED_PROMPT = {
  title: 'Excluir graduação confirmada?',
  message: 'Só um professor da academia poderá confirmá-la de novo.',
  confirmLabel: 'Excluir',
  destructive: true,
};

interface GradingRowProps extends RowPosition {
  grading: Grading;
  /** Replaces the menu of the grading's owner, for staff. */
  actions?: MenuAction[];
}

export function GradingRow({ grading, actions, ...position }: GradingRowProps) {
  const { id, discipline, belt, degree, confirmed } = grading;
  const confirm = useConfirm();
  const deleteWithUndo = useUndoableDelete();
  const title = formatRank(discipline, grading);

  async function deleteGrading() {
    if (confirmed && !(await confirm(DELETE_CONFIRMED_PROMPT))) return;
    await deleteWithUndo(gradingRoutes.remove, { id }, 'Graduação excluída.');
  }

  const editAction: MenuAction = {
    label: 'Editar',
    icon: Pencil,
    onPress: () => router.navigate({ pathname: '/graduacao', params: { id } }),
  };
  const deleteAction = { label: 'Excluir', icon: Trash, destructive: true, onPress: deleteGrading };

  return (
    <ListRow
      {...position}
      title={title}
      subtitle={
        <>
          <Text
            variant="caption"
            tone="muted"
          >{`${discipline} · ${formatDate(grading.date)}`}</Text>
          <Row wrap>
            <RankBelt discipline={discipline} belt={belt} degree={degree} size="mini" />
            {confirmed && <Badge label="Confirmada" tone="done" icon={BadgeCheck} />}
            <SyncBadge rowId={id} />
          </Row>
        </>
      }
      actions={
        <MenuButton
          label={`Opções de ${title}`}
          title={title}
          actions={actions ?? (confirmed ? [deleteAction] : [editAction, deleteAction])}
        />
      }
    />
  );
}
