import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The services of `createAppServices` and, under a verified sign-in, `startAccountServices`. */
export const useServices = () => useContext(ServicesContext);
