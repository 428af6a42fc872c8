import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/domain/ports/camera';

import { usePorts } from '../usePorts';

const refused = (): CameraPermission => 'blocked';

/** Asks for the camera, and looks again on return from the system's settings. Null while asking. */
export function useCameraPermission() {
  const { camera } = usePorts();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    void camera.requestPermission().catch(refused).then(setPermission);
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state !== 'active') return;
      const latest = await camera.checkPermission().catch(refused);
      setPermission((known) => known && latest);
    });
    return () => subscription.remove();
  }, [camera]);

  const askAgain = () => void camera.requestPermission().catch(refused).then(setPermission);
  return { permission, askAgain };
}
