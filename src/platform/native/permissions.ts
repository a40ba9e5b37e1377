import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, Permissions } from '../types';

type SystemPermission = {
  check: () => Promise<SystemStatus>;
  request: () => Promise<SystemStatus>;
};

function createSystemPermission(
  ios: Permission,
  android: Permission,
): SystemPermission {
  const permission = Platform.OS === 'ios' ? ios : android;
  return { check: () => check(permission), request: () => request(permission) };
}

const SYSTEM_PERMISSIONS: Record<PermissionName, SystemPermission> = {
  location: createSystemPermission(
    PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ),
  camera: createSystemPermission(
    PERMISSIONS.IOS.CAMERA,
    PERMISSIONS.ANDROID.CAMERA,
  ),
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () =>
      (await requestNotifications(['alert', 'badge', 'sound'])).status,
  },
};

function isGranted(status: SystemStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export function createPermissions(): Permissions {
  // Android's check answers 'denied' both before the first prompt and after a refusal.
  const requestedNames = new Set<PermissionName>();
  return {
    async getStatus(name) {
      const status = await SYSTEM_PERMISSIONS[name].check();
      if (isGranted(status)) {
        return 'granted';
      }
      return status === 'denied' && !requestedNames.has(name)
        ? 'undetermined'
        : 'denied';
    },
    async request(name) {
      const status = await SYSTEM_PERMISSIONS[name].request();
      requestedNames.add(name);
      return isGranted(status) ? 'granted' : 'denied';
    },
    openSettings: () => openSettings('application'),
  };
}
