import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { Button, Screen } from '@/components';
import { StopCard } from '@/features/addresses/components/stop-card';
import { StopDetailsFields } from '@/features/addresses/components/stop-details-fields';
import { stopKindLabels, type DraftStop, type StopKind } from '@/features/addresses/draft-stop';
import { stopDetailsSchema, toStopDetailsValues } from '@/features/addresses/stop-details-form';
import type { ScreenProps } from '@/navigation/routes';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { setStop } from '../draft';
import { useDraft, useDraftStore } from '../hooks/use-draft';

export function StopDetailsScreen({ route }: ScreenProps<'StopDetails'>) {
  const kind = route.params.stop;
  const stop = useDraft((draft) => draft[kind]);

  return stop && <StopDetailsForm kind={kind} stop={stop} />;
}

function StopDetailsForm({ kind, stop }: { kind: StopKind; stop: DraftStop }) {
  const store = useDraftStore();
  const form = useForm({ resolver: zodResolver(stopDetailsSchema), defaultValues: toStopDetailsValues(stop) });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const submitDetails = form.handleSubmit((details) => {
    store.setState((draft) => setStop(draft, kind, { ...stop, ...details }));
    leaveScreen();
  });

  return (
    <Screen
      title={`${stopKindLabels[kind]} details`}
      subtitle="All optional. The price stays the same."
      footer={<Button label="Save details" onPress={submitDetails} />}
    >
      <StopCard stop={stop} />
      <FormProvider {...form}>
        <StopDetailsFields />
      </FormProvider>
    </Screen>
  );
}
