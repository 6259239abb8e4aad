import { useEffect, useRef, useState } from 'react';

import { useDevice, type CameraHandle } from '@/device';

import { createLocalPhoto, type LocalPhoto } from '../local-photo';

/** Holds the photos of one visit to the camera. Files that `claimPhotos` has not handed over are deleted on unmount. */
export function useCameraSession() {
  const adapters = useDevice();
  const unclaimedUris = useRef(new Set<string>());
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'reviewing' | 'failed'>('idle');

  useEffect(() => {
    const uris = unclaimedUris.current;
    return () => uris.forEach((uri) => void adapters.files.remove(uri));
  }, [adapters]);

  function reportFailure(error: Error) {
    adapters.crashReporter.recordError(error);
    setStatus('failed');
  }

  async function takePhoto(camera: CameraHandle) {
    setStatus('capturing');
    adapters.haptics.play('impact');
    try {
      const photo = await createLocalPhoto(adapters, await camera.takePicture());
      unclaimedUris.current.add(photo.uri);
      setPhotos((takenPhotos) => [...takenPhotos, photo]);
      setStatus('reviewing');
    } catch (error) {
      reportFailure(error as Error);
    }
  }

  function retakePhoto() {
    setPhotos((takenPhotos) => takenPhotos.slice(0, -1));
    setStatus('idle');
  }

  function claimPhotos(): LocalPhoto[] {
    photos.forEach(({ uri }) => unclaimedUris.current.delete(uri));
    return photos;
  }

  return { photos, status, takePhoto, retakePhoto, keepPhoto: () => setStatus('idle'), claimPhotos, reportFailure };
}
