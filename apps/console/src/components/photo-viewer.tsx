import { useState } from 'react';
import { IoAdd, IoRefreshOutline, IoRemove, IoScanOutline } from 'react-icons/io5';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';

import { Button, IconButton } from './button';
import { Dialog, DialogClose, DialogFooter } from './dialog';
import styles from './photo-viewer.module.css';

export type ViewerPhoto = { id: string; url: string; label: string; caption?: string };

const FILL_PARENT = { width: '100%', height: '100%' };

/** One photo with zoom, pan and rotation, and thumbnails to choose another. */
export function PhotoViewer({ photos, initialId }: { photos: ViewerPhoto[]; initialId?: string }) {
  const [selectedId, setSelectedId] = useState(initialId);
  const [rotation, setRotation] = useState(0);
  const photo = photos.find(({ id }) => id === selectedId) ?? photos[0];
  if (!photo) return null;

  function selectPhoto(id: string) {
    setSelectedId(id);
    setRotation(0);
  }

  return (
    <div className={styles.viewer}>
      <TransformWrapper key={photo.id}>
        {({ zoomIn, zoomOut, resetTransform }) => (
          <div className={styles.stage}>
            <TransformComponent wrapperStyle={FILL_PARENT} contentStyle={FILL_PARENT}>
              <img
                className={styles.photo}
                src={photo.url}
                alt={photo.label}
                style={{ rotate: `${rotation}deg` }}
                data-sideways={rotation % 180 !== 0}
              />
            </TransformComponent>
            <div className={styles.tools}>
              <IconButton icon={IoAdd} label="Zoom in" onClick={() => zoomIn()} />
              <IconButton icon={IoRemove} label="Zoom out" onClick={() => zoomOut()} />
              <IconButton icon={IoScanOutline} label="Fit" onClick={() => resetTransform()} />
              <IconButton icon={IoRefreshOutline} label="Rotate" onClick={() => setRotation(rotation + 90)} />
            </div>
            <p className={styles.caption}>{[photo.label, photo.caption].filter(Boolean).join(' · ')}</p>
          </div>
        )}
      </TransformWrapper>
      {photos.length > 1 && (
        <div className={styles.thumbnails}>
          {photos.map(({ id, url, label }) => (
            <button key={id} type="button" aria-pressed={id === photo.id} onClick={() => selectPhoto(id)}>
              <img src={url} alt={label} />
            </button>
          ))}
        </div>
      )}
    </div>
  );
}

/** Thumbnails that open the viewer in a dialog. */
export function PhotoGallery({ title, photos }: { title: string; photos: ViewerPhoto[] }) {
  return (
    <div className={styles.thumbnails}>
      {photos.map(({ id, url, label }) => (
        <Dialog
          key={id}
          isWide
          title={title}
          description="Scroll to zoom, and drag to move."
          trigger={
            <button type="button">
              <img src={url} alt={label} loading="lazy" />
            </button>
          }
        >
          <PhotoViewer photos={photos} initialId={id} />
          <DialogFooter>
            <DialogClose asChild>
              <Button>Close</Button>
            </DialogClose>
          </DialogFooter>
        </Dialog>
      ))}
    </div>
  );
}
