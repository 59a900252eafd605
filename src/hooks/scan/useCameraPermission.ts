import { useEffect, useState } from 'react';

import { useServices } from '@/context/RuntimeProvider';
import { useIsForeground } from '@/hooks/common/useNetwork';
import type { Camera, PermissionState } from '@/services/types';

async function resolvePermission(camera: Camera): Promise<PermissionState> {
  const permission = await camera.getPermission();
  return permission === 'undetermined' ? camera.requestPermission() : permission;
}

/** Asks on first use, and checks again on return from the system settings. */
export function useCameraPermission(): PermissionState {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionState>('undetermined');

  useEffect(() => {
    if (isForeground) resolvePermission(camera).then(setPermission, () => setPermission('denied'));
  }, [camera, isForeground]);

  return permission;
}
