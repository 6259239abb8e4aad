import { useNavigation } from '@react-navigation/native';

import { Button, ItemCard, MapScreen, MenuButton, useIsShortScreen } from '@/components';
import { PendingWorkBanner, RefusedWorkBanner } from '@/features/active-job/components/queue-notices';
import { SupersededStepBanner } from '@/features/active-job/components/superseded-step-banner';
import { useJobInProgress, type JobInProgress } from '@/features/active-job/hooks/use-job-in-progress';
import { stopWordings } from '@/features/active-job/stop-wordings';
import { FailedPayoutBanner } from '@/features/earnings/components/failed-payout-banner';
import { TodayAmount, TodayTiles } from '@/features/earnings/components/today-earnings';

import { DriverMap } from '../components/driver-map';
import { InsuranceReminder } from '../components/insurance-reminder';
import { OfflineControls } from '../components/offline-controls';
import { OnlineControls } from '../components/online-controls';
import { PresencePill } from '../components/presence-pill';
import { useDriverState } from '../hooks/use-driver';

export function DriverHomeScreen() {
  const isLoaded = useDriverState((state) => state.isLoaded);
  const isOnline = useDriverState((state) => state.isOnline);
  const jobInProgress = useJobInProgress();
  const isShortScreen = useIsShortScreen();
  const controls = isOnline ? <OnlineControls /> : <OfflineControls />;

  return (
    <MapScreen
      renderMap={(padding) => <DriverMap padding={padding} />}
      topLeft={<MenuButton />}
      topCenter={isLoaded && <PresencePill />}
      expandedContent={isShortScreen && <TodayTiles />}
      footer={isLoaded && (jobInProgress ? <JobShortcut {...jobInProgress} /> : controls)}
    >
      <SupersededStepBanner />
      <RefusedWorkBanner />
      <PendingWorkBanner />
      <FailedPayoutBanner />
      <InsuranceReminder />
      <TodayAmount />
      {!isShortScreen && <TodayTiles />}
    </MapScreen>
  );
}

/** Takes the place of Go Offline, which a job rules out. */
function JobShortcut({ job, stopKind }: JobInProgress) {
  const navigation = useNavigation();

  return (
    <>
      <ItemCard
        sizeTier={job.sizeTier}
        title={job.itemDescription}
        subtitle={`${stopWordings[stopKind].name} at ${job[stopKind].label}`}
      />
      <Button
        label="Back to your haul"
        size="large"
        onPress={() => navigation.navigate('ActiveJob', { jobId: job.id })}
      />
    </>
  );
}
