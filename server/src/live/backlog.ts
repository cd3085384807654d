import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

export interface Pace {
  batchSize: number;
  /** From the end of one batch to the start of the next, so a slow batch never meets another. */
  pauseMs: number;
}

/** Work that can wait its turn. An item that is added again while it waits is done once. */
export class Backlog<Item> {
  readonly #waiting = new Set<Item>();
  readonly #pace: Pace;
  readonly #flush: (batch: Item[]) => Promise<void>;
  #isDraining = false;

  /** `flush` deals with its own failures. */
  constructor(pace: Pace, flush: (batch: Item[]) => Promise<void>) {
    this.#pace = pace;
    this.#flush = flush;
  }

  add(items: Iterable<Item>): void {
    for (const item of items) this.#waiting.add(item);
    if (!this.#isDraining) void this.#drain();
  }

  async #drain(): Promise<void> {
    this.#isDraining = true;
    await nextTurn();
    while (this.#waiting.size > 0) {
      await this.#flush(this.#takeBatch());
      await sleep(this.#pace.pauseMs, undefined, { ref: false });
    }
    this.#isDraining = false;
  }

  #takeBatch(): Item[] {
    const batch: Item[] = [];
    for (const item of this.#waiting) {
      this.#waiting.delete(item);
      if (batch.push(item) === this.#pace.batchSize) break;
    }
    return batch;
  }
}
