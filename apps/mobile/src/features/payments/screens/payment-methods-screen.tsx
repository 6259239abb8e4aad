import { listPaymentMethodsOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import {
  Button,
  Card,
  EmptyState,
  Icon,
  IconTile,
  ListRow,
  QueryState,
  Row,
  RowText,
  Screen,
  Section,
  SkeletonList,
  Stack,
  StatusPill,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { describeExpiry, formatCard } from '../card-format';
import { useCardActions } from '../hooks/use-card-actions';
import { PaymentPrompts } from '../components/payment-prompt';

export function PaymentMethodsScreen({ navigation }: ScreenProps<'PaymentMethods'>) {
  const cardsQuery = useQuery(listPaymentMethodsOptions());
  const showCardActions = useCardActions();

  return (
    <Screen
      title="Payment methods"
      onRefresh={cardsQuery.refetch}
      footer={
        cardsQuery.data && <Button label="Add a card" icon="add" onPress={() => navigation.navigate('AddCard')} />
      }
    >
      <PaymentPrompts />
      <QueryState query={cardsQuery} skeleton={<SkeletonList rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="card-outline"
              title="No cards yet"
              message="Add a credit or debit card now, and booking a haul takes seconds."
            />
          ) : (
            <>
              <Stack gap="sm">
                {items.map((card) => (
                  <Card key={card.id} onPress={() => showCardActions(card)}>
                    <Row gap="md">
                      <IconTile name="card-outline" tone={card.isDefault ? 'accent' : undefined} />
                      <RowText title={formatCard(card)} subtitle={describeExpiry(card)} />
                      {card.isDefault ? (
                        <StatusPill label="Default" tone="accent" />
                      ) : (
                        <Icon name="ellipsis-horizontal" color="textSecondary" />
                      )}
                    </Row>
                  </Card>
                ))}
              </Stack>
              <PaymentSteps />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function PaymentSteps() {
  return (
    <Section title="How you pay">
      <Stack>
        <ListRow
          icon="lock-closed-outline"
          title="Held when you book"
          subtitle="We hold the fixed price on your card."
          hasDivider
        />
        <ListRow
          icon="checkmark-done-outline"
          title="Charged on delivery"
          subtitle="Cancel before a driver accepts and we release the hold."
        />
      </Stack>
    </Section>
  );
}
