import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createAppServices } from './app/appServices';
import { ErrorFallback } from './app/ErrorFallback';
import { Providers } from './app/Providers';
import { Startup } from './app/Startup';

/** `platform` holds the adapters of `platform/interfaces.js`, chosen by the entry point. */
export function App({ platform }) {
  const [services] = useState(() => createAppServices(platform));
  return (
    <Providers services={services}>
      <ErrorBoundary FallbackComponent={ErrorFallback}>
        <Startup />
      </ErrorBoundary>
    </Providers>
  );
}
