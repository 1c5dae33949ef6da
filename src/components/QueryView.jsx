import { useLocale } from '../i18n/useLocale';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export function LoadError({ error, onRetry }) {
  const { t, formatError } = useLocale();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      message={formatError(error)}
    >
      <Button variant="soft" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Renders `children(data)`, or the loading or error state of `query`. */
export function QueryView({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <LoadError error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton height={88} />
  );
}
