/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
