import { zodResolver } from '@hookform/resolvers/zod';
import { updatePayoutAccount, type EarningsSummary } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';

import {
  Button,
  Card,
  ErrorBanner,
  IconTile,
  QueryState,
  Row,
  RowText,
  Screen,
  SkeletonList,
  showToast,
  Text,
} from '@/components';
import { tokenizeBankAccount } from '@/features/payments/tokenization';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { bankDetailsSchema, EMPTY_BANK_DETAILS, type BankDetails } from '../bank-details-schema';
import { BankDetailsFields } from '../components/bank-details-fields';
import { FailedPayoutBanner } from '../components/failed-payout-banner';
import { refreshEarnings } from '../earnings-cache';
import { useEarnings } from '../hooks/use-earnings';
import { formatAccount } from '../payout-wording';

async function saveBankDetails(details: BankDetails) {
  const { data: account } = await updatePayoutAccount({ body: { token: await tokenizeBankAccount(details) } });
  await refreshEarnings();
  return account;
}

export function BankDetailsScreen() {
  const earningsQuery = useEarnings();
  const form = useForm({
    resolver: zodResolver(bankDetailsSchema),
    defaultValues: EMPTY_BANK_DETAILS,
    mode: 'onTouched',
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  // gcTime drops the account number from the mutation cache when the screen closes.
  const update = useMutation({ mutationFn: saveBankDetails, gcTime: 0 });

  const submitForm = form.handleSubmit((details) =>
    update.mutate(details, {
      onSuccess(account) {
        showToast(`Payouts now go to ${formatAccount(account)}`, 'success');
        leaveScreen();
      },
    }),
  );
  const footer = earningsQuery.data && (
    <>
      <ErrorBanner error={update.error} />
      <Button label="Save bank details" isLoading={update.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title="Bank details" subtitle="Payouts go out Tuesday and Friday" footer={footer}>
      <QueryState query={earningsQuery} skeleton={<SkeletonList rowCount={4} />}>
        {(earnings) => (
          <FormProvider {...form}>
            <FailedPayoutBanner hasAction={false} />
            <CurrentAccount {...earnings} />
            <Text variant="heading" role="heading">
              {earnings.account ? 'Use a different account' : 'Add your account'}
            </Text>
            <BankDetailsFields />
          </FormProvider>
        )}
      </QueryState>
    </Screen>
  );
}

function CurrentAccount({ account, failedPayoutCents }: EarningsSummary) {
  const hasFailed = failedPayoutCents > 0;

  return (
    account && (
      <Card>
        <Row gap="md">
          <IconTile name="business-outline" tone={hasFailed ? 'danger' : 'success'} />
          <RowText
            title={formatAccount(account)}
            subtitle={hasFailed ? 'This account refused your payout' : 'Your payouts go here'}
          />
        </Row>
      </Card>
    )
  );
}
