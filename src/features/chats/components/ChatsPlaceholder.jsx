import { LoadError, Skeleton } from '../../../components';
import { useIsOnline, useServices } from '../../../hooks';

/** Stands where chats will be once they load for the first time. */
export function ChatsPlaceholder() {
  const { connection } = useServices();
  return useIsOnline() ? (
    <Skeleton height={72} />
  ) : (
    <LoadError error={{ code: 'offline' }} onRetry={connection.resume} />
  );
}
