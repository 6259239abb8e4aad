import {
  activateServiceArea,
  deactivateServiceArea,
  type BoundaryValidation,
  type OpsServiceArea,
} from '@longbed/api-client';

import { Button, Card, ConfirmDialog, FactList, Pill, Row, Stack, Text } from '@/components';
import { formatAreaSize, formatTimezone } from '@/format';

import { BoundaryUpload } from './boundary-upload';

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
          { label: 'Timezone', value: formatTimezone(area.timezone) },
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
