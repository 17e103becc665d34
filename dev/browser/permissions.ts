import type { PermissionStatus } from '../../frontend/src/services';
import type { PermissionName } from './preview';
import { getRecords, updateRecords } from './records';

export async function getPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = window.previewOptions?.permissions?.[name] ?? 'granted';
  const wasRequested = getRecords().permissionRequests.includes(name);
  return status === 'undetermined' && wasRequested ? 'granted' : status;
}

export function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  updateRecords((records) => records.permissionRequests.push(name));
  return getPermission(name);
}
