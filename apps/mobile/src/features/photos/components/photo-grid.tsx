import type { DisplayPhoto } from '../local-photo';
import { PhotoStrip } from './photo-strip';

type PhotoGridProps = { label?: string; photos: DisplayPhoto[]; height?: number };

/** Read-only photos that share the full width. Renders nothing without photos. */
export function PhotoGrid({ label, photos, height = 72 }: PhotoGridProps) {
  return photos.length > 0 ? <PhotoStrip label={label} photos={photos} tileStyle={{ flex: 1, height }} /> : null;
}
