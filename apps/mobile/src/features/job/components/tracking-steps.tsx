import { useStore } from 'zustand';

import { StepProgress } from '@/components';

import type { TrackingStore } from '../tracking-store';

export function TrackingSteps({ isLoaded, tracking }: { isLoaded: boolean; tracking: TrackingStore }) {
  const hasArrived = useStore(tracking, (state) => state.hasArrived);
  const pickupStep = isLoaded || hasArrived ? 'Arrived' : 'On the way';

  return <StepProgress steps={['Matched', pickupStep, 'Loaded', 'Delivered']} currentIndex={isLoaded ? 2 : 1} />;
}
