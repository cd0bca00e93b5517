import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionStatus } from '@/services/permissionStatus';

/** Requests the permission on mount, and reads it again on return from the system settings. */
export function useCameraPermission(): PermissionStatus | 'pending' {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState<PermissionStatus | 'pending'>('pending');

  useEffect(() => {
    const setDenied = (): void => setStatus('denied');
    cameraPermission.requestPermission().then(setStatus, setDenied);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') cameraPermission.getPermission().then(setStatus, setDenied);
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return status;
}
