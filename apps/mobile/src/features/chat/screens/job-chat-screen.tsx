import { getJobChatOptions, type JobChatResponse } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { getErrorStatus } from '@/api/errors';
import { Banner, EmptyState, IconButton, QueryState, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { Chat, ChatSkeleton } from '../components/chat';

const DRIVER_QUICK_REPLIES = ['On my way', 'I’m outside', 'Running a few minutes late', 'Where should I park?'];

const emptyMessages: Record<JobChatResponse['viewerRole'], string> = {
  customer: 'Share a gate code, where to park, or anything else your driver should know.',
  driver: 'Tap a quick reply to keep your customer posted. Please don’t type while you drive.',
};

export function JobChatScreen({ navigation, route }: ScreenProps<'JobChat'>) {
  const { jobId } = route.params;
  const query = useQuery(getJobChatOptions({ path: { job_id: jobId } }));
  const openSupport = () => navigation.navigate('NewSupportThread', { jobId });

  function renderChat({ viewerRole, counterpartId, isOpen }: JobChatResponse) {
    if (counterpartId === null) {
      return <EmptyState title="No driver yet" message="You can chat here as soon as a driver takes your haul." />;
    }
    return (
      <Chat
        conversation={{ channel: 'job', channelId: jobId }}
        recipientId={counterpartId}
        emptyMessage={isOpen ? emptyMessages[viewerRole] : undefined}
        quickReplies={viewerRole === 'driver' ? DRIVER_QUICK_REPLIES : []}
        isReadOnly={!isOpen}
        notice={
          !isOpen && (
            <Banner
              tone="neutral"
              message="This chat has ended."
              action={{ label: 'Get help', onPress: openSupport }}
            />
          )
        }
      />
    );
  }

  if (getErrorStatus(query.error) === 404) {
    return (
      <Screen title="Chat">
        <EmptyState icon="chatbubbles-outline" title="This chat has ended" message="You’re no longer on this haul." />
      </Screen>
    );
  }

  return (
    <Screen
      title={query.data?.counterpartFirstName || 'Chat'}
      subtitle={query.data?.itemDescription}
      headerRight={<IconButton icon="help-circle-outline" label="Contact support" onPress={openSupport} />}
      maxTitleLineCount={1}
      isScrollable={false}
    >
      <QueryState query={query} skeleton={<ChatSkeleton />}>
        {renderChat}
      </QueryState>
    </Screen>
  );
}
