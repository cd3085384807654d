import { yearOf, type YearList } from '@nature-guide/contract';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { yearListQuery } from '@/runtime/yearList';
import { useSession } from '@/store/session';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { useToday } from './useToday';

export function useYearList(year: number): UseQueryResult<YearList> {
  const account = useAccount();
  const enabled = useSession(({ token }) => token !== null) && !account.isGuest;
  return useQuery({ ...yearListQuery(account, year), enabled });
}

/** This year and each earlier one that has a list. Asking keeps all those lists on the device. */
export function useListedYears(): [number, ...number[]] {
  const account = useAccount();
  const now = useNow();
  const thisYear = yearOf(useToday() ?? new Date(now).toISOString());
  const { data, isEnabled } = useYearList(thisYear);
  const earlier = data?.years.filter((year) => year !== thisYear) ?? [];
  useQueries({
    queries: earlier.map((year) => ({ ...yearListQuery(account, year), enabled: isEnabled })),
  });
  return [thisYear, ...earlier];
}
