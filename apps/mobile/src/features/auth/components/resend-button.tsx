import { requestCodeMutation } from '@longbed/api-client';
import { formatCountdown } from '@longbed/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getServerNow } from '@/api/server-clock';
import { useCountdown } from '@/api/use-countdown';
import { Button, showErrorToast, showToast, Stack, Text } from '@/components';
import { MIN_TARGET_SIZE } from '@/theme';

function getResendTime(resendDelayS: number): string {
  return new Date(getServerNow() + resendDelayS * 1000).toISOString();
}

type ResendButtonProps = { identifier: string; resendDelayS: number; onResent: () => void };

/** Counts down from the moment it mounts, and then offers a new code. */
export function ResendButton({ identifier, resendDelayS, onResent }: ResendButtonProps) {
  const [resendTime, setResendTime] = useState(() => getResendTime(resendDelayS));
  const remainingSeconds = useCountdown(resendTime);
  const requestCode = useMutation({
    ...requestCodeMutation(),
    onSuccess: (response) => {
      setResendTime(getResendTime(response.resendDelayS));
      showToast('We sent a new code.');
      onResent();
    },
    onError: showErrorToast,
  });

  return (
    <Stack align="center" justify="center" style={styles.container}>
      {remainingSeconds > 0 ? (
        <Text color="textSecondary" isTabular>
          Send a new code in {formatCountdown(remainingSeconds)}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          isLoading={requestCode.isPending}
          onPress={() => requestCode.mutate({ body: { identifier } })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { minHeight: MIN_TARGET_SIZE } });
