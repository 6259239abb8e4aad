import { listPayoutsInfiniteOptions } from '@longbed/api-client';
import { formatDay, formatMoney } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { Button, ErrorBanner, ListRow, QueryState, Section, SkeletonList, Stack, StatusPill, Text } from '@/components';

import { payoutPills } from '../payout-wording';

const PAGE_SIZE = 8;

export function PayoutList() {
  const navigation = useNavigation();
  const payoutsQuery = useInfiniteQuery({
    ...listPayoutsInfiniteOptions({ query: { limit: PAGE_SIZE } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  return (
    <Section title="Payouts">
      <QueryState query={payoutsQuery} skeleton={<SkeletonList rowCount={2} rowHeight={56} />}>
        {(payouts) =>
          payouts.length === 0 ? (
            <Text color="textSecondary">We send your earnings to your bank every Tuesday and Friday.</Text>
          ) : (
            <Stack>
              {payouts.map((payout, index) => (
                <ListRow
                  key={payout.id}
                  icon="business-outline"
                  title={formatMoney(payout.amountCents)}
                  subtitle={formatDay(payout.sentAt ?? payout.createdAt)}
                  trailing={<StatusPill {...payoutPills[payout.status]} />}
                  hasChevron
                  hasDivider={index < payouts.length - 1}
                  onPress={() => navigation.navigate('Payout', { payoutId: payout.id })}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
      {payoutsQuery.isFetchNextPageError && <ErrorBanner error={payoutsQuery.error} />}
      {payoutsQuery.hasNextPage && (
        <Button
          label="Show earlier payouts"
          variant="text"
          isLoading={payoutsQuery.isFetchingNextPage}
          onPress={() => payoutsQuery.fetchNextPage()}
        />
      )}
    </Section>
  );
}
