import { accountRoutes, CODE_INTERVAL_SEC } from '@diario/core/api/accounts';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/use-toast';
import { usePublicClient } from './use-public-client';

/** Reads the clock on each tick, because timers stop while the user is in their mail app. */
function useElapsedSeconds(startTime: Date): number {
  const { clock } = useServices();
  const [now, setNow] = useState(startTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return differenceInSeconds(now, startTime);
}

export function ResendCode({ email }: { email: string }) {
  const { clock } = useServices();
  const client = usePublicClient();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const remainingSec = CODE_INTERVAL_SEC - useElapsedSeconds(sentAt);

  async function resendCode() {
    try {
      await client.call(accountRoutes.sendCode, { email });
      setSentAt(clock.now());
      showToast('Enviamos outro código. O anterior não vale mais.');
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <Row>
      <Button
        variant="plain"
        label={remainingSec > 0 ? `Reenviar código em ${remainingSec} s` : 'Reenviar código'}
        disabled={remainingSec > 0}
        onPress={resendCode}
      />
    </Row>
  );
}
