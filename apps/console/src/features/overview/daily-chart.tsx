import { formatCount, formatDate, formatDay, formatMoney, formatPrice } from '@longbed/shared';

import { Card, Row, Text } from '@/components';

import styles from './figures.module.css';
import { useFigures } from './use-figures';

export function DailyChart() {
  const days = useFigures().data?.days;
  if (!days?.[0]) return null;
  const maxSalesCents = Math.max(...days.map((day) => day.salesCents));

  return (
    <Card title="Sales by day" action={<Text variant="caption">Best {formatPrice(maxSalesCents)}</Text>}>
      <div className={styles.bars}>
        {days.map(({ day, salesCents, deliveredCount }) => {
          const label = `${formatDay(day)}: ${formatMoney(salesCents)}, ${formatCount(deliveredCount, 'delivery', 'deliveries')}`;
          const height = `${(100 * salesCents) / (maxSalesCents || 1)}%`;
          return <div key={day} role="img" aria-label={label} title={label} style={{ height }} />;
        })}
      </div>
      <Row isSpread>
        <Text variant="caption">{formatDate(days[0].day)}</Text>
        <Text variant="caption">Today</Text>
      </Row>
    </Card>
  );
}
