import { getSupportThreadOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner, QueryState, Screen } from '@/components';
import { Chat, ChatSkeleton } from '@/features/chat/components/chat';
import type { ScreenProps } from '@/navigation/routes';

import { ProofPhotos } from '../components/proof-photos';
import { ThreadHeader } from '../components/thread-header';
import { topics } from '../topics';

export function SupportThreadScreen({ route }: ScreenProps<'SupportThread'>) {
  const { threadId } = route.params;
  const query = useQuery(getSupportThreadOptions({ path: { thread_id: threadId } }));
  // On a small phone the keyboard leaves room for either the header or the messages.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const agentName = query.data?.agentFirstName;

  return (
    <Screen
      title={query.data?.job ? topics[query.data.topic].title : 'Support'}
      subtitle={agentName ? `${agentName} is helping you` : 'A person answers every message'}
      header={query.data && !isKeyboardVisible && <ThreadHeader thread={query.data} />}
      isScrollable={false}
    >
      <QueryState query={query} skeleton={<ChatSkeleton />}>
        {(thread) => (
          <Chat
            conversation={{ channel: 'support', channelId: threadId }}
            emptyMessage="Tell us what happened."
            listHeader={<ProofPhotos thread={thread} />}
            notice={
              thread.status === 'closed' && (
                <Banner tone="neutral" message="This conversation is closed. Reply to reopen it." />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
