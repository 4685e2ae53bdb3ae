import { showSystemDialog } from './system-dialog.ts';

const PERMISSIONS = ['camera', 'photos', 'contacts', 'notifications'] as const;

type Permission = (typeof PERMISSIONS)[number];
type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export function getPermissionStatus(permission: Permission): PermissionStatus {
  return (localStorage.getItem(`permission:${permission}`) as PermissionStatus | null) ?? 'undetermined';
}

function setPermissionStatus(permission: Permission, status: PermissionStatus): void {
  localStorage.setItem(`permission:${permission}`, status);
}

/** Prompts only the first time, as a phone does. Resolves to whether the permission is granted. */
export async function requestPermission(permission: Permission): Promise<boolean> {
  if (getPermissionStatus(permission) === 'undetermined') {
    const choice = await showSystemDialog({
      title: `Allow Regulars to use ${permission}?`,
      buttons: ['Allow', 'Deny'],
    });
    setPermissionStatus(permission, choice === 'Allow' ? 'granted' : 'denied');
  }
  return getPermissionStatus(permission) === 'granted';
}

export async function showPermissionSettings(): Promise<void> {
  const deniedPermissions = PERMISSIONS.filter((permission) => getPermissionStatus(permission) === 'denied');
  const choice = await showSystemDialog({
    title: 'Settings app',
    buttons: [...deniedPermissions.map((permission) => `Allow ${permission}`), 'Done'],
  });
  const allowedPermission = deniedPermissions.find((permission) => choice === `Allow ${permission}`);
  if (allowedPermission) setPermissionStatus(allowedPermission, 'granted');
  // Returning from the Settings app makes a phone app active again.
  document.dispatchEvent(new Event('visibilitychange'));
}
