import { useState } from 'react';

import { usePhotoUploads } from '@/features/photos/hooks/use-photo-uploads';

const documents = {
  truck: { title: 'Truck photo', hint: 'From the side, with the bed in view' },
  insurance: { title: 'Insurance card', hint: 'Flat and well lit, with your name and the dates readable' },
};

export type DocumentUpload = ReturnType<typeof useDocumentUpload>;

/** One required photo of the application, with its validation. */
export function useDocumentUpload(purpose: keyof typeof documents) {
  const uploads = usePhotoUploads({ purpose, maxCount: 1, ...documents[purpose] });
  const [isValidated, setIsValidated] = useState(false);

  function getError(): string | undefined {
    if (uploads.hasFailed) return 'The photo didn’t upload. Tap it to try again.';
    return isValidated && uploads.photos.length === 0 ? 'Add a photo to continue.' : undefined;
  }

  /** Returns the uploaded photo's id, or shows the error and returns undefined. */
  function validatePhoto(): string | undefined {
    setIsValidated(true);
    return uploads.photoIds[0];
  }

  return { ...uploads, ...documents[purpose], error: getError(), validatePhoto };
}
