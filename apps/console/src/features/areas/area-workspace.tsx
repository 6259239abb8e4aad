import type { BoundaryValidation, OpsServiceArea, Place } from '@longbed/api-client';
import { lazy, Suspense, useMemo, useState } from 'react';

import { Columns, MapPanel, Skeleton, Stack } from '@/components';
import { useColorScheme } from '@/theme/use-color-scheme';

import { AddressCheckCard } from './address-check-card';
import { getAreaCamera } from './area-camera';
import { AreaCard } from './area-card';
import { DraftCard } from './draft-card';
import { ImportCard } from './import-card';

const BoundaryEditor = lazy(async () => ({ default: (await import('./boundary-editor')).BoundaryEditor }));

const MAP_HEIGHT = 700;

/** An unsaved boundary. A new `id` loads it into the editor afresh. */
type Draft = Pick<BoundaryValidation, 'boundary' | 'bounds'> & { id: string };

export function AreaWorkspace({ area }: { area: OpsServiceArea }) {
  const colorScheme = useColorScheme();
  const [draft, setDraft] = useState<Draft>();
  const [checkedPlace, setCheckedPlace] = useState<Place>();
  const serviceAreas = useMemo(() => [area], [area]);
  // The map's own boundary line is faint, so the outer ring is also drawn as a solid line.
  const outerRing = useMemo(
    () => area.boundary.coordinates[0]?.[0]?.map(([lng = 0, lat = 0]) => ({ lat, lng })),
    [area],
  );

  function startDraft({ boundary, bounds }: Omit<Draft, 'id'>) {
    setDraft({ id: crypto.randomUUID(), boundary, bounds });
  }

  return (
    <Columns>
      {draft ? (
        <Suspense fallback={<Skeleton height={MAP_HEIGHT} />}>
          <BoundaryEditor
            // A new theme replaces the map's style, which drops the editor's layers.
            key={draft.id + colorScheme}
            height={MAP_HEIGHT}
            camera={getAreaCamera(draft)}
            initialArea={area}
            initialBoundary={draft.boundary}
            onChange={(boundary) => setDraft({ ...draft, boundary })}
          />
        </Suspense>
      ) : (
        <MapPanel
          height={MAP_HEIGHT}
          camera={getAreaCamera(area)}
          serviceAreas={serviceAreas}
          boundary={area.boundary}
          route={outerRing}
          pickup={checkedPlace}
        />
      )}
      <Stack gap={20}>
        {draft ? (
          <DraftCard area={area} boundary={draft.boundary} onUpload={startDraft} onClose={() => setDraft(undefined)} />
        ) : (
          <>
            <AreaCard area={area} onEdit={startDraft} />
            <AddressCheckCard onSelect={setCheckedPlace} />
            <ImportCard area={area} />
          </>
        )}
      </Stack>
    </Columns>
  );
}
