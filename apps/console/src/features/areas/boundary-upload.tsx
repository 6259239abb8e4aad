import { validateServiceAreaBoundary, type BoundaryValidation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { IoCloudUploadOutline } from 'react-icons/io5';

import { InvalidFileError } from '@/api/errors';
import { ErrorBanner, FileButton } from '@/components';

const MAX_FILE_MEGABYTES = 5;

async function readGeoJson(file: File): Promise<Record<string, unknown>> {
  if (file.size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new InvalidFileError(`${file.name} is over ${MAX_FILE_MEGABYTES} MB. Simplify the boundary first.`);
  }
  try {
    return JSON.parse(await file.text());
  } catch {
    throw new InvalidFileError(`${file.name} isn’t JSON. Export the boundary as GeoJSON.`);
  }
}

type BoundaryUploadProps = { areaId: string; onUpload: (result: BoundaryValidation) => void };

/** Validates a chosen file on the server and hands over its boundary. Nothing is saved. */
export function BoundaryUpload({ areaId, onUpload }: BoundaryUploadProps) {
  const { mutate, error, isPending } = useMutation({
    mutationFn: async (file: File) =>
      validateServiceAreaBoundary({ path: { area_id: areaId }, body: { geojson: await readGeoJson(file) } }),
    onSuccess: ({ data }) => onUpload(data),
  });

  return (
    <>
      <FileButton
        icon={IoCloudUploadOutline}
        inputLabel="GeoJSON file"
        accept=".geojson,.json"
        isLoading={isPending}
        onChoose={([file]) => mutate(file)}
      >
        Upload GeoJSON
      </FileButton>
      <ErrorBanner error={error} />
    </>
  );
}
