import { zSendMessageRequest, type SupportTopic, type ThreadStatus } from '@longbed/api-client';

import type { StatusLook } from '@/components';

export const MAX_MESSAGE_LENGTH = zSendMessageRequest.shape.body.maxLength ?? undefined;

export const THREAD_STATUS_LOOKS: Record<ThreadStatus, StatusLook> = {
  waiting: { label: 'Waiting', tone: 'accent' },
  answered: { label: 'Answered', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const TOPIC_LABELS: Record<SupportTopic, string> = {
  general: 'General',
  payment: 'Payment',
  driving: 'Driving',
  damage: 'Damage',
  passenger: 'Passenger',
  cannot_pick_up: 'Couldn’t pick up',
  late_step: 'Loaded after a change',
};
