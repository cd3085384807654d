import type { TakenList } from '@nature-guide/contract';
import { queryOptions } from '@tanstack/react-query';
import { showToast } from './toast';
import { outbox } from './outbox';
import { accountSaver, queryClient, read } from './queries';

export const takenQuery = queryOptions({
  queryKey: ['taken'],
  queryFn: async () => (await read<TakenList>('/taken')).taken,
  persister: accountSaver.persisterFn,
});

export function refetchTaken(): void {
  void queryClient.invalidateQueries({ queryKey: takenQuery.queryKey });
}

/** Shows what became of the marks that the queue has sent. */
export function followTakenMarks(): void {
  outbox.onDelivered((delivery) => {
    if (delivery.kind === 'taken') {
      const { taken } = delivery;
      // With no list yet, one row must not pass for the whole of it.
      queryClient.setQueryData(
        takenQuery.queryKey,
        (rows) => rows && [taken, ...rows.filter(({ outing }) => outing.id !== taken.outing.id)],
      );
      refetchTaken();
    } else if (delivery.kind === 'refusal' && delivery.item.kind === 'taken') {
      showToast(delivery.message, delivery.code === 'already_taken' ? 'info' : 'problem');
      refetchTaken();
    }
  });
}
