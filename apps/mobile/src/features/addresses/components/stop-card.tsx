import { Button, Card, IconTile, Row, RowText, useIsNarrow } from '@/components';

import type { DraftStop } from '../draft-stop';

export function StopCard({ stop, onChange }: { stop: DraftStop; onChange?: () => void }) {
  const isIconShown = !useIsNarrow() || !onChange;

  return (
    <Card>
      <Row gap="md">
        {isIconShown && <IconTile name="location-outline" />}
        <RowText title={stop.label} subtitle={stop.neighborhood} />
        {onChange && <Button label="Change" variant="text" onPress={onChange} />}
      </Row>
    </Card>
  );
}
