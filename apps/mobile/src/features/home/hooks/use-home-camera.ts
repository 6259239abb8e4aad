import { useEffect, useState } from 'react';

import { useDevice } from '@/device';
import { toCoordinate } from '@/features/addresses/draft-stop';
import { useLocalArea } from '@/features/addresses/hooks/use-local-area';
import { useUserPosition } from '@/features/addresses/hooks/use-user-position';

const USER_ZOOM = 15;

/** Centers on the user, or on the service area when location is denied or the user is outside it. */
export function useHomeCamera() {
  const { permission } = useDevice().location;
  const { position, refreshPosition, locateUser } = useUserPosition();
  const { area, areaCamera = { fit: [] }, isInside } = useLocalArea(position);
  const [recenterCount, setRecenterCount] = useState(0);

  useEffect(() => {
    async function requestPermissionOnce() {
      if ((await permission.getStatus()) !== 'undetermined') return;
      await permission.request();
      refreshPosition();
    }
    void requestPermissionOnce();
  }, [permission, refreshPosition]);

  async function recenterMap() {
    await locateUser();
    setRecenterCount((count) => count + 1);
  }

  const isOutside = isInside === false;
  return {
    scene: {
      camera: position && !isOutside ? { center: toCoordinate(position), zoom: USER_ZOOM } : areaCamera,
      cameraKey: recenterCount,
      userPosition: position,
      boundary: isOutside ? area?.boundary : null,
    },
    /** The name of the area that is shown in place of a user who is outside it. */
    distantAreaName: isOutside ? area?.name : undefined,
    recenterMap,
  };
}
