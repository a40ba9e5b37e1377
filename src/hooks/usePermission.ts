import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import type { PermissionName, PermissionStatus } from '../platform/types';

export type Permission = {
  status: PermissionStatus;
  /** Shows the system prompt if needed, and resolves to whether the permission is granted. */
  request: () => Promise<boolean>;
  openSettings: () => void;
};

/** Tracks a permission without prompting, including a change made in Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const refreshStatus = (): void =>
      void permissions.getStatus(name).then(setStatus);
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [name, permissions]);

  const request = useCallback(async () => {
    const nextStatus = await permissions.request(name);
    setStatus(nextStatus);
    return nextStatus === 'granted';
  }, [name, permissions]);

  return {
    status,
    request,
    openSettings: () => void permissions.openSettings(),
  };
}
