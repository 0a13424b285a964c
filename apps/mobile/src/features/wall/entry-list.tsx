import type { WallEntry, WallFilter } from '@diario/core/api/posts';
import type { Page } from '@diario/core/api/route';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NextPageStatus } from '../../data/next-page-status';
import { QueryFallback } from '../../data/query-fallback';
import type { PagedQuery } from '../../data/use-paged-query';
import { useToday } from '../../data/use-today';
import { List } from '../../ui/list';
import { CheckInDayCard } from './check-in-day-card';
import { PostCard } from './post-card';

interface EntryListProps {
  academyId: string;
  filter?: WallFilter;
  entries: WallEntry[];
  query: PagedQuery<Page<unknown>>;
  header?: ReactNode;
  /** Shown when the query has loaded and has no entries. */
  empty: ReactNode;
}

export function EntryList({ academyId, filter, entries, query, header, empty }: EntryListProps) {
  const today = useToday();

  function renderEntry({ item }: { item: WallEntry }) {
    if (item.kind !== 'day') return <PostCard post={item} today={today} />;
    const params = { academyId, filter, localDate: item.localDate };
    const openDay = () => router.navigate({ pathname: '/treinos-do-dia', params });
    return <CheckInDayCard day={item} today={today} onPress={openDay} />;
  }

  return (
    <List
      data={entries}
      gap="md"
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      onRefresh={query.refresh}
      onEndReached={query.loadMore}
      header={header}
      footer={<NextPageStatus query={query} />}
      empty={query.data ? empty : <QueryFallback query={query} />}
    />
  );
}
