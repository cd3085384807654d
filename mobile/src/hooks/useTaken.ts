import { ALREADY_TAKEN_MESSAGE, type TakenOuting } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import { serverNow } from '@/lib/api/serverTime';
import { isTakenOn, withWaitingMarks } from '@/lib/catalog/taken';
import { CANNOT_SAVE } from '@/lib/outbox';
import { withAccount } from '@/runtime/signInGate';
import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { useAccount } from './useAccount';
import { useAppConfig } from './useAppConfig';
import { useOutings } from './useCatalog';
import { useNow } from './useNow';
import { usePendingTakenMarks } from './useOutbox';

interface TakenResult {
  /** Undefined while nothing is known yet, and for a guest. */
  taken: TakenOuting[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The account's taken outings, the most recent first, with the marks that wait to be sent. */
export function useTaken(): TakenResult {
  const account = useAccount();
  const isSignedIn = useSession(({ token }) => token !== null);
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.taken,
    queryFn: () => account.api.getTaken(),
    persister: account.savedCopies.persister(),
    enabled: isSignedIn,
  });
  const marks = usePendingTakenMarks();
  const outings = useOutings().data ?? [];
  const timeZone = useAppConfig()?.region.timeZone;
  const hasMarks = timeZone && marks.length > 0;
  return {
    taken: hasMarks ? withWaitingMarks(data ?? [], marks, outings, timeZone) : data,
    error,
    refetch,
  };
}

/** "Mark as taken" for one outing. The server has the last word on whether today is used. */
export function useTakenMark(outingId: string): {
  record: TakenOuting | undefined;
  isTakenToday: boolean;
  mark: () => void;
} {
  const record = useTaken().taken?.find(({ outing }) => outing.id === outingId);
  const timeZone = useAppConfig()?.region.timeZone;

  const isTakenAt = (moment: number): boolean =>
    timeZone !== undefined && isTakenOn(record, moment, timeZone);
  const isTakenToday = isTakenAt(useNow());

  const mark = (): void =>
    withAccount('taken', async ({ outbox }) => {
      if (isTakenAt(serverNow())) return showToast(ALREADY_TAKEN_MESSAGE, 'info');
      const { isOnline } = useConnectivity.getState();
      await outbox.addTakenMark(outingId).then(
        () =>
          showToast(
            isOnline
              ? 'Marked as taken'
              : 'Marked as taken. We will send it when you are back online.',
          ),
        () => showToast(CANNOT_SAVE, 'problem'),
      );
    });
  return { record, isTakenToday, mark };
}
