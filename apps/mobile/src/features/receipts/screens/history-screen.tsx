import { listJobsInfiniteOptions } from '@longbed/api-client';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, EmptyState, ErrorBanner, QueryState, Screen, SkeletonList, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { HistoryCard } from '../components/history-card';
import { buildHistoryRows, type HistoryRow } from '../history-rows';

const FILTERS = [
  { value: 'all', label: 'All', emptyTitle: 'No hauls yet' },
  { value: 'open', label: 'Upcoming', emptyTitle: 'Nothing coming up' },
  { value: 'completed', label: 'Completed', emptyTitle: 'No completed hauls' },
  { value: 'cancelled', label: 'Cancelled', emptyTitle: 'No cancelled hauls' },
] as const;

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const jobsQuery = useInfiniteQuery({
    ...listJobsInfiniteOptions({ query: { filter: filter.value } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  async function refreshJobs() {
    setIsRefreshing(true);
    await jobsQuery.refetch();
    setIsRefreshing(false);
  }

  const filterChips = (
    <ChipRow>
      {FILTERS.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
    </ChipRow>
  );
  const listFooter = jobsQuery.isFetchNextPageError ? (
    <ErrorBanner error={jobsQuery.error} onRetry={() => jobsQuery.fetchNextPage()} />
  ) : (
    jobsQuery.hasNextPage && <SkeletonList rowCount={1} />
  );

  return (
    <Screen title="History" header={filterChips} isScrollable={false}>
      <QueryState query={jobsQuery} skeleton={<SkeletonList rowCount={5} />}>
        {(jobs) =>
          jobs.length > 0 ? (
            <FlashList
              key={filter.value}
              data={buildHistoryRows(jobs)}
              keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
              getItemType={(row) => typeof row}
              renderItem={renderRow}
              // A new job is inserted at the top, where it has to show.
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={() => jobsQuery.hasNextPage && jobsQuery.fetchNextPage({ cancelRefetch: false })}
              refreshing={isRefreshing}
              onRefresh={refreshJobs}
              showsVerticalScrollIndicator={false}
              ListFooterComponent={<View>{listFooter}</View>}
            />
          ) : (
            <EmptyState
              title={filter.emptyTitle}
              message="Your hauls show up here, each with its photos and receipt."
              action={{ label: 'Book a haul', onPress: () => navigation.navigate('NewJobWhere') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function renderRow({ item, index }: { item: HistoryRow; index: number }) {
  return typeof item === 'string' ? (
    <Text variant="label" role="heading" style={[styles.row, index > 0 && styles.laterHeading]}>
      {item}
    </Text>
  ) : (
    <View style={styles.row}>
      <HistoryCard job={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.sm },
});
