import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components';
import { useDriverService, useDriverState } from '@/features/driver/hooks/use-driver';

/** Stays until the driver has opened the support thread about a step that arrived too late: any job's, or `jobId`'s. */
export function SupersededStepBanner({ jobId }: { jobId?: string }) {
  const navigation = useNavigation();
  const { store } = useDriverService();
  const supersededStep = useDriverState((state) => state.supersededStep);
  if (!supersededStep || (jobId && jobId !== supersededStep.jobId)) return null;

  function openThread(threadId: string) {
    store.setState({ supersededStep: null });
    navigation.navigate('SupportThread', { threadId });
  }

  return (
    <Banner
      tone="warning"
      icon="chatbubbles-outline"
      title={`${jobId ? 'This' : 'A'} haul ended before your update arrived`}
      message="We kept your photos. Support will settle the item and your pay."
      action={{ label: 'Open', onPress: () => openThread(supersededStep.supportThreadId) }}
    />
  );
}
