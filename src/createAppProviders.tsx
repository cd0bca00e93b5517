import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { DataProvider } from '@/components/data/DataProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';

export function createAppProviders(services: Services): ComponentType<PropsWithChildren> {
  return function AppProviders({ children }: PropsWithChildren): ReactElement {
    return (
      <ServicesContext value={services}>
        <DataProvider apiBaseUrl={services.apiUrl} tokenStorage={services.tokenStorage}>
          {children}
        </DataProvider>
      </ServicesContext>
    );
  };
}
