import { zodResolver } from '@hookform/resolvers/zod';
import { zSaveAddressRequest, type SavedAddressResponse } from '@longbed/api-client';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Chip,
  ChipRow,
  confirm,
  ErrorBanner,
  FormField,
  IconButton,
  Screen,
  showToast,
  Stack,
} from '@/components';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import type { DraftStop } from '../draft-stop';
import { getSavedAddressIcon, useAddressBook } from '../hooks/use-address-book';
import { useSavedAddressActions } from '../hooks/use-saved-address-actions';
import { stopDetailsSchema, toStopDetailsValues } from '../stop-details-form';
import { AddressFinder } from './address-finder';
import { StopCard } from './stop-card';
import { StopDetailsFields } from './stop-details-fields';

const SUGGESTED_NAMES = ['Home', 'Work', 'Storage'];

const savedAddressSchema = stopDetailsSchema.extend({
  name: z
    .string()
    .trim()
    .min(1, 'Give this address a name.')
    .refine((name) => name === '' || zSaveAddressRequest.shape.name.safeParse(name).success, 'Use a shorter name.'),
});

type SavedAddressFormProps = {
  initialStop: DraftStop;
  /** The address that is being edited. Without it the form saves a new one. */
  address?: SavedAddressResponse;
};

export function SavedAddressForm({ initialStop, address }: SavedAddressFormProps) {
  const [stop, setStop] = useState(initialStop);
  const [isFinding, setIsFinding] = useState(false);
  const { saved } = useAddressBook();
  const { saveMutation, removeMutation } = useSavedAddressActions(address);
  const form = useForm({
    resolver: zodResolver(savedAddressSchema),
    defaultValues: { name: address?.name ?? '', ...toStopDetailsValues(initialStop) },
  });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const leaveScreen = useDiscardGuard((form.formState.isDirty || stop !== initialStop) && !isFinding);
  const unusedNames = SUGGESTED_NAMES.filter((name) => !saved.some(({ title }) => title === name));

  function finishEditing(message: string) {
    showToast(message, 'success');
    leaveScreen();
  }

  const submitAddress = form.handleSubmit(({ name, ...details }) =>
    saveMutation.mutate(
      { name, stop: { ...stop, ...details } },
      { onSuccess: () => finishEditing(`Saved as ${name}`) },
    ),
  );

  async function confirmRemoval() {
    const title = `Remove ${address?.name}?`;
    if (await confirm({ title, message: stop.label, confirmLabel: 'Remove', isDestructive: true })) {
      removeMutation.mutate(undefined, { onSuccess: () => finishEditing('Address removed') });
    }
  }

  /** The details belong to the old address, so only the name stays. */
  function changeStop(newStop: DraftStop) {
    form.reset({ name: typedName, ...toStopDetailsValues(newStop) }, { keepDefaultValues: true });
    setStop(newStop);
    setIsFinding(false);
  }

  if (isFinding) return <AddressFinder onSelect={changeStop} onCancel={() => setIsFinding(false)} />;
  return (
    <Screen
      title={address ? 'Edit address' : 'Save this address'}
      headerRight={address && <IconButton icon="trash-outline" label="Remove address" onPress={confirmRemoval} />}
      footer={
        <>
          <ErrorBanner error={saveMutation.error ?? removeMutation.error} />
          <Button
            label="Save address"
            isLoading={saveMutation.isPending}
            disabled={removeMutation.isPending}
            onPress={submitAddress}
          />
        </>
      }
    >
      <StopCard stop={stop} onChange={() => setIsFinding(true)} />
      <Stack gap="xs">
        <FormField control={form.control} name="name" label="Name" placeholder="Mom’s house" autoCapitalize="words" />
        {!address && (
          <ChipRow>
            {unusedNames.map((name) => (
              <Chip
                key={name}
                label={name}
                icon={getSavedAddressIcon(name)}
                isSelected={name === typedName}
                onPress={() => form.setValue('name', name, { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </ChipRow>
        )}
      </Stack>
      <FormProvider {...form}>
        <StopDetailsFields />
      </FormProvider>
    </Screen>
  );
}
