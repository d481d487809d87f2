import { createContext } from 'react';

/** True while the agency of the current screen's service is marked unavailable. */
export const ServiceOutageContext = createContext(false);
