import type { Clock, KeyValueStorage, PhotoFiles } from '../ports';

/** Time that passes only when told to. */
export class ManualClock implements Clock {
  private timers = new Set<{ at: number; run: () => void }>();

  constructor(public time = Date.now()) {}

  now = () => this.time;

  after = (milliseconds: number, run: () => void) => {
    const timer = { at: this.time + milliseconds, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs the timers that fall due in their order, and `settle` after each. */
  async pass(milliseconds: number, settle: () => Promise<void>) {
    const end = this.time + milliseconds;
    for (;;) {
      await settle();
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.timers.delete(next);
      this.time = Math.max(this.time, next.at);
      next.run();
    }
    this.time = end;
  }
}

/** What outlasts the app's process. */
export class Disk {
  readonly records = new Map<string, string>();
  readonly photos = new Map<string, Blob>();
  isFull = false;
}

/** One run of the app. Once it is dead, none of its calls ends and none of its timers fires. */
export class Process {
  /** The number of writes that it lives to make. */
  writesLeft = Infinity;

  constructor(
    private readonly disk: Disk,
    private readonly time: ManualClock,
  ) {}

  get isDead() {
    return this.writesLeft <= 0;
  }

  readonly clock: Clock = {
    now: () => this.time.now(),
    after: (milliseconds, run) => this.time.after(milliseconds, () => this.isDead || run()),
  };

  readonly storage: KeyValueStorage = {
    getAllKeys: () => this.call(() => [...this.disk.records.keys()]),
    getItem: (key) => this.call(() => this.disk.records.get(key) ?? null),
    removeItem: (key) => this.write(() => this.disk.records.delete(key)),
    setItem: (key, value) =>
      this.write(() => {
        if (this.disk.isFull) throw new Error('The disk is full.');
        this.disk.records.set(key, value);
      }),
  };

  readonly photos: PhotoFiles = {
    names: () => this.call(() => [...this.disk.photos.keys()]),
    remove: (name) => this.write(() => this.disk.photos.delete(name)),
  };

  async call<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const never = new Promise<never>(() => undefined);
    if (this.isDead) return never;
    try {
      return await work();
    } finally {
      if (this.isDead) await never;
    }
  }

  private write(work: () => unknown) {
    return this.call(() => {
      work();
      this.writesLeft -= 1;
    });
  }
}
