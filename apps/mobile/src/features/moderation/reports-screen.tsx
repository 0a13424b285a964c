import { commentRoutes } from '@diario/core/api/comments';
import { reportRoutes, type ReportedContent } from '@diario/core/api/moderation';
import { postRoutes } from '@diario/core/api/posts';
import type { Page } from '@diario/core/api/route';
import { getTargetId, type QueuedWrite } from '@diario/core/sync/queued-write';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useQuery } from '../../data/use-query';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { StaffGuard } from '../panel/staff-guard';
import { ReportCard } from './report-card';

const TITLE = 'Denúncias';

function applyWrite(page: Page<ReportedContent>, write: QueuedWrite): Page<ReportedContent> {
  if (![postRoutes.remove.id, commentRoutes.remove.id].includes(write.routeId)) return page;
  const deletedId = getTargetId(write);
  const items = page.items.filter(
    ({ post, comment }) => ![post.id, comment?.id].includes(deletedId),
  );
  return { ...page, items };
}

function ReportList({ academyId }: { academyId: string }) {
  const query = useQuery(reportRoutes.list, { academyId }, { applyWrite });
  const emptyState = (
    <QueryEmptyState
      query={query}
      icon={ShieldCheck}
      title="Nenhuma denúncia aberta"
      message="Quando alguém denunciar uma publicação ou um comentário, você decide aqui."
    />
  );
  return (
    <Screen title={TITLE} back scroll={false}>
      <List
        data={query.data?.items ?? []}
        gap="md"
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        onRefresh={query.refresh}
        empty={emptyState}
      />
    </Screen>
  );
}

export function ReportsScreen() {
  return <StaffGuard title={TITLE}>{({ id }) => <ReportList academyId={id} />}</StaffGuard>;
}
