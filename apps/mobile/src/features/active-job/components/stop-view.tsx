import type { ClientConfig } from '@longbed/api-client';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  Banner,
  Button,
  IconButton,
  MapScreen,
  Row,
  Stack,
  StepProgress,
  Text,
  useIsShortScreen,
} from '@/components';
import { useDevice, usePermission } from '@/device';
import { SettingsBanner } from '@/features/driver/components/settings-banner';
import { SlotBanner } from '@/features/driver/components/slot-banner';
import { PhotoStrip } from '@/features/photos/components/photo-strip';

import { useHandoff } from '../hooks/use-handoff';
import type { JobInProgress } from '../hooks/use-job-in-progress';
import { useStopWork } from '../hooks/use-stop-work';
import { JOB_STEP_LABELS, stopWordings } from '../stop-wordings';
import { ActiveJobMap } from './active-job-map';
import { HaulDetails } from './haul-details';
import { ProblemSheet } from './problem-sheet';
import { PendingWorkNotice, RefusedWorkBanner } from './queue-notices';
import { StopContact, StopHeader } from './stop-header';

/** The two steps of a stop: driving to it, then the photos and Start Job or Mark Complete. */
export function StopView({ progress, config }: { progress: JobInProgress; config: ClientConfig }) {
  const { job, stopKind } = progress;
  const work = useStopWork(progress, config);
  const { openDirections } = useHandoff();
  const { status: locationStatus } = usePermission(useDevice().backgroundLocation.permission);
  const [isReportingProblem, setIsReportingProblem] = useState(false);
  // It outlives the problem sheet, which a stray tap closes.
  const [typedReason, setTypedReason] = useState('');
  const isShortScreen = useIsShortScreen();
  // Finishing a stop may open a dialog, which iOS cannot present over the problem sheet.
  const reportAction = {
    label: 'Report a problem',
    disabled: work.isFinishingStop,
    onPress: () => setIsReportingProblem(true),
  };
  const wording = stopWordings[stopKind];
  const stepIndex = (stopKind === 'pickup' ? 0 : 2) + (work.hasArrived ? 1 : 0);

  const stepActions = work.hasArrived ? (
    <Button
      label={wording.stepLabel}
      size="large"
      disabled={!work.canFinishStop}
      isLoading={work.isFinishingStop}
      onPress={work.finishStop}
    />
  ) : (
    <Row gap="sm">
      <Button label="I’m here" variant="outline" size="large" onPress={work.markArrival} />
      <Button
        label="Navigate"
        icon="navigate"
        size="large"
        onPress={() => openDirections(job[stopKind])}
        style={styles.flexible}
      />
    </Row>
  );

  return (
    <>
      <MapScreen
        renderMap={(padding) => (
          <ActiveJobMap job={job} stopKind={stopKind} isNearStop={work.isNearStop} padding={padding} />
        )}
        topLeft={<BackButton />}
        topCenter={<PendingWorkNotice />}
        topRight={isShortScreen ? <IconButton icon="flag-outline" variant="floating" {...reportAction} /> : undefined}
        sheetKey={JOB_STEP_LABELS[stepIndex]}
        isMapOptional={work.hasArrived && !work.canFinishStop}
        expandedContent={<HaulDetails job={job} />}
        footer={
          <Stack gap="xs">
            {stepActions}
            {!isShortScreen && <Button variant="text" {...reportAction} />}
          </Stack>
        }
      >
        <StepProgress steps={JOB_STEP_LABELS} currentIndex={stepIndex} />
        <RefusedWorkBanner />
        {locationStatus !== null && locationStatus !== 'granted' && (
          <SettingsBanner
            icon="location-outline"
            title="Allow precise location all the time"
            message={isShortScreen ? undefined : `${job.customerFirstName} can’t follow your truck without it.`}
          />
        )}
        <StopHeader job={job} stopKind={stopKind} hasArrived={work.hasArrived} />
        {work.hasArrived && (
          <Stack gap="sm">
            <PhotoStrip
              label={wording.photoLabel}
              photos={work.photos}
              maxCount={config.maxPhotoCount}
              onAdd={work.addPhotos}
              onRemove={work.removePhoto}
            />
            {work.photos.length === 0 && (
              <Text variant="caption" color="textSecondary">
                {wording.missingPhotoHint}
              </Text>
            )}
          </Stack>
        )}
        {stopKind === 'pickup' && <SlotBanner scheduledFor={job.scheduledFor} />}
        {job.note && (
          <Banner
            tone="neutral"
            icon="reader-outline"
            title={`Note from ${job.customerFirstName}`}
            message={job.note}
          />
        )}
        <StopContact job={job} stopKind={stopKind} />
      </MapScreen>
      {isReportingProblem && (
        <ProblemSheet
          job={job}
          stopKind={stopKind}
          config={config}
          typedReason={typedReason}
          onTypeReason={setTypedReason}
          onClose={() => setIsReportingProblem(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
