import { zodResolver } from '@hookform/resolvers/zod';
import { addIdentifierMutation, requestCodeMutation, type CodeResponse } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField, Screen, showToast, Text } from '@/components';
import { CODE_LENGTH, CodeInput } from '@/features/auth/components/code-input';
import { ResendButton } from '@/features/auth/components/resend-button';
import { ServiceErrorBanner } from '@/features/auth/components/service-error-banner';
import { formatIdentifier, identifierSchema } from '@/features/auth/identifier';
import { getInputErrorMessage } from '@/features/auth/sign-in-errors';
import type { ScreenProps } from '@/navigation/routes';
import { setCurrentUser, useCurrentUser } from '@/session/session-store';

const channels = {
  phone: { label: 'Phone number', inputMode: 'tel', autoComplete: 'tel', error: 'Enter a US phone number.' },
  email: { label: 'Email address', inputMode: 'email', autoComplete: 'email', error: 'Enter an email address.' },
} as const;

function createFormSchema(channel: keyof typeof channels) {
  const isOfChannel = (text: string) =>
    identifierSchema.safeParse(text).success && text.includes('@') === (channel === 'email');
  return z.object({ identifier: z.string().trim().refine(isOfChannel, channels[channel].error) });
}

export function LinkIdentifierScreen({ route }: ScreenProps<'LinkIdentifier'>) {
  const { channel } = route.params;
  const { label, inputMode, autoComplete } = channels[channel];
  const currentIdentifier = useCurrentUser()[channel];
  const form = useForm({ resolver: zodResolver(createFormSchema(channel)), defaultValues: { identifier: '' } });
  const requestCode = useMutation(requestCodeMutation());
  const submit = form.handleSubmit((body) => !requestCode.isPending && requestCode.mutate({ body }));

  if (requestCode.data) return <CodeStep request={requestCode.data} onBack={requestCode.reset} />;

  return (
    <Screen title={label} footer={<Button label="Send code" isLoading={requestCode.isPending} onPress={submit} />}>
      <Text color="textSecondary">
        We’ll send a code to make sure it’s yours.{' '}
        {currentIdentifier ? `It replaces ${formatIdentifier(currentIdentifier)}.` : 'Then you can sign in with it.'}
      </Text>
      <FormField
        control={form.control}
        name="identifier"
        label={label}
        inputMode={inputMode}
        autoComplete={autoComplete}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        error={getInputErrorMessage(requestCode.error)}
        onChangeText={() => requestCode.isError && requestCode.reset()}
        onSubmitEditing={submit}
      />
      <ServiceErrorBanner error={requestCode.error} onRetry={submit} />
    </Screen>
  );
}

function CodeStep({ request: { identifier, resendDelayS }, onBack }: { request: CodeResponse; onBack: () => void }) {
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  const link = useMutation({
    ...addIdentifierMutation(),
    onSuccess(user) {
      setCurrentUser(user);
      showToast(`You can now sign in with ${formatIdentifier(identifier)}.`, 'success');
      navigation.goBack();
    },
  });

  function changeCode(nextCode: string) {
    if (link.isPending) return;
    setCode(nextCode);
    link.reset();
    if (nextCode.length === CODE_LENGTH) link.mutate({ body: { identifier, code: nextCode } });
  }

  const submit = () => changeCode(code);

  return (
    <Screen
      title="Enter your code"
      subtitle={`Sent to ${formatIdentifier(identifier)}`}
      onBack={onBack}
      footer={
        <Button label="Confirm" disabled={code.length < CODE_LENGTH} isLoading={link.isPending} onPress={submit} />
      }
    >
      <CodeInput value={code} error={getInputErrorMessage(link.error)} onChange={changeCode} />
      <ServiceErrorBanner error={link.error} onRetry={submit} />
      <ResendButton identifier={identifier} resendDelayS={resendDelayS} onResent={() => changeCode('')} />
    </Screen>
  );
}
