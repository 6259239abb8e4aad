import { createOpsThread, listOpsThreadsOptions, type OpsJob } from '@longbed/api-client';
import { joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';

import {
  ActionDialog,
  Button,
  Card,
  ChoiceField,
  LinkRow,
  Pill,
  QueryState,
  Skeleton,
  Stack,
  Text,
  TextArea,
} from '@/components';
import { MAX_MESSAGE_LENGTH, THREAD_STATUS_LOOKS, TOPIC_LABELS } from '@/features/support/thread-labels';
import { getPersonName } from '@/format';

const threadSchema = z.object({ userId: z.string(), body: z.string().trim().min(1, 'Write a message.') });

function MessageField() {
  const { field, fieldState } = useController({ name: 'body' });
  return (
    <TextArea label="Message" rows={4} maxLength={MAX_MESSAGE_LENGTH} error={fieldState.error?.message} {...field} />
  );
}

export function OpenThreadDialog({ job }: { job: OpsJob }) {
  const navigate = useNavigate();
  const recipientLabels = {
    [job.customer.id]: `${getPersonName(job.customer)} (customer)`,
    ...(job.driver && { [job.driver.id]: `${getPersonName(job.driver)} (driver)` }),
  };

  return (
    <ActionDialog
      trigger={<Button>Open support thread</Button>}
      title="Open a support thread"
      description="They get your message in the app, linked to this job."
      schema={threadSchema}
      defaultValues={{ userId: job.customer.id, body: '' }}
      confirmLabel="Send message"
      successMessage="Message sent"
      onConfirm={async (values, id) => {
        const { data: thread } = await createOpsThread({ body: { id, jobId: job.id, ...values } });
        void navigate(`/support/${thread.id}?status=answered`);
      }}
    >
      <ChoiceField name="userId" label="To" optionLabels={recipientLabels} />
      <MessageField />
    </ActionDialog>
  );
}

export function JobThreadsCard({ jobId }: { jobId: string }) {
  const query = useQuery(listOpsThreadsOptions({ query: { jobId } }));

  return (
    <Card title="Support threads">
      <QueryState query={query} skeleton={<Skeleton height={44} />}>
        {({ items }) => (
          <Stack gap={0}>
            {items.length === 0 && <Text tone="neutral">Nobody has contacted support about this job.</Text>}
            {items.map((thread) => (
              <LinkRow
                key={thread.id}
                to={`/support/${thread.id}?status=${thread.status}`}
                title={joinDetails(getPersonName(thread.user), TOPIC_LABELS[thread.topic])}
                caption={thread.lastMessagePreview}
                trailing={<Pill {...THREAD_STATUS_LOOKS[thread.status]} />}
              />
            ))}
          </Stack>
        )}
      </QueryState>
    </Card>
  );
}
