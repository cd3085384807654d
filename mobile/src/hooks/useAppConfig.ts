import type { AppConfig } from '@nature-guide/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { EVERYONE } from '@/lib/api/savedQueries';
import { publicSaver, read } from '@/store/queries';

export const appConfigQuery = queryOptions({
  queryKey: [EVERYONE, 'config'],
  queryFn: () => read<AppConfig>('/config'),
  persister: publicSaver.persisterFn,
  gcTime: Infinity,
});

/** Undefined until the server has been reached once. */
export function useAppConfig(): AppConfig | undefined {
  return useQuery(appConfigQuery).data;
}
