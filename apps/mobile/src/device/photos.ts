import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Permission } from './permission';

export type DeviceImage = { uri: string; width: number; height: number };

export type CameraHandle = { takePicture: () => Promise<DeviceImage> };

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  /** `takePicture` fails before this call. */
  onReady: () => void;
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
};

export type CameraAdapter = {
  permission: Permission;
  /** The viewfinder alone. It takes no children, so controls are drawn over it. */
  View: ComponentType<CameraViewProps>;
};

export type PhotosAdapter = {
  /** Opens the system picker, which needs no permission. Resolves to an empty list when dismissed. */
  pickFromLibrary: (maxCount: number) => Promise<DeviceImage[]>;
  /** Replaces a cached image with a cached JPEG within `MAX_PHOTO_SIDE_PIXELS` and `MAX_PHOTO_BYTES`. */
  compress: (image: DeviceImage) => Promise<DeviceImage>;
};

export type FilesAdapter = {
  /** Moves a cached file to storage that survives a restart, and returns its new URI. */
  persist: (uri: string) => Promise<string>;
  /** Returns where a persisted file is now, for display. A stored URI goes stale when iOS updates the app. */
  resolveUri: (uri: string) => string;
  /** Deletes a persisted file. Does nothing when it is already gone. */
  remove: (uri: string) => Promise<void>;
  /** Returns a persisted JPEG as a part for `serializeMultipartBody`. Rejects when the file is gone. */
  getUploadPart: (uri: string) => Promise<Blob>;
};
