import type { PermissionStatus } from '@/services/permissionStatus';

export interface FakePermission {
  /** A request changes `undetermined` to `granted` and leaves any other value unchanged. */
  permission: PermissionStatus;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const fake: FakePermission = {
    permission: 'undetermined',
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
  };
  return fake;
}
