import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { Outbox, type Pending } from '@/lib/outbox';
import { createOutboxApi } from '@/lib/outbox/api';
import { sweepStrayPhotos } from '@/lib/outbox/records';
import { uploadPhoto } from '@/lib/photos/upload';
import { useConnectivity } from './connectivity';
import { device } from './device';
import { api, useSession, type Session } from './session';

/** The present account's unsent items, oldest first. */
export const usePending = create<{ pending: Pending[] }>(() => ({ pending: [] }));

/** An entry that has not changed stays the same object, so that its row does not render again. */
function publish(latest: Pending[]): void {
  const before = usePending.getState().pending;
  const known = new Map(before.map((entry) => [entry.item, entry]));
  const pending = latest.map((entry) => {
    const twin = known.get(entry.item);
    return twin && shallow(twin.status, entry.status) ? twin : entry;
  });
  if (!shallow(before, pending)) usePending.setState({ pending });
}

export const outbox = new Outbox(device, publish);

function follow({ profile, token }: Session): void {
  outbox.setAccount(profile?.id ?? null, token ? createOutboxApi(api(), uploadPhoto) : null);
}

useSession.subscribe((session, before) => {
  if (session.token !== before.token || session.profile?.id !== before.profile?.id) follow(session);
});

useConnectivity.subscribe(({ isOnline, isForeground }, before) => {
  outbox.setOnline(isOnline);
  if (isForeground && !before.isForeground) outbox.wake();
});

outbox.setOnline(useConnectivity.getState().isOnline);
follow(useSession.getState());
void sweepStrayPhotos(device);
