import { useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when another tab stores or removes the record with this name. */
export function useOtherTabs(name: string, onChange: () => void): void {
  const hear = useEffectEvent(({ key }: StorageEvent) => {
    if (key?.endsWith(`/${name}`)) onChange();
  });
  useEffect(() => {
    const listening = new AbortController();
    addEventListener('storage', (event) => hear(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);
}
