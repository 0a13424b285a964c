import { announcementRoutes } from '@diario/core/api/announcements';
import type { Post } from '@diario/core/api/posts';
import type { Page } from '@diario/core/api/route';
import { formatWallDate } from '@diario/core/rules/post-text';
import { isWriteTo, type QueuedWrite } from '@diario/core/sync/queued-write';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { useQuery } from '../../data/use-query';
import { useToday } from '../../data/use-today';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useMyAcademies } from '../academies/use-my-academies';
import { useOpenPost } from './use-open-post';

const REFRESH_INTERVAL_MS = 60_000;

function applyWrite(page: Page<Post>, write: QueuedWrite): Page<Post> {
  if (!isWriteTo(announcementRoutes.markRead, write)) return page;
  return { ...page, items: page.items.filter((post) => post.id !== write.input.postId) };
}

/** The newest unread announcement. Opening or dismissing it brings the next. */
export function UnreadAnnouncement() {
  const { diary } = useAccount();
  const { academies } = useMyAcademies();
  const today = useToday();
  const openPost = useOpenPost();
  const reportOutcome = useOutcomeToast();
  const post = useQuery(announcementRoutes.listUnread, academies.length > 0 ? {} : null, {
    applyWrite,
    refreshIntervalMs: REFRESH_INTERVAL_MS,
  }).data?.items[0];
  const academy = academies.find(({ id }) => id === post?.academyId);
  if (!post || !academy) return null;

  const markRead = () =>
    reportOutcome(diary.saveWrite(announcementRoutes.markRead, { postId: post.id }));
  const readPost = () => {
    openPost(post);
    return markRead();
  };

  return (
    <Card tinted gap="xs" style={styles.card}>
      <Touchable label={undefined} onPress={readPost} style={styles.content}>
        <Text variant="caption" tone="muted">
          {`Aviso · ${academy.name} · ${formatWallDate(post.localDate, today)}`}
        </Text>
        <Text numberOfLines={3}>{post.text}</Text>
      </Touchable>
      <IconButton label="Marcar aviso como lido" icon={Check} tone="accent" onPress={markRead} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
});
