import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAction } from '@app/hooks/useAction';
import type { CameraAccess } from '@app/services/Camera';
import { useServices } from '@app/services/useServices';

interface CameraAccessState {
  /** Null until answered. */
  access: CameraAccess | null;
  openSettings(): Promise<void>;
}

/** Asks for the camera on mount, and again on the return from `openSettings`. */
export function useCameraAccess(): CameraAccessState {
  const { camera, links } = useServices();
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const isInSettings = useRef(false);

  useEffect(() => {
    function requestAccess(): void {
      camera.requestAccess().then(setAccess, () => setAccess('unavailable'));
    }

    requestAccess();
    // Android's prompt also ends with `active`, so asking on each one would loop.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && isInSettings.current) {
        isInSettings.current = false;
        requestAccess();
      }
    });
    return () => subscription.remove();
  }, [camera]);

  const openSettings = useAction(() => {
    isInSettings.current = true;
    return links.openAppSettings();
  });

  return { access, openSettings: openSettings.runAction };
}
