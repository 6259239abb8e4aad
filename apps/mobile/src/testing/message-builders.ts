import type { MessageResponse } from '@longbed/api-client';

export function buildMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  return {
    id: 'message-1',
    threadId: 'thread-1',
    senderId: 'other-user',
    senderFirstName: 'Dana',
    body: 'Hello',
    photos: [],
    sentAt: '2027-01-13T15:00:00Z',
    ...overrides,
  };
}
