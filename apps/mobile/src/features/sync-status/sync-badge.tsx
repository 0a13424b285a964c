import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useSyncState } from '../../data/use-diary';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';

/** Marks a row that is queued or refused, and renders nothing once it is synced. */
export function SyncBadge({ rowId }: { rowId: string }) {
  const syncState = useSyncState(rowId);
  if (syncState === 'synced') return null;
  return (
    <Row>
      {syncState === 'queued' ? (
        <Badge label="Aguardando envio" tone="muted" icon={Clock} />
      ) : (
        <Badge label="Não enviado" tone="error" icon={CircleAlert} />
      )}
    </Row>
  );
}
