import { useDevice } from '@/device';
import { useCurrentUser } from '@/session/session-store';

import { getChatDraftStore } from '../draft-store';

export function useChatDraftStore(): ReturnType<typeof getChatDraftStore> {
  return getChatDraftStore(useDevice(), useCurrentUser().id);
}
