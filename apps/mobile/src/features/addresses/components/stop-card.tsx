import { Button, Card, IconTile, Row, Stack, Text, useIsNarrow } from '@/components';

import type { DraftStop } from '../draft-stop';

export function StopCard({ stop, onChange }: { stop: DraftStop; onChange?: () => void }) {
  const isIconShown = !useIsNarrow() || !onChange;

  return (
    <Card>
      <Row gap="md">
        {isIconShown && <IconTile name="location-outline" />}
        <Stack isFlexible>
          <Text variant="bodyStrong">{stop.label}</Text>
          {Boolean(stop.neighborhood) && (
            <Text variant="caption" color="textSecondary">
              {stop.neighborhood}
            </Text>
          )}
        </Stack>
        {onChange && <Button label="Change" variant="text" onPress={onChange} />}
      </Row>
    </Card>
  );
}
