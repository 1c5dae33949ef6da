import { useState } from 'react';
import { showBanner } from '../components/Banner';
import { useLocale } from '../i18n/useLocale';
import { isTransient } from '../services/refusals';

/**
 * `run(input)` starts `action` at once. A failure shows in a banner, which offers Retry when that
 * can help. `input` is that of the latest call in progress.
 */
export function useAction(action) {
  const { t, formatError } = useLocale();
  const [pendingCall, setPendingCall] = useState(null);

  async function runAction(input) {
    const call = { input };
    setPendingCall(call);
    try {
      await action(input);
    } catch (error) {
      const retry = isTransient(error) && {
        description: t('common.tapToRetry'),
        onPress: () => runAction(input),
      };
      showBanner({ icon: 'alert-circle-outline', title: formatError(error), ...retry });
    }
    setPendingCall(latestCall => (latestCall === call ? null : latestCall));
  }

  return { run: runAction, isPending: pendingCall !== null, input: pendingCall?.input };
}
