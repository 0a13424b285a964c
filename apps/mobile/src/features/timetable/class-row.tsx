import { isStaffRole } from '@diario/core/api/memberships';
import { formatDuration, formatLongDate } from '@diario/core/rules/format';
import Share2 from 'lucide-react-native/icons/share-2';
import { useShareText } from '../../data/use-share-text';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { AcademyClass } from './use-classes';

interface ClassProps {
  academyClass: AcademyClass;
}

function formatCancellation({ academy, discipline, level, localDate, startTime }: AcademyClass) {
  const className = level ? `${discipline} (${level})` : discipline;
  const date = formatLongDate(localDate).toLowerCase();
  return `${academy.name}: a aula de ${className} de ${date}, às ${startTime}, foi cancelada.`;
}

/** Renders only for staff, on a cancelled class. */
export function ShareCancellationButton({ academyClass }: ClassProps) {
  const shareText = useShareText();
  if (!academyClass.isCancelled || !isStaffRole(academyClass.academy.role)) return null;
  return (
    <IconButton
      label="Avisar a turma do cancelamento"
      icon={Share2}
      tone="accent"
      onPress={() => shareText(formatCancellation(academyClass))}
    />
  );
}

export function ClassStatusBadge({ academyClass }: ClassProps) {
  if (academyClass.isCancelled) return <Badge label="Cancelada" tone="error" />;
  return academyClass.date ? <Badge label="Aula avulsa" /> : null;
}

interface ClassRowProps extends ClassProps, Partial<ListRowProps> {
  /** Names the academy, for a user who has several. */
  showsAcademy?: boolean;
}

export function ClassRow({ academyClass, showsAcademy, ...rowProps }: ClassRowProps) {
  const { startTime, discipline, level, durationMin, isCancelled, academy } = academyClass;
  const details = [level, formatDuration(durationMin), showsAcademy && academy.name];
  const tone = isCancelled ? 'muted' : undefined;
  return (
    <ListRow
      title={discipline}
      tone={tone}
      leading={
        <Text
          variant="bodyStrong"
          tone={tone}
          style={{
            flexShrink: 0,
            fontVariant: ['tabular-nums'],
            textDecorationLine: isCancelled ? 'line-through' : 'none',
          }}
        >
          {startTime}
        </Text>
      }
      subtitle={
        <Row wrap style={{ rowGap: 2 }}>
          <Text variant="caption" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
          <ClassStatusBadge academyClass={academyClass} />
        </Row>
      }
      actions={<ShareCancellationButton academyClass={academyClass} />}
      {...rowProps}
    />
  );
}
