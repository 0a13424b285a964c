import { formatWallDate } from '@diario/core/rules/post-text';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useFocusedInterval } from '../../data/use-focused-interval';
import { useToday } from '../../data/use-today';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useMyAcademies } from '../academies/use-my-academies';
import { useOpenPost } from './use-open-post';
import { useUnreadAnnouncements } from './use-unread-announcements';

const REFRESH_INTERVAL_MS = 60_000;

/** The newest unread announcement. Opening or dismissing it brings the next. */
export function UnreadAnnouncement() {
  const { academies } = useMyAcademies();
  const today = useToday();
  const openPost = useOpenPost();
  const { posts, markRead } = useUnreadAnnouncements(useFocusedInterval(REFRESH_INTERVAL_MS));
  const [post] = posts;
  const academy = academies.find(({ id }) => id === post?.academyId);
  if (!post || !academy) return null;

  return (
    <Card tinted gap="xs" style={styles.card}>
      <Touchable label={undefined} onPress={() => openPost(post)} style={styles.content}>
        <Text variant="caption" tone="muted">
          {`Aviso · ${academy.name} · ${formatWallDate(post.localDate, today)}`}
        </Text>
        <Text numberOfLines={3}>{post.text}</Text>
      </Touchable>
      <IconButton
        label="Marcar aviso como lido"
        icon={Check}
        tone="accent"
        onPress={() => markRead(post.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
});
