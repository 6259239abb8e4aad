import { createOpsThread, type OpsJob } from '@longbed/api-client';
import { useController } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';

import { ActionDialog, Button, ChoiceField, TextArea } from '@/components';
import { MAX_MESSAGE_LENGTH } from '@/features/support/thread-labels';
import { getPersonName } from '@/format';

import { listJobDrivers } from './job-drivers';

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
    ...Object.fromEntries(
      listJobDrivers(job).map((driver) => [
        driver.id,
        `${getPersonName(driver)} (${driver.id === job.driver?.id ? 'driver' : 'earlier driver'})`,
      ]),
    ),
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
