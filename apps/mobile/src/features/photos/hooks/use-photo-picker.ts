import { MAX_PHOTO_COUNT } from '@longbed/shared';

import { showActionSheet, showToast } from '@/components';
import { useDevice } from '@/device';

import { createLocalPhoto, type LocalPhoto } from '../local-photo';
import { capturePhotos, type CaptureOptions } from '../photo-capture';

/** Returns a function that gets photos from the camera or the library, as the user chooses. */
export function usePhotoPicker(): (options: CaptureOptions) => Promise<LocalPhoto[]> {
  const adapters = useDevice();

  async function pickFromLibrary(maxCount: number): Promise<LocalPhoto[]> {
    const photos = [];
    try {
      // One at a time, because a decoded photo can take over 100 MB.
      for (const image of await adapters.photos.pickFromLibrary(maxCount)) {
        photos.push(await createLocalPhoto(adapters, image));
      }
    } catch (error) {
      adapters.crashReporter.recordError(error as Error);
      showToast('We couldn’t open that photo. Try another one.', 'danger');
    }
    return photos;
  }

  return async function pickPhotos(options) {
    let selection: Promise<LocalPhoto[]> = Promise.resolve([]);
    await showActionSheet({
      title: options.title,
      message: options.hint,
      actions: [
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => (selection = capturePhotos(options)) },
        {
          label: 'Choose from library',
          icon: 'images-outline',
          presentsSystemScreen: true,
          onPress: () => (selection = pickFromLibrary(options.maxCount ?? MAX_PHOTO_COUNT)),
        },
      ],
    });
    return selection;
  };
}
