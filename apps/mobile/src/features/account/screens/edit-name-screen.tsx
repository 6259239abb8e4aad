import { zodResolver } from '@hookform/resolvers/zod';
import { updateMeMutation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { Button, ErrorBanner, FormField, Screen } from '@/components';
import { displayNameFormSchema, MAX_DISPLAY_NAME_LENGTH } from '@/features/auth/display-name';
import { useDiscardGuard } from '@/navigation/use-discard-guard';
import { setCurrentUser, useCurrentUser } from '@/session/session-store';

export function EditNameScreen() {
  const { displayName } = useCurrentUser();
  const form = useForm({ resolver: zodResolver(displayNameFormSchema), defaultValues: { displayName } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const rename = useMutation({
    ...updateMeMutation(),
    onSuccess(user) {
      setCurrentUser(user);
      leaveScreen();
    },
  });
  const submitForm = form.handleSubmit((body) => rename.mutate({ body }));

  return (
    <Screen
      title="Name"
      hasOfflineBanner={false}
      footer={
        <>
          <ErrorBanner error={rename.error} onRetry={submitForm} />
          <Button label="Save" isLoading={rename.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Drivers and customers see only your first name."
        autoFocus
        autoComplete="name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
