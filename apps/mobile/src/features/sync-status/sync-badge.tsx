import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useDiary, useSyncState } from '../../data/use-diary';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';

function UnsentBadge({ isQueued }: { isQueued: boolean }) {
  return (
    <Row>
      {isQueued ? (
        <Badge label="Aguardando envio" tone="muted" icon={Clock} />
      ) : (
        <Badge label="Não enviado" tone="error" icon={CircleAlert} />
      )}
    </Row>
  );
}

/** Marks a row that is queued or refused, and renders nothing once it is synced. */
export function SyncBadge({ rowId }: { rowId: string }) {
  const syncState = useSyncState(rowId);
  return syncState !== 'synced' && <UnsentBadge isQueued={syncState === 'queued'} />;
}

/** Like `SyncBadge`, for a write that may have no row of its own, such as a batch. */
export function WriteSyncBadge({ writeKey }: { writeKey: string }) {
  const isUnsent = useDiary(({ queue }) =>
    queue.some(({ key, appliedAt }) => key === writeKey && !appliedAt),
  );
  const isQueued = useDiary(({ pendingWrites }) =>
    pendingWrites.some(({ key }) => key === writeKey),
  );
  return isUnsent && <UnsentBadge isQueued={isQueued} />;
}
