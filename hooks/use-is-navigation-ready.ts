import { useEffect, useState } from 'react';

/** The router throws when it is called from the effects of the first render, before it has mounted. */
export function useIsNavigationReady(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => setIsReady(true), []);
  return isReady;
}
