import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeMutation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField, Screen, Text } from '@/components';
import { ServiceErrorBanner } from '@/features/auth/components/service-error-banner';
import { formatIdentifier, identifierSchema } from '@/features/auth/identifier';
import { getInputErrorMessage } from '@/features/auth/sign-in-errors';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrentUser } from '@/session/session-store';

const channels = {
  phone: {
    label: 'Phone number',
    placeholder: '(202) 555-0142',
    inputMode: 'tel',
    autoComplete: 'tel',
    error: 'Enter a US phone number.',
  },
  email: {
    label: 'Email address',
    placeholder: 'you@example.com',
    inputMode: 'email',
    autoComplete: 'email',
    error: 'Enter an email address.',
  },
} as const;

function createFormSchema(channel: keyof typeof channels) {
  const isOfChannel = (text: string) =>
    identifierSchema.safeParse(text).success && text.includes('@') === (channel === 'email');
  return z.object({ identifier: z.string().trim().refine(isOfChannel, channels[channel].error) });
}

export function LinkIdentifierScreen({ navigation, route }: ScreenProps<'LinkIdentifier'>) {
  const { channel } = route.params;
  const { label, placeholder, inputMode, autoComplete } = channels[channel];
  const currentIdentifier = useCurrentUser()[channel];
  const form = useForm({ resolver: zodResolver(createFormSchema(channel)), defaultValues: { identifier: '' } });
  const requestCode = useMutation(requestCodeMutation());
  const submitForm = form.handleSubmit((body) => {
    if (requestCode.isPending) return;
    requestCode.mutate(
      { body },
      {
        onSuccess: ({ identifier, resendDelayS }) =>
          navigation.navigate('ConfirmIdentifier', { identifier, resendDelayS }),
      },
    );
  });

  return (
    <Screen
      title={label}
      hasOfflineBanner={false}
      footer={
        <>
          <ServiceErrorBanner error={requestCode.error} onRetry={submitForm} />
          <Button label="Send code" isLoading={requestCode.isPending} onPress={submitForm} />
        </>
      }
    >
      <Text color="textSecondary">
        We’ll send a code to make sure it’s yours.{' '}
        {currentIdentifier ? `It replaces ${formatIdentifier(currentIdentifier)}.` : 'Then you can sign in with it.'}
      </Text>
      <FormField
        control={form.control}
        name="identifier"
        label={label}
        placeholder={placeholder}
        inputMode={inputMode}
        autoComplete={autoComplete}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        error={getInputErrorMessage(requestCode.error)}
        onChangeText={() => requestCode.isError && requestCode.reset()}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
