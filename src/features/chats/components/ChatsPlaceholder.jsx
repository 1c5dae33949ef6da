import { useEffect, useState } from 'react';
import { LoadError, Skeleton } from '../../../components';
import { useIsOnline, useServices } from '../../../hooks';
import { REQUEST_TIMEOUT_MS } from '../../../services/api';

/** The loading, slow or offline state before the first sync of chats. */
export function ChatsPlaceholder() {
  const { connection } = useServices();
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retrySync() {
    setIsSlow(false);
    connection.resume();
  }

  if (isOnline && !isSlow) return <Skeleton height={72} />;
  return <LoadError error={{ code: isOnline ? 'timeout' : 'offline' }} onRetry={retrySync} />;
}
