import type { Permissions } from '../src/services/permissions/types';

export interface FakePermissions extends Permissions {
  deniedPermissions: Set<string>;
  openSettingsCount: number;
}

export function createFakePermissions(
  deniedPermissions: string[] = [],
): FakePermissions {
  const permissions: FakePermissions = {
    deniedPermissions: new Set(deniedPermissions),
    openSettingsCount: 0,
    isGranted: async permission =>
      !permissions.deniedPermissions.has(permission),
    requestPermission: permission => permissions.isGranted(permission),
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
