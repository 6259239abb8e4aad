import { zodResolver } from '@hookform/resolvers/zod';
import { updateMeMutation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { Button, ErrorBanner, FormField, Screen } from '@/components';
import { setCurrentUser } from '@/session/session-store';
import { useSignOut } from '@/session/sign-out';

import { StepIntro } from '../components/step-intro';
import { displayNameFormSchema, MAX_DISPLAY_NAME_LENGTH } from '../display-name';

export function EnterNameScreen() {
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });
  const updateMe = useMutation({ ...updateMeMutation(), onSuccess: setCurrentUser });
  const submitName = handleSubmit((body) => updateMe.mutate({ body }));

  return (
    <Screen
      title="Welcome to Longbed"
      onBack={() => signOut.mutate()}
      footer={<Button label="Continue" isLoading={updateMe.isPending} onPress={submitName} />}
    >
      <StepIntro icon="happy-outline" title="What should we call you?">
        Drivers see only your first name.
      </StepIntro>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onSubmitEditing={submitName}
      />
      <ErrorBanner error={updateMe.error} onRetry={submitName} />
    </Screen>
  );
}
