import { getOpsPayoutOptions, type EarningsLine } from '@longbed/api-client';
import { formatCount, formatDay, formatMoney, joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import {
  Banner,
  ButtonLink,
  Card,
  Columns,
  DetailSkeleton,
  FactList,
  LocalTime,
  Page,
  Pill,
  QueryState,
  Table,
  Text,
  TwoLineText,
  type Column,
} from '@/components';
import { formatIdentifier, formatReference } from '@/format';

import { formatAccount, getDriverName, PAYOUT_STATUS_LOOKS } from './payout-labels';

function describeEntry({ kind, includedTipCents, reason }: EarningsLine): string {
  return joinDetails(formatIdentifier(kind), includedTipCents > 0 && `${formatMoney(includedTipCents)} tip`, reason);
}

const COLUMNS: Column<EarningsLine>[] = [
  {
    header: 'Job',
    renderCell: (entry) => <TwoLineText title={entry.itemDescription} caption={describeEntry(entry)} />,
  },
  { header: 'Earned', width: 160, renderCell: (entry) => <LocalTime timestamp={entry.earnedAt} /> },
  { header: 'Amount', width: 120, isNumeric: true, renderCell: (entry) => formatMoney(entry.amountCents) },
];

export function PayoutPage() {
  const { payoutId = '' } = useParams();
  const query = useQuery(getOpsPayoutOptions({ path: { payout_id: payoutId } }));
  const { data } = query;

  return (
    <Page
      title={data ? `${formatMoney(data.amountCents)} to ${getDriverName(data)}` : 'Payout'}
      breadcrumb={{ label: 'Payouts', to: '/payouts', current: formatReference(payoutId) }}
      badge={data && <Pill {...PAYOUT_STATUS_LOOKS[data.status]} />}
      actions={data && <ButtonLink to={`/drivers/${data.driverId}`}>Open driver</ButtonLink>}
    >
      <QueryState query={query} skeleton={<DetailSkeleton hasTable />}>
        {({ totals, entries, ...payout }) => (
          <>
            {payout.status === 'failed' && (
              <Banner tone="warning">
                This payout didn’t reach a bank. It’s sent again as soon as the driver updates their bank details.
              </Banner>
            )}
            <Columns hasTable>
              <Table label="Earnings" columns={COLUMNS} items={entries} getPath={({ jobId }) => `/jobs/${jobId}`} />
              <Card title="Summary">
                <FactList
                  isNumeric
                  facts={[
                    { label: formatCount(totals.tripCount, 'haul'), value: formatMoney(totals.fareShareCents) },
                    { label: 'Tips', value: formatMoney(totals.tipCents) },
                    { label: 'Fees and adjustments', value: formatMoney(totals.otherCents) },
                    { label: 'Total', value: <Text variant="strong">{formatMoney(totals.totalCents)}</Text> },
                    { label: 'Earned through', value: formatDay(payout.periodEnd) },
                    { label: 'Account', value: formatAccount(payout) },
                    payout.sentAt && { label: 'Sent', value: <LocalTime timestamp={payout.sentAt} /> },
                  ]}
                />
              </Card>
            </Columns>
          </>
        )}
      </QueryState>
    </Page>
  );
}
