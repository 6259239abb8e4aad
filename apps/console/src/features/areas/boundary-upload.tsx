import { validateServiceAreaBoundary, type BoundaryValidation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';

import { getErrorMessage } from '@/api/errors';
import { Banner, Button } from '@/components';

const MAX_FILE_MEGABYTES = 5;

class UnreadableFileError extends Error {}

async function readGeoJson(file: File): Promise<Record<string, unknown>> {
  if (file.size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new UnreadableFileError(`${file.name} is over ${MAX_FILE_MEGABYTES} MB. Simplify the boundary first.`);
  }
  try {
    return JSON.parse(await file.text());
  } catch {
    throw new UnreadableFileError(`${file.name} isn’t JSON. Export the boundary as GeoJSON.`);
  }
}

/** Validates a chosen file on the server and hands over its boundary. Nothing is saved. */
export function BoundaryUpload({
  areaId,
  onUpload,
}: {
  areaId: string;
  onUpload: (result: BoundaryValidation) => void;
}) {
  const inputRef = useRef<HTMLInputElement>(null);
  const { mutate, error, isPending } = useMutation({
    mutationFn: async (file: File) =>
      validateServiceAreaBoundary({ path: { area_id: areaId }, body: { geojson: await readGeoJson(file) } }),
    onSuccess: ({ data }) => onUpload(data),
  });

  return (
    <>
      <Button icon={IoCloudUploadOutline} isLoading={isPending} onClick={() => inputRef.current?.click()}>
        Upload GeoJSON
      </Button>
      <input
        ref={inputRef}
        type="file"
        accept=".geojson,.json"
        aria-label="GeoJSON file"
        hidden
        onChange={({ target }) => {
          if (target.files?.[0]) mutate(target.files[0]);
          // Choosing the same file again, once it is fixed, must fire another change.
          target.value = '';
        }}
      />
      {error && (
        <Banner tone="danger">{error instanceof UnreadableFileError ? error.message : getErrorMessage(error)}</Banner>
      )}
    </>
  );
}
