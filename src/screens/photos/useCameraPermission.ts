import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../services/images';
import { useServices } from '../../store/context';

interface CameraPermission {
  status: PermissionStatus;
  /** Shows the system's prompt unless the permission is already granted or blocked. */
  requestPermission: () => Promise<PermissionStatus>;
}

/** Checks again on each return to the app, since the installer may have been to the phone's settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, device } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const refreshStatus = (): void => void camera.getPermission().then(setStatus);
    refreshStatus();
    return device.onForegroundChange((isForeground) => {
      if (isForeground) refreshStatus();
    });
  }, [camera, device]);

  async function requestPermission(): Promise<PermissionStatus> {
    const answer = await camera.requestPermission();
    setStatus(answer);
    return answer;
  }

  return { status, requestPermission };
}
