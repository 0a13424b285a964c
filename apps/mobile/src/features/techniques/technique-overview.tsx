import type { Technique } from '@diario/core/api/techniques';
import { formatPractice } from '@diario/core/rules/technique-review';
import { formatTechniqueClassification } from '@diario/core/rules/technique-text';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import { useToday } from '../../data/use-today';
import { Icon, type IconComponent } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SyncBadge } from '../sync-status/sync-badge';
import { usePracticeById } from './use-practice';
import { useUpdateTechnique } from './use-update-technique';

function DetailLine({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row>
      <Icon icon={icon} size={14} tone="muted" />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Row>
  );
}

export function TechniqueOverview({ technique }: { technique: Technique }) {
  const { id, name, description, tags, isFavorite, receivedFromName } = technique;
  const practice = usePracticeById().get(id);
  const today = useToday();
  const updateTechnique = useUpdateTechnique();

  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Column fill>
          <Text variant="title" headingLevel={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {formatTechniqueClassification(technique)}
          </Text>
        </Column>
        <IconButton
          label="Favorita"
          icon={Star}
          tone={isFavorite ? 'accent' : 'muted'}
          checked={isFavorite}
          onPress={() => updateTechnique({ id, isFavorite: !isFavorite })}
        />
      </Row>
      <SyncBadge rowId={id} />
      {!!description && <Text selectable>{description}</Text>}
      {tags.length > 0 && <DetailLine icon={Tag} text={tags.join(', ')} />}
      {practice && <DetailLine icon={CalendarCheck} text={formatPractice(practice, today)} />}
      {!!receivedFromName && <DetailLine icon={Inbox} text={`Recebida de ${receivedFromName}`} />}
    </Column>
  );
}
