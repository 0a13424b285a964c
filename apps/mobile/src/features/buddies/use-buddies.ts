import { buddyRoutes } from '@diario/core/api/buddies';
import { compareNames } from '@diario/core/rules/collation';
import { formatCount } from '@diario/core/rules/format';
import { useMemo } from 'react';
import { useAccount } from '../../data/contexts';
import { useQuery } from '../../data/use-query';

/** Each list is sorted by name, and empty until `query.data` is known. */
export function useBuddies() {
  const { userId } = useAccount();
  const query = useQuery(buddyRoutes.list, {});
  const items = query.data?.items;
  const lists = useMemo(() => {
    const sorted = [...(items ?? [])].sort((first, second) =>
      compareNames(first.person.displayName, second.person.displayName),
    );
    const requests = sorted.filter(({ status }) => status === 'pending');
    return {
      buddies: sorted.filter(({ status }) => status === 'accepted'),
      receivedRequests: requests.filter(({ addresseeId }) => addresseeId === userId),
      sentRequests: requests.filter(({ requesterId }) => requesterId === userId),
    };
  }, [items, userId]);
  return { ...lists, query };
}

/** "Parceiros", with a second line that counts the requests awaiting an answer. */
export function useBuddiesLabel(): string {
  const requestCount = useBuddies().receivedRequests.length;
  return requestCount > 0 ? `Parceiros\n(${formatCount(requestCount, 'pedido')})` : 'Parceiros';
}
