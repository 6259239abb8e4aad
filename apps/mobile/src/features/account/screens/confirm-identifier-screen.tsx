import { addIdentifierMutation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, Screen, showToast } from '@/components';
import { CODE_LENGTH, CodeInput } from '@/features/auth/components/code-input';
import { ResendButton } from '@/features/auth/components/resend-button';
import { ServiceErrorBanner } from '@/features/auth/components/service-error-banner';
import { formatIdentifier } from '@/features/auth/identifier';
import { getInputErrorMessage } from '@/features/auth/sign-in-errors';
import type { ScreenProps } from '@/navigation/routes';
import { setCurrentUser } from '@/session/session-store';

export function ConfirmIdentifierScreen({ navigation, route }: ScreenProps<'ConfirmIdentifier'>) {
  const { identifier, resendDelayS } = route.params;
  const [code, setCode] = useState('');
  const link = useMutation({
    ...addIdentifierMutation(),
    onSuccess(user) {
      setCurrentUser(user);
      showToast(`You can now sign in with ${formatIdentifier(identifier)}.`, 'success');
      navigation.popTo('Profile');
    },
  });

  function changeCode(nextCode: string) {
    if (link.isPending) return;
    setCode(nextCode);
    link.reset();
    if (nextCode.length === CODE_LENGTH) link.mutate({ body: { identifier, code: nextCode } });
  }

  const submitCode = () => changeCode(code);

  return (
    <Screen
      title="Enter your code"
      subtitle={`Sent to ${formatIdentifier(identifier)}`}
      footer={
        <Button label="Confirm" disabled={code.length < CODE_LENGTH} isLoading={link.isPending} onPress={submitCode} />
      }
    >
      <CodeInput value={code} error={getInputErrorMessage(link.error)} onChange={changeCode} />
      <ServiceErrorBanner error={link.error} onRetry={submitCode} />
      <ResendButton identifier={identifier} resendDelayS={resendDelayS} onResent={() => changeCode('')} />
    </Screen>
  );
}
