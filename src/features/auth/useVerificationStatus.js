import { SECOND_MS } from '@rifqa/rules';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks';
import { ignoreError } from '../../services/ignoreError';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Polls the account, and returns the seconds left until the email can be sent again. */
export function useVerificationStatus() {
  const { session } = useServices();
  const [waitSeconds, setWaitSeconds] = useState(
    session.store.getState().account.resendWaitSeconds,
  );

  useEffect(() => {
    const pollTimer = setInterval(
      () => session.refreshAccount().catch(ignoreError),
      POLL_INTERVAL_MS,
    );
    const countdownTimer = setInterval(
      () => setWaitSeconds(seconds => Math.max(0, seconds - 1)),
      SECOND_MS,
    );
    // Adopting a difference of one second would make the countdown stutter.
    const unsubscribe = session.store.subscribe(({ account }) => {
      const serverSeconds = account?.resendWaitSeconds ?? 0;
      setWaitSeconds(seconds => (Math.abs(seconds - serverSeconds) > 1 ? serverSeconds : seconds));
    });
    return () => {
      clearInterval(pollTimer);
      clearInterval(countdownTimer);
      unsubscribe();
    };
  }, [session]);

  return waitSeconds;
}
