import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { startDataLayer } from '@/offline/startDataLayer';
import type { TokenStorage } from '@/services/tokenStorage';

interface DataProviderProps {
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
  children: ReactNode;
}

/** Renders `children` once the session and the first cards have been read from the phone. */
export function DataProvider({
  apiBaseUrl,
  tokenStorage,
  children,
}: DataProviderProps): ReactElement {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const { restoration, stop } = startDataLayer(apiBaseUrl, tokenStorage);
    void restoration.then(() => setIsRestored(true));
    return stop;
  }, [apiBaseUrl, tokenStorage]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
