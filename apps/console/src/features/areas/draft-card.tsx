import {
  updateServiceAreaBoundary,
  validateServiceAreaBoundary,
  type Boundary,
  type BoundaryValidation,
  type OpsServiceArea,
} from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useBeforeUnload, useBlocker } from 'react-router';

import { Banner, Button, Card, ConfirmDialog, ErrorBanner, FactList, Row, Skeleton, Text } from '@/components';
import { formatAreaSize, formatNumber } from '@/format';

import { BoundaryUpload } from './boundary-upload';

type DraftCardProps = {
  area: OpsServiceArea;
  boundary: Boundary;
  onUpload: (result: BoundaryValidation) => void;
  onClose: () => void;
};

function NavigationGuard({ isChanged }: { isChanged: boolean }) {
  const blocker = useBlocker(isChanged);
  useBeforeUnload((event) => isChanged && event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  const leaveButton = (
    <Button isSmall autoFocus onClick={() => blocker.proceed()}>
      Leave anyway
    </Button>
  );
  return (
    <Banner tone="warning" action={leaveButton}>
      This boundary isn’t saved.
    </Banner>
  );
}

export function DraftCard({ area, boundary, onUpload, onClose }: DraftCardProps) {
  const request = { path: { area_id: area.id }, body: { geojson: boundary } };
  const isChanged = boundary !== area.boundary;
  const { data: validation, error } = useQuery({
    queryKey: ['validateBoundary', request],
    queryFn: async () => (await validateServiceAreaBoundary(request)).data,
    gcTime: 0,
  });

  return (
    <Card title="Editing the boundary">
      <Text tone="neutral">
        Drag a corner to move it, or a small dot to add one. Right-click a corner to remove it. The dashed line is the
        saved boundary.
      </Text>
      <NavigationGuard isChanged={isChanged} />
      <ErrorBanner error={error} />
      {!validation && !error && <Skeleton height={20} rowCount={3} />}
      {validation && (
        <FactList
          isNumeric
          facts={[
            { label: 'Saved size', value: formatAreaSize(area.areaKm2) },
            { label: 'New size', value: formatAreaSize(validation.areaKm2) },
            { label: 'Streets inside', value: formatNumber(validation.streetCount) },
          ]}
        />
      )}
      <BoundaryUpload areaId={area.id} onUpload={onUpload} />
      <Row isSpread>
        <Button variant="text" onClick={onClose}>
          Discard
        </Button>
        <ConfirmDialog
          trigger={
            <Button variant="primary" disabled={!isChanged || !validation}>
              Save boundary…
            </Button>
          }
          title={`Change ${area.name}’s boundary?`}
          description={`It goes from ${formatAreaSize(area.areaKm2)} to ${formatAreaSize(validation?.areaKm2 ?? 0)}. Addresses outside it can’t be booked from now on. Booked jobs go ahead.`}
          confirmLabel="Save boundary"
          successMessage="Boundary saved"
          onConfirm={() => updateServiceAreaBoundary(request).then(onClose)}
        />
      </Row>
    </Card>
  );
}
