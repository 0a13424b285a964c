import type { ComponentProps } from 'react';
import { EmptyState } from '../ui/empty-state';
import { QueryFallback } from './query-fallback';
import type { Query } from './use-query';

type QueryEmptyStateProps = ComponentProps<typeof EmptyState> & { query: Query<unknown> };

/** The empty state of a loaded `query`, or its loading, offline or error state until then. */
export function QueryEmptyState({ query, ...emptyState }: QueryEmptyStateProps) {
  return query.data ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />;
}
