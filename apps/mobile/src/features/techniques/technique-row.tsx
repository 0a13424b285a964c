import type { Technique } from '@diario/core/api/techniques';
import { formatTechniqueSubtitle } from '@diario/core/rules/technique-text';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { RowPosition } from '../../ui/row-frame';
import { Text } from '../../ui/text';
import { TechniqueThumbnail } from '../media/technique-thumbnail';
import { UploadBadge } from '../media/upload-badge';
import { SyncBadge } from '../sync-status/sync-badge';

interface TechniqueRowProps extends RowPosition {
  technique: Technique;
  onOpen: (techniqueId: string) => void;
}

export const TechniqueRow = memo(function TechniqueRow({
  technique,
  onOpen,
  ...position
}: TechniqueRowProps) {
  return (
    <ListRow
      {...position}
      picture={<TechniqueThumbnail techniqueId={technique.id} />}
      title={technique.name}
      subtitle={
        <>
          <Text variant="caption" tone="muted">
            {formatTechniqueSubtitle(technique)}
          </Text>
          <SyncBadge rowId={technique.id} />
        </>
      }
      trailing={
        <>
          {technique.isUnread && <Badge label="Nova" />}
          {technique.isFavorite && (
            <Icon icon={Star} size={16} tone="accent" filled label="Favorita" />
          )}
        </>
      }
      actions={<UploadBadge techniqueId={technique.id} />}
      onPress={() => onOpen(technique.id)}
    />
  );
});
