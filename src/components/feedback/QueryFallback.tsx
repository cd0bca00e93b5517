import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { ErrorState } from '@/components/ui';
import type { QueryStatus } from '@/hooks/data/useQueryStatus';

import { OfflineState } from './OfflineState';

interface QueryFallbackProps {
  status: QueryStatus;
  error?: unknown;
  onRetry: () => void;
  skeleton: ReactNode;
  /** The namespace that translates the feature's own error codes. */
  namespace?: string;
}

/** What a screen shows until its query is ready; nothing after that. */
export function QueryFallback({
  status,
  error,
  onRetry,
  skeleton,
  namespace,
}: QueryFallbackProps): ReactNode {
  switch (status) {
    case 'loading':
      return skeleton;
    case 'offline':
      return <OfflineState onRetry={onRetry} />;
    case 'error':
      return <ErrorState message={getErrorMessage(error, namespace)} onRetry={() => onRetry()} />;
    case 'ready':
      return null;
  }
}
