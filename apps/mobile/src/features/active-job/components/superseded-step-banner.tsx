import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components';
import { useDriverService, useDriverState } from '@/features/driver/hooks/use-driver';

/** Stays until the driver has opened the support thread about a step that arrived too late. */
export function SupersededStepBanner() {
  const navigation = useNavigation();
  const { store } = useDriverService();
  const supersededStep = useDriverState((state) => state.supersededStep);
  if (!supersededStep) return null;

  function openThread(threadId: string) {
    store.setState({ supersededStep: null });
    navigation.navigate('SupportThread', { threadId });
  }

  return (
    <Banner
      tone="warning"
      icon="chatbubbles-outline"
      title="This haul ended before your update arrived"
      message="We kept your photos. Support will settle the item and your pay."
      action={{ label: 'Open', onPress: () => openThread(supersededStep.supportThreadId) }}
    />
  );
}
