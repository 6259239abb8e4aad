import type { OpsServiceArea } from '@longbed/api-client';

import { Card, FactList, Text } from '@/components';
import { formatIdentifier, formatInTimezone, formatNumber } from '@/format';

export function ImportCard({ area: { mapImport, timezone } }: { area: OpsServiceArea }) {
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
    <Card
      title="Map import"
      action={<Text variant="caption">{formatInTimezone(mapImport.importedAt, timezone, 'date')}</Text>}
    >
      <FactList
        isNumeric
        facts={Object.entries(counts).map(([label, count]) => ({ label, value: formatNumber(count) }))}
      />
      <Text variant="caption">
        From {mapImport.extractName} in {mapImport.durationS.toFixed(1)} s.
        {skipped.length > 0 && ` Skipped: ${skipped.join(', ')}.`}
      </Text>
    </Card>
  );
}
