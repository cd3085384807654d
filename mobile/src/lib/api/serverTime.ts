import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../outbox/ports';
import { readState, writeState } from '../storage/storedState';

const STORAGE_KEY = 'server-time';
/** A Date header is cut to the second, and a busy server lets it lag. */
const TOLERANCE_MS = 5000;

interface Offset {
  /** How far the server's clock is ahead of the device's. */
  offsetMs: number;
}

const offset = createStore<Offset>(() => ({ offsetMs: 0 }));
let keptIn: KeyValueStorage | null = null;

export function toServerTime(deviceTime: number): number {
  return deviceTime + offset.getState().offsetMs;
}

/** The time for all that is shown or sent. A phone's own clock may be days out. */
export function serverNow(): number {
  return toServerTime(Date.now());
}

export function onServerTimeChange(listener: () => void): () => void {
  return offset.subscribe(listener);
}

/** Reads the offset of the last run, for a start with no signal, and stores each later one. */
export async function restoreServerTime(storage: KeyValueStorage): Promise<void> {
  keptIn = storage;
  offset.setState((await readState<Offset>(storage, STORAGE_KEY)) ?? offset.getInitialState());
}

/**
 * Takes in the Date header of an answer. It was stamped between `askedAt` and now, so however slow
 * the answer was, it corrects only a clock that puts it outside that span.
 */
export function learnServerTime(dateHeader: string, askedAt: number): void {
  const stamped = Date.parse(dateHeader);
  const isOutside =
    stamped < toServerTime(askedAt) - TOLERANCE_MS || stamped > serverNow() + TOLERANCE_MS;
  if (!isOutside) return;
  offset.setState({ offsetMs: Math.round(stamped - (askedAt + Date.now()) / 2) });
  // Without the record, the next run learns it from its first answer.
  if (keptIn) writeState(keptIn, STORAGE_KEY, offset.getState()).catch(() => undefined);
}
