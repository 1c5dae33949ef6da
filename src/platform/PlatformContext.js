import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the adapters described in `interfaces.js`. */
export const usePlatform = () => useContext(PlatformContext);
