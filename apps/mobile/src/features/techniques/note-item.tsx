import { NOTE_KIND_LABELS, noteRoutes, type TechniqueNote } from '@diario/core/api/notes';
import { toLocalDate, type LocalDate } from '@diario/core/rules/dates';
import { formatRelativeDate } from '@diario/core/rules/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Linking, View } from 'react-native';
import { MenuButton } from '../../ui/action-sheet';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useToast } from '../../ui/use-toast';
import { SyncBadge } from '../sync-status/sync-badge';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';

function NoteLink({ url }: { url: string }) {
  const showToast = useToast();
  const openLink = () =>
    Linking.openURL(url).catch(() => showToast('Não foi possível abrir o link.'));
  return (
    <Touchable role="link" label={url} onPress={openLink}>
      <Row gap="xs">
        <Icon icon={ExternalLink} size={16} tone="accent" />
        <Text variant="control" tone="accent" numberOfLines={1}>
          {url.replace(/^https?:\/\//i, '')}
        </Text>
      </Row>
    </Touchable>
  );
}

interface NoteItemProps {
  note: TechniqueNote;
  today: LocalDate;
  onEdit: () => void;
}

/** One entry of a technique's timeline. */
export function NoteItem({ note, today, onEdit }: NoteItemProps) {
  const styles = useStyles();
  const deleteWithUndo = useUndoableDelete();
  const deleteNote = () => deleteWithUndo(noteRoutes.remove, { id: note.id }, 'Anotação excluída.');
  const kindLabel = NOTE_KIND_LABELS[note.kind];
  const date = formatRelativeDate(toLocalDate(new Date(note.createdAt)), today).toLowerCase();

  return (
    <Row align="stretch" gap="none">
      <View style={styles.rail}>
        <View style={styles.dot} />
        <View style={styles.line} />
      </View>
      <Column fill style={styles.content}>
        <Text variant="caption" tone="muted">
          <Text variant="captionStrong" tone="accent">
            {kindLabel}
          </Text>
          {` · ${date}`}
        </Text>
        <Text selectable>{note.text}</Text>
        {note.url !== null && <NoteLink url={note.url} />}
        <SyncBadge rowId={note.id} />
      </Column>
      <MenuButton
        label={`Opções da anotação: ${kindLabel}, ${date}`}
        title="Anotação"
        actions={[
          { label: 'Editar anotação', icon: Pencil, onPress: onEdit },
          { label: 'Excluir anotação', icon: Trash, destructive: true, onPress: deleteNote },
        ]}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg, paddingRight: spacing.md },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  content: { gap: 2, paddingTop: spacing.md },
}));
