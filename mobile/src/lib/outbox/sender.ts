import { ApiError, hasStatus } from '../api/client';
import { toServerTime } from '../api/serverTime';
import { deliver } from './delivery';
import {
  editionId,
  isWritten,
  seriesOf,
  type Delivery,
  type OutboxItem,
  type Pending,
} from './items';
import type { Device, OutboxApi } from './ports';
import {
  STALLED_AFTER_MS,
  SWEEP_MS,
  waitForRateLimit,
  countFailure,
  sendStateOf,
  hasGivenUp,
  isRefusal,
  laneOf,
  newRetryState,
  type RetryState,
} from './retries';
import { StoredQueue } from './storedQueue';

export interface SenderHost {
  device: Device;
  deviceId: Promise<string>;
  isOnline(): boolean;
  onChange(): void;
  onDelivered(delivery: Delivery): void;
}

/** Sends one account's items. It never holds another account's token. */
export class Sender {
  readonly queue: StoredQueue;
  private readonly retryStates = new Map<string, RetryState>();
  private api: OutboxApi | null = null;
  private isClosed = false;
  private cancelTimer = (): void => undefined;
  private cancelSweep = (): void => undefined;

  constructor(
    readonly profileId: string,
    private readonly host: SenderHost,
  ) {
    this.queue = new StoredQueue(host.device, profileId, () => this.dispatch());
    this.sweep();
  }

  pending(): Pending[] {
    const conditions = { isOnline: this.host.isOnline(), isSignedIn: this.api !== null };
    return [...this.queue.editedOnServer(), ...this.queue.oldestFirst()].map((item) => ({
      item,
      status: this.queue.isBeingEdited(item)
        ? { state: 'editing' }
        : sendStateOf(item, this.retryStateOf(item), conditions),
    }));
  }

  setApi(api: OutboxApi | null): void {
    this.api = api;
    for (const key of this.retryStates.keys()) this.resetRetries(key);
    this.dispatch();
  }

  /** Starts the retries afresh, except for items under way or waiting for a limit to lift. */
  wake(): void {
    for (const [key, { request, limit }] of this.retryStates) {
      if (!request && !limit) this.resetRetries(key);
    }
    this.sweep();
  }

  /** Also ends the requests that hang, since the connection that they used is gone. */
  reconnect(): void {
    const now = this.host.device.clock.now();
    for (const [key, { request, lastProgressAt }] of this.retryStates) {
      if (request && now - (lastProgressAt ?? now) >= STALLED_AFTER_MS) this.resetRetries(key);
    }
    this.wake();
  }

  retry(key: string): void {
    const item = this.queue.get(key);
    if (!item || this.retryStates.get(key)?.request) return;
    this.resetRetries(key);
    void this.queue.amend(item, { refusal: undefined });
  }

  close(): void {
    this.isClosed = true;
    this.cancelTimer();
    this.cancelSweep();
    this.setApi(null);
  }

  /** Starts all that is due, and sets the timer for what is not. */
  dispatch(): void {
    if (this.isClosed) return;
    this.resetOutdatedRetries();
    const { clock } = this.host.device;
    const now = clock.now();
    const laneFreeAt = new Map<string, number>();
    let nextDue = Infinity;
    for (const item of this.queue.oldestFirst()) {
      const retryState = this.retryStateOf(item);
      if (!this.api || hasGivenUp(item, retryState) || this.queue.isBeingEdited(item)) continue;
      const lane = laneOf(item);
      const freeAt = laneFreeAt.get(lane) ?? 0;
      const dueAt = Math.max(retryState.notBefore, freeAt);
      if (!retryState.request && dueAt <= now) void this.attempt(item, retryState, this.api);
      if (!retryState.request) nextDue = Math.min(nextDue, dueAt);
      if (retryState.lastProgressAt !== null) {
        laneFreeAt.set(lane, Math.max(freeAt, retryState.lastProgressAt + STALLED_AFTER_MS));
      }
    }
    this.cancelTimer();
    if (nextDue < Infinity) this.cancelTimer = clock.after(nextDue - now, () => this.dispatch());
    this.host.onChange();
  }

  private sweep(): void {
    this.cancelSweep();
    this.cancelSweep = this.host.device.clock.after(SWEEP_MS, () => this.sweep());
    this.queue.refresh().catch(() => this.dispatch());
  }

  private retryStateOf(item: OutboxItem): RetryState {
    // The device can be wrong about being offline, so an item is still tried now and then.
    const wait = this.host.isOnline() ? 0 : this.host.device.clock.now() + SWEEP_MS;
    const retryState = this.retryStates.get(item.key) ?? newRetryState(editionId(item), wait);
    this.retryStates.set(item.key, retryState);
    return retryState;
  }

  private resetOutdatedRetries(): void {
    for (const [key, retryState] of this.retryStates) {
      const item = this.queue.get(key);
      // A burst of taps waits for the request under way, and then sends only the last.
      const isWorthWaiting = item?.kind === 'like' && retryState.request !== null;
      const isReplaced = editionId(item) !== retryState.editionId && !isWorthWaiting;
      if (isReplaced || (item && this.queue.isBeingEdited(item))) this.resetRetries(key);
    }
  }

  private resetRetries(key: string): void {
    this.retryStates.get(key)?.request?.abort();
    this.retryStates.delete(key);
  }

  private async attempt(item: OutboxItem, retryState: RetryState, api: OutboxApi): Promise<void> {
    const { clock } = this.host.device;
    const request = new AbortController();
    const { signal } = request;
    Object.assign(retryState, {
      request,
      limit: null,
      lastProgressAt: retryState.lastProgressAt ?? clock.now(),
    });
    const onProgress = (progress: number): void => {
      if (progress > retryState.progress) retryState.lastProgressAt = clock.now();
      retryState.progress = progress;
      this.host.onChange();
    };
    try {
      const delivery = await deliver(item, {
        api,
        signal,
        onProgress,
        now: () => toServerTime(clock.now()),
        deviceId: this.host.deviceId,
        remember: (progress) => this.queue.amend(item, progress),
      });
      if (!signal.aborted) this.finish(item, delivery);
    } catch (error) {
      if (!signal.aborted) this.handleFailure(item, retryState, error);
    }
    retryState.request = null;
    this.dispatch();
  }

  private finish(item: OutboxItem, delivery: Delivery): void {
    this.host.onDelivered(delivery);
    this.queue.settle(item.key, item.edition, seriesOf(item));
  }

  private handleFailure(item: OutboxItem, retryState: RetryState, error: unknown): void {
    const now = this.host.device.clock.now();
    if (isRefusal(error) && item.kind !== 'withdrawal') {
      const { message } = error;
      const code = error.body?.code ?? 'refused';
      if (!isWritten(item)) this.finish(item, { kind: 'refusal', item, code, message });
      else if (code === 'withdrawn' && item.edition === 0) {
        this.finish(item, { kind: 'withdrawal', key: item.key });
      } else {
        // This attempt is known not to have arrived, so only earlier ones still count as sent.
        const refusal = { code, message, edition: error.body?.edition };
        void this.queue.amend(item, { refusal, sentEdition: item.sentEdition });
      }
    } else if (hasStatus(error, 401)) {
      this.setApi(null);
    } else if (error instanceof ApiError && error.status === 429) {
      waitForRateLimit(retryState, error, now);
    } else if (this.host.isOnline()) {
      countFailure(retryState, now);
    } else {
      retryState.notBefore = now + SWEEP_MS;
    }
  }
}
