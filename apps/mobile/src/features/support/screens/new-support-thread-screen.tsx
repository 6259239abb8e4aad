import { zodResolver } from '@hookform/resolvers/zod';
import { createSupportThreadMutation, getJobOptions, getSupportThreadQueryKey } from '@longbed/api-client';
import { formatDate } from '@longbed/shared';
import { hashKey, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { isRetryableError } from '@/api/errors';
import { invalidateOperations, queryClient } from '@/api/query-client';
import {
  Banner,
  Button,
  Chip,
  ErrorBanner,
  FieldMessage,
  FormField,
  ItemCard,
  Row,
  Screen,
  Section,
  useIsNarrow,
} from '@/components';
import { useDevice } from '@/device';
import { MAX_MESSAGE_LENGTH } from '@/features/chat/components/composer';
import { PhotoStrip } from '@/features/photos/components/photo-strip';
import { usePhotoUploads } from '@/features/photos/hooks/use-photo-uploads';
import type { ScreenProps } from '@/navigation/routes';
import { useDiscardGuard } from '@/navigation/use-discard-guard';
import { spacing } from '@/theme';

import { ACCOUNT_TOPICS, JOB_TOPICS, topicHints, topics, type SelectableTopic } from '../topics';

const formSchema = z.object({ body: z.string().trim().min(1, 'Tell us what happened.') });

function LinkedJobCard({ jobId }: { jobId: string }) {
  const { data: job } = useQuery(getJobOptions({ path: { job_id: jobId } }));
  return job && <ItemCard sizeTier={job.sizeTier} title={job.itemDescription} subtitle={formatDate(job.createdAt)} />;
}

export function NewSupportThreadScreen({ navigation, route }: ScreenProps<'NewSupportThread'>) {
  const { jobId, topic: requestedTopic } = route.params ?? {};
  const { createUuid } = useDevice();
  const isNarrow = useIsNarrow();
  const offeredTopics = jobId ? JOB_TOPICS : ACCOUNT_TOPICS;
  const [topic, setTopic] = useState(offeredTopics.find((offered) => offered === requestedTopic) ?? 'general');
  const uploads = usePhotoUploads({ purpose: 'message', title: 'Add a photo' });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { body: '' },
  });
  const createThread = useMutation({
    ...createSupportThreadMutation(),
    onSuccess(thread) {
      queryClient.setQueryData(getSupportThreadQueryKey({ path: { thread_id: thread.id } }), thread);
      void invalidateOperations('listSupportThreads');
    },
  });
  const threadId = createThread.data?.id;

  useDiscardGuard((formState.isDirty || uploads.photos.length > 0) && !threadId);

  // In an effect, so that the discard guard is off by the time the screen is replaced.
  useEffect(() => {
    if (threadId) navigation.replace('SupportThread', { threadId });
  }, [navigation, threadId]);

  function selectTopic(selectedTopic: SelectableTopic) {
    setTopic(selectedTopic);
    // The error may be about the previous topic.
    if (createThread.isError && selectedTopic !== topic) createThread.reset();
  }

  const submitForm = handleSubmit(({ body }) => {
    const content = { body, topic, jobId, photoIds: uploads.photoIds };
    // An unchanged retry keeps its id, so a lost response opens no second thread.
    const { id: previousId, ...previousContent } = createThread.variables?.body ?? {};
    const id = previousId && hashKey([previousContent]) === hashKey([content]) ? previousId : createUuid();
    createThread.mutate({ body: { id, ...content } });
  });

  return (
    <Screen
      title="Get help"
      subtitle="A person answers every message"
      footer={
        <>
          {uploads.hasFailed ? (
            <Banner tone="danger" message="A photo didn’t upload. Retry it or remove it." />
          ) : (
            <ErrorBanner
              error={createThread.error}
              onRetry={isRetryableError(createThread.error) ? submitForm : undefined}
            />
          )}
          <Button
            label="Send message"
            disabled={uploads.hasFailed}
            isLoading={createThread.isPending || uploads.isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      {jobId && <LinkedJobCard jobId={jobId} />}
      <Section title="What is it about?">
        <Row style={styles.topics}>
          {offeredTopics.map((offered) => (
            <Chip
              key={offered}
              label={topics[offered].title}
              icon={isNarrow ? undefined : topics[offered].icon}
              isSelected={offered === topic}
              onPress={() => selectTopic(offered)}
            />
          ))}
        </Row>
        <FieldMessage hint={topicHints[topic]} />
      </Section>
      <FormField
        control={control}
        name="body"
        label="Your message"
        placeholder="What happened, and what can we do?"
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <PhotoStrip
        label="Photos"
        photos={uploads.photos}
        onAdd={uploads.add}
        onRemove={uploads.remove}
        onRetry={uploads.retry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ topics: { flexWrap: 'wrap', columnGap: spacing.sm } });
