import { useSyncExternalStore } from 'react';
import { onServerTimeChange, serverNow } from '@/lib/api/serverTime';

const TICK_MS = 30_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  const stopListening = onServerTimeChange(onTick);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** The server's time, to the half minute, so that "12 min ago" stays true on an open screen. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, () => Math.ceil(serverNow() / TICK_MS) * TICK_MS);
}
