import { camera } from '@/device/camera';
import type { Camera } from '@/domain/ports/camera';

/** The phone's adapter on a webcam. */
export function createWebcam(): Camera {
  // A webcam counts as a front camera, so its preview would be mirrored and its shots not.
  const style = document.createElement('style');
  style.textContent = 'video { transform: none !important; object-fit: contain !important }';
  document.head.append(style);

  return {
    ...camera,
    // No page may open the browser's own settings.
    openSettings: async () => alert('Allow the camera in the site settings, beside the address.'),
  };
}
