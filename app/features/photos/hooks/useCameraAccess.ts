import { useEffect, useState } from 'react';

import type { CameraAccess } from '@app/services/Camera';
import { useServices } from '@app/services/useServices';

/** Asks for the camera. Null until answered. */
export function useCameraAccess(): CameraAccess | null {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    camera.requestAccess().then(setAccess, () => setAccess('unavailable'));
  }, [camera]);

  return access;
}
