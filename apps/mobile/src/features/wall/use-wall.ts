import { postRoutes, type Post, type WallEntry, type WallFilter } from '@diario/core/api/posts';
import type { WallChange } from '@diario/core/api/wall-socket';
import { isPublishedAs, listPendingPosts } from '@diario/core/rules/pending-posts';
import { listMentionedPeople } from '@diario/core/rules/post-text';
import { updateEntries } from '@diario/core/rules/wall-updates';
import { useEffect, useMemo } from 'react';
import { useDiary } from '../../data/use-diary';
import { usePagedQuery } from '../../data/use-paged-query';
import { useBuddies } from '../buddies/use-buddies';
import { useSessions } from '../timetable/use-classes';
import { useWallUpdates } from './use-wall-updates';

const RECOUNT_DELAY_MS = 1_000;

function isPinned(entry: WallEntry): boolean {
  return entry.kind !== 'day' && entry.pinned;
}

/** A day's count depends on the viewer's blocks and buddies, so only the server can redo it. */
function useDayRecount(changes: readonly WallChange[], refresh: () => Promise<unknown>): void {
  const latestChange = changes
    .filter((change) => change.type === 'post' && change.kind === 'checkin')
    .at(-1);
  useEffect(() => {
    if (!latestChange) return;
    const timer = setTimeout(() => void refresh(), RECOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [latestChange, refresh]);
}

/** `entries` start with the pinned posts. `pendingPosts` are those that the wall still lacks. */
export function useWall(academyId: string, filter: WallFilter) {
  const query = usePagedQuery(postRoutes.listWall, { academyId, filter });
  const updates = useWallUpdates(academyId, query);
  const { buddies } = useBuddies();
  const { sessions } = useSessions();
  const tables = useDiary((view) => view.tables);
  useDayRecount(updates.changes, query.refresh);

  const entries = useMemo(() => {
    function isListed(post: Post): boolean {
      if (post.kind === 'checkin') return false;
      if (filter !== 'buddies') return filter === 'all' || post.kind === 'technique';
      const userIds = [post.author, ...listMentionedPeople(post)].map((person) => person.userId);
      return buddies.some(({ person }) => userIds.includes(person.userId));
    }
    const sorted = query.data ? updateEntries(query.data, updates, isListed) : [];
    return [...sorted.filter(isPinned), ...sorted.filter((entry) => !isPinned(entry))];
  }, [query.data, updates, filter, buddies]);

  const pendingPosts = listPendingPosts(academyId, updates.writes, tables, sessions)
    .filter(({ kind }) => filter === 'all' || (filter === 'techniques' && kind === 'technique'))
    .filter((post) => !entries.some((entry) => entry.kind !== 'day' && isPublishedAs(post, entry)));
  return { query, entries, pendingPosts };
}
