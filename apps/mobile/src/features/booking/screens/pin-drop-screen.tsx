import { PinPicker } from '@/features/addresses/components/pin-picker';
import { stopKindLabels, type DraftStop } from '@/features/addresses/draft-stop';
import type { ScreenProps } from '@/navigation/routes';

import { setStop } from '../draft';
import { useDraft, useDraftStore } from '../hooks/use-draft';

export function PinDropScreen({ route, navigation }: ScreenProps<'PinDrop'>) {
  const kind = route.params.stop;
  const store = useDraftStore();
  const origin = useDraft((draft) => draft.pinOrigin);

  function confirmStop(stop: DraftStop) {
    store.setState((draft) => setStop(draft, kind, stop));
    navigation.popTo('NewJobWhere');
  }

  return (
    <PinPicker
      title={`Set the ${stopKindLabels[kind].toLowerCase()}`}
      kind={kind}
      origin={origin ?? undefined}
      onConfirm={confirmStop}
    />
  );
}
