import { LoadError, Skeleton } from '../../../components';
import { useIsOnline, useServices } from '../../../hooks';

/** The loading or offline state before the first sync of chats. */
export function ChatsPlaceholder() {
  const { connection } = useServices();
  return useIsOnline() ? (
    <Skeleton height={72} />
  ) : (
    <LoadError error={{ code: 'offline' }} onRetry={connection.resume} />
  );
}
