import type { PermissionService } from './types';

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Adapts the pair of permission functions that every Expo module exports. */
export function createPermissionService(
  getPermissions: PermissionCall,
  requestPermissions: PermissionCall,
): PermissionService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getPermissions();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestPermissions();
      return granted ? 'granted' : 'denied';
    },
  };
}
