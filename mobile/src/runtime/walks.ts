import { createStore } from 'zustand/vanilla';
import { canResume, NEW_WALK, type Walk } from '@/lib/guide/walk';
import type { SavedCopies } from '@/lib/storage/savedCopies';

const COPY_NAME = 'walks';
const VERSION = 1;

type WalksByOuting = Record<string, Walk>;

/** An account's progress on the outings that it has begun. It stays on the device. */
export class Walks {
  /** Null until the stored ones have been read. */
  readonly store = createStore<{ walks: WalksByOuting | null }>(() => ({ walks: null }));
  readonly restored: Promise<void>;

  /** A guest who signs in, as to post from the trail, walks on with no pause. */
  constructor(
    private readonly savedCopies: SavedCopies,
    guest?: Walks,
  ) {
    const taken = guest?.store.getState().walks;
    this.restored = taken
      ? this.save(taken)
      : this.read()
          .catch(() => ({}))
          .then((walks) => this.store.setState({ walks }));
  }

  async update(outingId: string, change: (walk: Walk) => Walk): Promise<void> {
    const { walks } = this.store.getState();
    if (walks) await this.save({ ...walks, [outingId]: change(walks[outingId] ?? NEW_WALK) });
  }

  async forget(outingId: string): Promise<void> {
    const { [outingId]: forgotten, ...others } = this.store.getState().walks ?? {};
    if (forgotten) await this.save(others);
  }

  /** A walk that is over is kept only for as long as its screen is open. */
  async leave(outingId: string): Promise<void> {
    const walk = this.store.getState().walks?.[outingId];
    if (walk && !canResume(walk)) await this.forget(outingId);
  }

  private async read(): Promise<WalksByOuting> {
    const stored = JSON.parse((await this.savedCopies.read(COPY_NAME)) ?? '{}');
    return stored.version === VERSION ? stored.walks : {};
  }

  private save(walks: WalksByOuting): Promise<void> {
    this.store.setState({ walks });
    const isEmpty = Object.keys(walks).length === 0;
    const text = isEmpty ? null : JSON.stringify({ version: VERSION, walks });
    return this.savedCopies.write(COPY_NAME, text);
  }
}
