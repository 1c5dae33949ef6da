import { Button, EmptyState, Screen } from '../components';
import { useAction, useLocale, usePlatform } from '../hooks';
import { CACHE_PREFIX, removeKeys } from '../services/storage';

/** Replaces a screen that crashed. A damaged cache can be the cause, so restarting drops it. */
export function ErrorFallback({ resetErrorBoundary }) {
  const { t } = useLocale();
  const { storage } = usePlatform();
  const restart = useAction(async () => {
    await removeKeys(storage, key => key.startsWith(CACHE_PREFIX));
    resetErrorBoundary();
  });

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button label={t('recovery.restart')} isLoading={restart.isPending} onPress={restart.run} />
      </EmptyState>
    </Screen>
  );
}
