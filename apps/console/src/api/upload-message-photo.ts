import { uploadPhoto, type PhotoResponse } from '@longbed/api-client';
import { JPEG_QUALITIES, MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS, UPLOAD_TIMEOUT_MS } from '@longbed/shared';

import { InvalidFileError } from './errors';

async function drawWithinSideLimit(file: File): Promise<OffscreenCanvas> {
  const image = await createImageBitmap(file).catch(() => {
    throw new InvalidFileError(`${file.name} isn’t a picture that this browser can read. Use a JPEG or a PNG.`);
  });
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.max(1, image.width * scale), Math.max(1, image.height * scale));
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas;
}

async function compressPhoto(file: File): Promise<Blob> {
  const canvas = await drawWithinSideLimit(file);
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    if (jpeg.size <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new InvalidFileError(`${file.name} is too detailed to send. Crop it first.`);
}

/** Compresses `file` to the server's limits, and stores it for a message to attach. */
export async function uploadMessagePhoto(file: File): Promise<PhotoResponse> {
  const body = { id: crypto.randomUUID(), purpose: 'message', file: await compressPhoto(file) } as const;
  return (await uploadPhoto({ body, timeout: UPLOAD_TIMEOUT_MS })).data;
}
