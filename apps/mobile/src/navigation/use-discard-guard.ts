import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '@/components';

/** Asks before leaving a form that has unsaved changes. Returns a function that goes back without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
