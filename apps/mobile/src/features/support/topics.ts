import type { CreateSupportThreadRequest, SupportTopic, ThreadStatus } from '@longbed/api-client';
import type { Tone } from '@longbed/shared';

import type { IconName } from '@/components';

export type SelectableTopic = CreateSupportThreadRequest['topic'];

export const topics: Record<SupportTopic, { title: string; icon: IconName }> = {
  general: { title: 'General help', icon: 'chatbubble-ellipses-outline' },
  payment: { title: 'Payments', icon: 'card-outline' },
  driving: { title: 'Driving with Longbed', icon: 'car-outline' },
  damage: { title: 'Damaged item', icon: 'bandage-outline' },
  passenger: { title: 'Passenger request', icon: 'person-remove-outline' },
  cannot_pick_up: { title: 'Couldn’t pick up', icon: 'close-circle-outline' },
  late_step: { title: 'Haul changed while offline', icon: 'cloud-offline-outline' },
};

export const topicHints: Record<SelectableTopic, string> = {
  general: 'Ask us anything. We answer here in the app.',
  payment: 'Tell us which charge or payout you mean.',
  driving: 'Ask about your application, your insurance or your hauls.',
  damage: 'Report damage within 14 days of delivery. We compare your photos with those from pickup and delivery.',
  passenger: 'Longbed carries cargo only, never passengers. Tell us what happened.',
};

export const JOB_TOPICS: readonly SelectableTopic[] = ['general', 'payment', 'damage', 'passenger'];
export const ACCOUNT_TOPICS: readonly SelectableTopic[] = ['general', 'payment', 'driving'];

export const threadStatusPills: Record<ThreadStatus, { label: string; tone: Tone }> = {
  waiting: { label: 'Open', tone: 'info' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};
