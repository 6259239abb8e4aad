import type { JobResponse } from '@longbed/api-client';
import { formatPrice } from '@longbed/shared';

import { Button } from '@/components';

import type { JobActions } from '../hooks/use-job-actions';

export function CancelButton({ job, actions }: { job: JobResponse; actions: JobActions }) {
  const cost = job.cancellationFeeCents > 0 ? `${formatPrice(job.cancellationFeeCents)} fee` : 'no charge';

  return (
    <Button
      label={`Cancel · ${cost}`}
      variant="outline"
      isLoading={actions.pendingAction === 'cancel'}
      onPress={() => actions.runAction('cancel')}
    />
  );
}
