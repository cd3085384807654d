import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Pending } from '@/lib/outbox';

/** An account's unsent items, oldest first. */
export type PendingStore = StoreApi<{ pending: Pending[] }>;

export function createPendingStore(): PendingStore {
  return createStore(() => ({ pending: [] as Pending[] }));
}

/** An entry that has not changed stays the same object, so that its row does not render again. */
export function setPending(store: PendingStore, latest: Pending[]): void {
  const before = store.getState().pending;
  const known = new Map(before.map((entry) => [entry.item, entry]));
  const pending = latest.map((entry) => {
    const earlier = known.get(entry.item);
    return earlier && shallow(earlier.status, entry.status) ? earlier : entry;
  });
  if (!shallow(before, pending)) store.setState({ pending });
}
