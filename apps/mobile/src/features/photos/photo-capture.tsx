import { presentOverlay } from '@/components';

import { CameraScreen, type CaptureOptions } from './components/camera-screen';
import type { LocalPhoto } from './local-photo';

export type { CaptureOptions };

/** Opens the camera above the current screen. Resolves with no photos when the user closes it. */
export function capturePhotos(options: CaptureOptions): Promise<LocalPhoto[]> {
  return presentOverlay<LocalPhoto[]>((close) => <CameraScreen {...options} onClose={close} />, []);
}
