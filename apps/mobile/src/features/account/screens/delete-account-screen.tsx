import { deleteAccount, getDeletionPreviewOptions, type DeletionPreview } from '@longbed/api-client';
import { formatMoney } from '@longbed/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { getCodeMessage } from '@/api/errors';
import {
  Banner,
  Button,
  Card,
  confirm,
  ErrorBanner,
  Icon,
  QueryState,
  Row,
  Screen,
  Section,
  showToast,
  SkeletonList,
  Stack,
  Text,
} from '@/components';
import { useOfflineQueue } from '@/features/offline-queue/hooks/use-offline-queue';
import { signOutAfter } from '@/session/sign-out';

const REMOVED_ITEMS = [
  'Your name, phone number and email address',
  'Your addresses, routes and location history',
  'Your cards, messages and photos',
  'Your driver application and documents, if you applied',
];

function listKeptItems({ owedCents }: DeletionPreview): string[] {
  return [
    'The amounts and dates of hauls and payouts, without your name',
    'Photos of recent hauls, until the 14 days for a damage report are over',
    ...(owedCents > 0 ? [`The ${formatMoney(owedCents)} you’ve earned, which goes out in your next payout`] : []),
  ];
}

type ItemListProps = { title: string; items: string[]; isRemoved?: boolean };

function ItemList({ title, items, isRemoved = false }: ItemListProps) {
  return (
    <Section title={title}>
      <Card>
        <Stack gap="md">
          {items.map((item) => (
            <Row key={item} gap="md" align="flex-start">
              <Icon
                name={isRemoved ? 'close-circle-outline' : 'archive-outline'}
                color={isRemoved ? 'danger' : 'textSecondary'}
              />
              <Stack isFlexible>
                <Text>{item}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </Section>
  );
}

export function DeleteAccountScreen() {
  const queue = useOfflineQueue();
  const query = useQuery({ ...getDeletionPreviewOptions(), meta: { isTransient: true } });
  const blocker = query.data?.blocker;
  const deletion = useMutation({
    async mutationFn() {
      await signOutAfter(() => deleteAccount());
      showToast('Your account is deleted.');
      // A sign-out keeps both: the unsent writes with their photos, and every photo that the app has shown.
      await Promise.all([queue.discard(() => true), Image.clearDiskCache()]);
    },
    onError: () => query.refetch(),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: 'Your personal information goes for good. Amounts and dates stay for accounting.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title="Delete account"
      footer={
        query.data && (
          <>
            {blocker ? (
              <Banner tone="warning" title="Not just yet" message={getCodeMessage(blocker)} />
            ) : (
              <ErrorBanner error={deletion.error} onRetry={() => deletion.mutate()} />
            )}
            <Button
              label="Delete my account"
              variant="danger"
              disabled={Boolean(blocker)}
              isLoading={deletion.isPending}
              onPress={confirmDeletion}
            />
          </>
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonList rowCount={2} rowHeight={200} />}>
        {(preview) => (
          <>
            <Text color="textSecondary">This signs you out on every device, and it can’t be undone.</Text>
            {preview.hasFailedPayout && (
              <Banner
                tone="warning"
                message="A payout to your bank failed. Fix your bank details first, or that money can’t reach you."
              />
            )}
            <ItemList title="What goes" items={REMOVED_ITEMS} isRemoved />
            <ItemList title="What stays" items={listKeptItems(preview)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
