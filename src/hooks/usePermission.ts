import { useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '@/services/permissions';

import { useServices } from './useServices';

export interface Permission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  request(): Promise<void>;
}

/** Reads the status again on foreground, when the user may be returning from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, appState } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.getStatus(name).then(setStatus);
    return appState.subscribe((isActive) => {
      if (isActive) permissions.getStatus(name).then(setStatus);
    });
  }, [name, permissions, appState]);

  return { status, request: () => permissions.request(name).then(setStatus) };
}
