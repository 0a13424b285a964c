import { checkInRoutes } from '@diario/core/api/check-ins';
import { formatCount } from '@diario/core/rules/format';
import { isWriteTo, type QueuedWrite } from '@diario/core/sync/queued-write';
import { router, usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useDiary } from '../../data/use-diary';
import { useIsOffline } from '../../data/use-is-offline';
import { Banner } from '../../ui/banner';

const REFUSED_WRITES_PATH = '/nao-enviados';

function formatOfflineMessage(pendingWrites: readonly QueuedWrite[]): string {
  if (pendingWrites.length === 0) return 'Sem conexão';
  const writeCount = pendingWrites.length;
  const subject = pendingWrites.every((write) => isWriteTo(checkInRoutes.create, write))
    ? formatCount(writeCount, 'check-in')
    : formatCount(writeCount, 'alteração', 'alterações');
  return `Sem conexão · ${subject} aguardando envio`;
}

/** The value of `ScreenBannerContext`: the connection's state, and a link to refused writes. */
export function SyncBanner() {
  const isOffline = useIsOffline();
  const refusedCount = useDiary((view) => view.refusedWrites.length);
  return (
    <>
      {isOffline && <OfflineBanner />}
      {refusedCount > 0 && <RefusedBanner refusedCount={refusedCount} />}
    </>
  );
}

function OfflineBanner() {
  const message = useDiary((view) => formatOfflineMessage(view.pendingWrites));
  return <Banner icon={CloudOff} message={message} />;
}

function RefusedBanner({ refusedCount }: { refusedCount: number }) {
  if (usePathname() === REFUSED_WRITES_PATH) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="error"
      message={`${formatCount(refusedCount, 'registro não enviado', 'registros não enviados')} · Revisar`}
      onPress={() => router.push(REFUSED_WRITES_PATH)}
    />
  );
}
