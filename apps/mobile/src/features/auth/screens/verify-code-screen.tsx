import { verifyCodeMutation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { isServiceError } from '@/api/errors';
import { Button, Screen, Text } from '@/components';
import { useDevice } from '@/device';
import type { ScreenProps } from '@/navigation/routes';
import { startSession } from '@/session/session-store';

import { CODE_LENGTH, CodeInput } from '../components/code-input';
import { ResendButton } from '../components/resend-button';
import { ServiceErrorBanner } from '../components/service-error-banner';
import { StepIntro } from '../components/step-intro';
import { formatIdentifier } from '../identifier';
import { getInputErrorMessage } from '../sign-in-errors';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { identifier, resendDelayS } = route.params;
  const { haptics } = useDevice();
  const [code, setCode] = useState('');
  const verifyCode = useMutation({
    ...verifyCodeMutation(),
    onSuccess: (session) => startSession(session),
    onError: (error) => {
      haptics.play('error');
      if (!isServiceError(error)) setCode('');
    },
  });

  function submitCode(completeCode: string) {
    verifyCode.mutate({ body: { identifier, code: completeCode } });
  }

  function changeCode(nextCode: string) {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          label="Continue"
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepIntro
        icon={identifier.includes('@') ? 'mail-unread-outline' : 'chatbox-ellipses-outline'}
        title="Enter your code"
      >
        We sent 6 digits to{'\n'}
        <Text variant="bodyStrong">{formatIdentifier(identifier)}</Text>
      </StepIntro>
      <CodeInput value={code} error={getInputErrorMessage(verifyCode.error)} onChange={changeCode} />
      <ServiceErrorBanner error={verifyCode.error} onRetry={() => submitCode(code)} />
      <ResendButton identifier={identifier} resendDelayS={resendDelayS} onResent={() => changeCode('')} />
    </Screen>
  );
}
