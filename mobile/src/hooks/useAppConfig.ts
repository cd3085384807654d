import type { AppConfig, DistanceUnit } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import { useAccount } from './useAccount';

/** Undefined until the server has been reached once. Unless `enabled`, it waits for another caller. */
export function useAppConfig({ enabled = true } = {}): AppConfig | undefined {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: () => account.api.getConfig(),
    persister: account.savedCopies.persister(),
    gcTime: Infinity,
    enabled,
  }).data;
}

export function useDistanceUnit(): DistanceUnit {
  return useAppConfig()?.region.distanceUnit ?? 'kilometers';
}
