import { announcementRoutes } from '@diario/core/api/announcements';
import type { Post } from '@diario/core/api/posts';
import type { Page } from '@diario/core/api/route';
import { isWriteTo, type QueuedWrite } from '@diario/core/sync/queued-write';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { useQuery } from '../../data/use-query';
import { useMyAcademies } from '../academies/use-my-academies';

function applyWrite(page: Page<Post>, write: QueuedWrite): Page<Post> {
  if (!isWriteTo(announcementRoutes.markRead, write)) return page;
  return { ...page, items: page.items.filter((post) => post.id !== write.input.postId) };
}

export function useUnreadAnnouncements(refreshIntervalMs?: number) {
  const { diary } = useAccount();
  const reportOutcome = useOutcomeToast();
  const input = useMyAcademies().academies.length > 0 ? {} : null;
  const { data } = useQuery(announcementRoutes.listUnread, input, {
    applyWrite,
    refreshIntervalMs,
  });
  return {
    posts: data?.items ?? [],
    markRead: (postId: string) =>
      reportOutcome(diary.saveWrite(announcementRoutes.markRead, { postId })),
  };
}

/** Marks the post as read if it is an unread announcement. */
export function useMarkAsRead(postId: string): void {
  const { posts, markRead } = useUnreadAnnouncements();
  const isUnread = posts.some((post) => post.id === postId);
  const markPostRead = useEffectEvent(() => markRead(postId));
  useEffect(() => {
    if (isUnread) void markPostRead();
  }, [isUnread]);
}
