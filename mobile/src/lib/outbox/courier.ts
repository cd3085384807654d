import { ApiError, hasStatus } from '../api/client';
import { deliver } from './delivery';
import { isWritten, type Delivery, type OutboxItem, type Pending } from './items';
import { Ledger } from './ledger';
import type { Device, OutboxApi } from './ports';
import {
  PATIENCE_MS,
  SWEEP_MS,
  awaitLimit,
  countFailure,
  describeRound,
  hasGivenUp,
  isRefusal,
  laneOf,
  newRound,
  type Round,
} from './rounds';

export interface CourierHost {
  device: Device;
  deviceId: Promise<string>;
  isOnline(): boolean;
  onChange(): void;
  onDelivered(delivery: Delivery): void;
}

/** Sends one account's items. It never holds another account's token. */
export class Courier {
  readonly ledger: Ledger;
  private readonly rounds = new Map<string, Round>();
  private api: OutboxApi | null = null;
  private isClosed = false;
  private cancelTimer = (): void => undefined;
  private cancelSweep = (): void => undefined;

  constructor(
    readonly profileId: string,
    private readonly host: CourierHost,
  ) {
    this.ledger = new Ledger(host.device, profileId, () => this.dispatch());
    this.sweep();
  }

  pending(): Pending[] {
    const conditions = { isOnline: this.host.isOnline(), isSignedIn: this.api !== null };
    return this.ledger
      .oldestFirst()
      .map((item) => ({ item, status: describeRound(item, this.roundOf(item), conditions) }));
  }

  useApi(api: OutboxApi | null): void {
    this.api = api;
    for (const key of this.rounds.keys()) this.endRound(key);
    this.dispatch();
  }

  /** Gives a new round to all that is neither under way nor waiting for a limit to lift. */
  wake(): void {
    for (const [key, { flight, limit }] of this.rounds) {
      if (!flight && !limit) this.endRound(key);
    }
    this.sweep();
  }

  /** Also ends the requests that hang, since the connection that they used is gone. */
  reconnect(): void {
    const now = this.host.device.clock.now();
    for (const [key, { flight, headwayAt }] of this.rounds) {
      if (flight && now - (headwayAt ?? now) >= PATIENCE_MS) this.endRound(key);
    }
    this.wake();
  }

  retry(key: string): void {
    const item = this.ledger.get(key);
    if (!item || this.rounds.get(key)?.flight) return;
    this.endRound(key);
    void this.ledger.amend({ ...item, refusal: undefined });
  }

  close(): void {
    this.isClosed = true;
    this.cancelTimer();
    this.cancelSweep();
    this.useApi(null);
  }

  /** Starts all that is due, and sets the timer for what is not. */
  dispatch(): void {
    if (this.isClosed) return;
    this.endOutdatedRounds();
    const { clock } = this.host.device;
    const now = clock.now();
    const laneFreeAt = new Map<string, number>();
    let nextDue = Infinity;
    for (const item of this.ledger.oldestFirst()) {
      const round = this.roundOf(item);
      if (!this.api || hasGivenUp(item, round)) continue;
      const lane = laneOf(item);
      const freeAt = laneFreeAt.get(lane) ?? 0;
      const dueAt = Math.max(round.notBefore, freeAt);
      if (!round.flight && dueAt <= now) void this.attempt(item, round, this.api);
      if (!round.flight) nextDue = Math.min(nextDue, dueAt);
      if (round.headwayAt !== null) {
        laneFreeAt.set(lane, Math.max(freeAt, round.headwayAt + PATIENCE_MS));
      }
    }
    this.cancelTimer();
    if (nextDue < Infinity) this.cancelTimer = clock.after(nextDue - now, () => this.dispatch());
    this.host.onChange();
  }

  private sweep(): void {
    this.cancelSweep();
    this.cancelSweep = this.host.device.clock.after(SWEEP_MS, () => this.sweep());
    this.ledger.refresh().catch(() => this.dispatch());
  }

  private roundOf({ key, edition }: OutboxItem): Round {
    // The device can be wrong about being offline, so an item is still tried now and then.
    const wait = this.host.isOnline() ? 0 : this.host.device.clock.now() + SWEEP_MS;
    const round = this.rounds.get(key) ?? newRound(edition, wait);
    this.rounds.set(key, round);
    return round;
  }

  private endOutdatedRounds(): void {
    for (const [key, round] of this.rounds) {
      const item = this.ledger.get(key);
      // A burst of taps waits for the request under way, and then sends only the last.
      const isWorthWaiting = item?.kind === 'like' && round.flight !== null;
      if (item?.edition !== round.edition && !isWorthWaiting) this.endRound(key);
    }
  }

  private endRound(key: string): void {
    this.rounds.get(key)?.flight?.abort();
    this.rounds.delete(key);
  }

  private async attempt(item: OutboxItem, round: Round, api: OutboxApi): Promise<void> {
    const { clock } = this.host.device;
    const flight = new AbortController();
    const { signal } = flight;
    Object.assign(round, { flight, limit: null, headwayAt: round.headwayAt ?? clock.now() });
    const onProgress = (progress: number): void => {
      if (progress > round.progress) round.headwayAt = clock.now();
      round.progress = progress;
      this.host.onChange();
    };
    try {
      const delivery = await deliver(item, {
        api,
        signal,
        onProgress,
        now: () => clock.now(),
        deviceId: this.host.deviceId,
        remember: (advanced) => this.ledger.amend(advanced),
      });
      if (!signal.aborted) this.finish(item, delivery);
    } catch (error) {
      if (!signal.aborted) this.takeFailure(item, round, error);
    }
    round.flight = null;
    this.dispatch();
  }

  private finish(item: OutboxItem, delivery: Delivery): void {
    this.host.onDelivered(delivery);
    this.ledger.settle(item.key, item.edition);
  }

  private takeFailure(item: OutboxItem, round: Round, error: unknown): void {
    const now = this.host.device.clock.now();
    if (isRefusal(error) && item.kind !== 'withdrawal') {
      const { message } = error;
      const code = error.body?.code ?? 'refused';
      if (!isWritten(item)) this.finish(item, { kind: 'refusal', item, code, message });
      else if (code === 'withdrawn') this.finish(item, { kind: 'withdrawal', key: item.key });
      else void this.ledger.amend({ ...(this.ledger.get(item.key) ?? item), refusal: message });
    } else if (hasStatus(error, 401)) {
      this.useApi(null);
    } else if (error instanceof ApiError && error.status === 429) {
      awaitLimit(round, error, now);
    } else if (this.host.isOnline()) {
      countFailure(round, now);
    } else {
      round.notBefore = now + SWEEP_MS;
    }
  }
}
