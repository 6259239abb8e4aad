import { Card, IconTile, Row, RowText } from '@/components';

import type { DraftStop } from '../draft-stop';

export function StopCard({ stop }: { stop: DraftStop }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile name="location-outline" />
        <RowText title={stop.label} subtitle={stop.neighborhood} />
      </Row>
    </Card>
  );
}
