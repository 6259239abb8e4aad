import type { ReactNode } from 'react';

import { Button, ErrorBanner } from '@/components';
import { useDevice } from '@/device';

import { useDriverState } from '../hooks/use-driver';
import { useGoOnline } from '../hooks/use-go-online';
import { LocationProblemBanner } from './location-problem-banner';

/** Goes Online, which also takes over from the driver's other phone. A failure takes the place of `prompt`. */
export function GoOnlineAction({ prompt }: { prompt?: ReactNode }) {
  const { launcher } = useDevice();
  const label = useDriverState(({ otherSession }) => (otherSession ? 'Switch to this phone' : 'Go Online'));
  const { goOnline, isPending, error, locationProblem, isBlocked } = useGoOnline();

  return (
    <>
      {locationProblem && <LocationProblemBanner problem={locationProblem} />}
      <ErrorBanner error={error} onRetry={goOnline} />
      {!locationProblem && !error && prompt}
      {isBlocked ? (
        <Button label="Open Settings" size="large" onPress={() => launcher.openSettings()} />
      ) : (
        <Button label={label} size="large" isLoading={isPending} onPress={goOnline} />
      )}
    </>
  );
}
