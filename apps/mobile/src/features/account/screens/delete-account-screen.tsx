import { deleteAccountMutation, getDeletionPreviewOptions, type DeletionPreview } from '@longbed/api-client';
import { formatMoney } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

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
  SkeletonList,
  Stack,
  Text,
} from '@/components';
import { endDeletedSession } from '@/session/session-store';

const REMOVED_ITEMS = [
  'Your name, phone number and email address',
  'Your addresses, routes and location history',
  'Your cards, messages and photos',
  'Your driver application and documents, if you applied',
];

const KEPT_ITEMS = [
  'The amounts and dates of hauls and payouts, without your name',
  'Photos of recent hauls, until the 14 days for a damage report are over',
];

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

function BlockerBanner({ blocker, hasFailedPayout }: DeletionPreview) {
  const navigation = useNavigation();

  return hasFailedPayout ? (
    <Banner
      tone="warning"
      title="Not just yet"
      message="A payout to you failed. Fix your bank details first."
      action={{ label: 'Fix', onPress: () => navigation.navigate('BankDetails') }}
    />
  ) : (
    <Banner tone="warning" title="Not just yet" message={getCodeMessage(blocker ?? undefined)} />
  );
}

export function DeleteAccountScreen() {
  const query = useQuery({ ...getDeletionPreviewOptions(), meta: { isTransient: true } });
  const blocker = query.data?.blocker;
  const deletion = useMutation({
    ...deleteAccountMutation(),
    onSuccess: endDeletedSession,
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
    if (isConfirmed) deletion.mutate({});
  }

  return (
    <Screen
      title="Delete account"
      footer={
        query.data && (
          <>
            {blocker ? <BlockerBanner {...query.data} /> : <ErrorBanner error={deletion.error} />}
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
        {({ owedCents }) => (
          <>
            <Text color="textSecondary">This signs you out on every device, and it can’t be undone.</Text>
            {owedCents > 0 && !blocker && (
              <Banner
                icon="wallet-outline"
                message={`We send the ${formatMoney(owedCents)} you’ve earned to your bank first.`}
              />
            )}
            <ItemList title="What goes" items={REMOVED_ITEMS} isRemoved />
            <ItemList title="What stays" items={KEPT_ITEMS} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
