import { getReceipt, getReceiptQueryKey, type JobSummary } from '@longbed/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

/** Every change to a job's money raises its version, so the version is part of the key. */
export function useReceipt({ id, version }: Pick<JobSummary, 'id' | 'version'>) {
  const path = { job_id: id };

  return useQuery({
    queryKey: [...getReceiptQueryKey({ path }), version],
    queryFn: async ({ signal }) => (await getReceipt({ path, signal })).data,
    placeholderData: keepPreviousData,
  });
}
