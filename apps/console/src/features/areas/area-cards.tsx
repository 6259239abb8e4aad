import {
  activateServiceArea,
  deactivateServiceArea,
  type BoundaryValidation,
  type MapImportSummary,
  type OpsServiceArea,
} from '@longbed/api-client';
import { formatFullDate } from '@longbed/shared';

import { Button, Card, ConfirmDialog, FactList, Pill, Row, Stack, Text } from '@/components';
import { formatIdentifier, formatNumber } from '@/format';

import { BoundaryUpload } from './boundary-upload';

export function formatAreaSize(areaKm2: number): string {
  return `${formatNumber(areaKm2)} km²`;
}

function downloadBoundary({ name, boundary }: OpsServiceArea): void {
  const link = document.createElement('a');
  link.href = `data:application/geo+json,${encodeURIComponent(JSON.stringify(boundary))}`;
  link.download = `${name}.geojson`;
  link.click();
}

function ActivationDialog({ area }: { area: OpsServiceArea }) {
  const path = { area_id: area.id };
  return area.isActive ? (
    <ConfirmDialog
      trigger={
        <Button isSmall variant="danger">
          Deactivate…
        </Button>
      }
      title={`Deactivate ${area.name}?`}
      description="Nobody can book here until you activate it again. Booked jobs go ahead."
      confirmLabel="Deactivate area"
      successMessage="Area deactivated"
      onConfirm={() => deactivateServiceArea({ path })}
    />
  ) : (
    <ConfirmDialog
      trigger={<Button isSmall>Activate…</Button>}
      title={`Activate ${area.name}?`}
      description="Customers can book inside its boundary right away."
      confirmLabel="Activate area"
      successMessage="Area activated"
      onConfirm={() => activateServiceArea({ path })}
    />
  );
}

type AreaCardProps = {
  area: OpsServiceArea;
  onEdit: (source: Pick<BoundaryValidation, 'boundary' | 'bounds'>) => void;
};

export function AreaCard({ area, onEdit }: AreaCardProps) {
  return (
    <Card>
      <Row isSpread>
        <Text variant="heading">{area.name}</Text>
        {area.isActive ? <Pill tone="success" label="Active" /> : <Pill tone="neutral" label="Inactive" />}
      </Row>
      <FactList
        facts={[
          { label: 'Size', value: formatAreaSize(area.areaKm2) },
          { label: 'Timezone', value: area.timezone.replaceAll('_', ' ') },
        ]}
      />
      <Stack gap={8}>
        <Button variant="primary" onClick={() => onEdit(area)}>
          Edit boundary
        </Button>
        <BoundaryUpload areaId={area.id} onUpload={onEdit} />
      </Stack>
      <Row gap={8} isSpread canWrap>
        <Button isSmall onClick={() => downloadBoundary(area)}>
          Download GeoJSON
        </Button>
        <ActivationDialog area={area} />
      </Row>
    </Card>
  );
}

export function ImportCard({ mapImport }: { mapImport: MapImportSummary | null }) {
  if (!mapImport) {
    return (
      <Card title="Map import">
        <Text tone="neutral">No map has been imported for this area.</Text>
      </Card>
    );
  }
  const { statistics } = mapImport;
  const counts = {
    Addresses: statistics.addressCount,
    Streets: statistics.streetCount,
    Intersections: statistics.intersectionCount,
    Stores: statistics.storeCount,
    Neighborhoods: statistics.neighborhoodCount,
    'Turn restrictions': statistics.turnRestrictionCount,
  };
  const skipped = Object.entries(statistics.skippedCounts).map(
    ([reason, count]) => `${formatIdentifier(reason).toLowerCase()} (${formatNumber(count)})`,
  );

  return (
    <Card title="Map import" action={<Text variant="caption">{formatFullDate(mapImport.importedAt)}</Text>}>
      <FactList facts={Object.entries(counts).map(([label, count]) => ({ label, value: formatNumber(count) }))} />
      <Text variant="caption">
        From {mapImport.extractName} in {mapImport.durationS.toFixed(1)} s.
        {skipped.length > 0 && ` Skipped: ${skipped.join(', ')}.`}
      </Text>
    </Card>
  );
}
