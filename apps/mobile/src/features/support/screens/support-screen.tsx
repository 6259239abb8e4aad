import { listSupportThreadsInfiniteOptions } from '@longbed/api-client';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, QueryState, Screen } from '@/components';
import { useUnreadCounts } from '@/features/chat/hooks/use-unread-counts';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { ThreadCard } from '../components/thread-card';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const unreadCounts = useUnreadCounts().supportThreads;
  const query = useInfiniteQuery({
    ...listSupportThreadsInfiniteOptions(),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

  return (
    <Screen
      title="Support"
      subtitle="A person answers every message"
      isScrollable={false}
      footer={
        <Button
          label="New conversation"
          icon="create-outline"
          variant={query.error && !query.data ? 'outline' : 'primary'}
          onPress={() => navigation.navigate('NewSupportThread')}
        />
      }
    >
      <QueryState query={query}>
        {(threads) =>
          threads.length === 0 ? (
            <EmptyState
              icon="chatbubbles-outline"
              title="How can we help?"
              message="Ask us anything. For help with one haul, open it and tap Get help."
            />
          ) : (
            <FlashList
              data={threads}
              extraData={unreadCounts}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <View style={styles.row}>
                  <ThreadCard
                    thread={item}
                    unreadCount={unreadCounts[item.id] ?? 0}
                    onPress={() => navigation.navigate('SupportThread', { threadId: item.id })}
                  />
                </View>
              )}
              onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
              showsVerticalScrollIndicator={false}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
