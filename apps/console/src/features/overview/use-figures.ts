import { getOpsFiguresOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

const FIGURES_REFETCH_INTERVAL_MS = 30_000;

export function useFigures() {
  return useQuery({ ...getOpsFiguresOptions(), refetchInterval: FIGURES_REFETCH_INTERVAL_MS });
}
