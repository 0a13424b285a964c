import { formatCount, formatNumber } from '@diario/core/rules/format';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/touchable';
import { useBuddies } from './use-buddies';

/** A header button, with the count of requests that await an answer. */
export function BuddiesButton() {
  const requestCount = useBuddies().receivedRequests.length;
  const countText = formatCount(requestCount, 'pedido');
  return (
    <Touchable
      label={requestCount > 0 ? `Meus parceiros, ${countText}` : 'Meus parceiros'}
      onPress={() => router.navigate('/parceiros')}
    >
      <Row gap="xs" justify="center">
        <Icon icon={Users} size={22} />
        {requestCount > 0 && <Badge label={formatNumber(requestCount)} />}
      </Row>
    </Touchable>
  );
}
