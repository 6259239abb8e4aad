import { SavedAddressForm } from '@/features/addresses/components/saved-address-form';
import type { ScreenProps } from '@/navigation/routes';

import { useDraft } from '../hooks/use-draft';

/** Adds one of the draft's stops to the saved addresses. */
export function SaveStopScreen({ route }: ScreenProps<'SaveStop'>) {
  const stop = useDraft((draft) => draft[route.params.stop]);

  return stop && <SavedAddressForm initialStop={stop} />;
}
