export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 1_000_000;
/** Tried in order until a photo is within `MAX_PHOTO_BYTES`. */
export const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2];
export const UPLOAD_TIMEOUT_MS = 120_000;
