import { zodResolver } from '@hookform/resolvers/zod';
import { getConfigOptions, requestCodeMutation } from '@longbed/api-client';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getCodeMessage } from '@/api/errors';
import { Banner, Button, FormField, Logo, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useSessionStore } from '@/session/session-store';

import { CityBackdrop } from '../components/city-backdrop';
import { ServiceErrorBanner } from '../components/service-error-banner';
import { SignInHero } from '../components/sign-in-hero';
import { identifierSchema } from '../identifier';
import { getInputErrorMessage } from '../sign-in-errors';

const formSchema = z.object({ identifier: identifierSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const config = useQuery(getConfigOptions());
  const isEmailOnly = config.data?.isPhoneSignInAvailable === false;
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { identifier: '' } });
  const requestCode = useMutation({
    ...requestCodeMutation(),
    onSuccess: ({ identifier, resendDelayS }) => navigation.navigate('VerifyCode', { identifier, resendDelayS }),
  });

  const submitIdentifier = handleSubmit((body) => {
    // A second request would replace the code that the first one sends.
    if (!requestCode.isPending) requestCode.mutate({ body });
  });

  return (
    <Screen
      backdrop={<CityBackdrop />}
      header={<Logo />}
      isScrollable={false}
      footer={
        <>
          {hasSessionExpired && requestCode.isIdle && <Banner message={getCodeMessage('unauthenticated')} />}
          <ServiceErrorBanner error={requestCode.error} onRetry={submitIdentifier} />
          <FormField
            control={control}
            name="identifier"
            label={isEmailOnly ? 'Email' : 'Phone or email'}
            icon="person-outline"
            placeholder={isEmailOnly ? 'you@example.com' : 'Mobile number or email'}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            error={getInputErrorMessage(requestCode.error)}
            onChangeText={() => requestCode.isError && requestCode.reset()}
            onSubmitEditing={submitIdentifier}
          />
          <Button label="Send code" isLoading={requestCode.isPending} onPress={submitIdentifier} />
        </>
      }
    >
      <SignInHero />
    </Screen>
  );
}
