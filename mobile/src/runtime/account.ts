import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { createClient, type TokenRefusalHandler } from '@/lib/api/client';
import { Api } from '@/lib/api/endpoints';
import { isPublicKey } from '@/lib/api/queryKeys';
import { isOnItsWay, Outbox } from '@/lib/outbox';
import { newKey } from '@/lib/outbox/records';
import { SavedCopies } from '@/lib/storage/savedCopies';
import { useConnectivity } from '@/store/connectivity';
import { createPendingStore, setPending } from '@/store/pending';
import { createScreenStore } from '@/store/screen';
import { showDelivery } from './deliveries';
import type { AppDevice } from './device';
import { Drafts } from './drafts';
import { LiveCache } from './liveCache';
import { createQueryClient } from './queryClient';
import { ReplyNotifications } from './replyNotifications';
import { UnreadReplies } from './unreadReplies';
import { Walks } from './walks';

/** The id of the account that is open while nobody is signed in. */
export const GUEST = 'guest';

const PERSONAL_QUERIES: QueryFilters = { predicate: ({ queryKey }) => !isPublicKey(queryKey) };

export function createApi(
  device: AppDevice,
  token: string | null,
  onTokenRefused?: TokenRefusalHandler,
): Api {
  return new Api(createClient({ baseUrl: device.serverOrigin, token, onTokenRefused }), device);
}

interface AccountOptions {
  /** A profile's id, or GUEST. */
  id: string;
  token: string | null;
  onTokenRefused?: TokenRefusalHandler;
  /** The guest who has just signed in to this account, and keeps their place and their drafts. */
  guest?: Account;
}

/**
 * All that the app holds for one person, a guest included. Nothing in it is ever reset: when
 * someone else takes over, it is closed and another is opened.
 */
export class Account {
  readonly id: string;
  /** Screens are mounted afresh when this changes, which drops whatever they held. */
  readonly screenKey: string;
  readonly screen = createScreenStore();
  readonly queryClient: QueryClient;
  readonly liveCache: LiveCache;
  readonly savedCopies: SavedCopies;
  readonly unreadReplies: UnreadReplies;
  /** Null for a guest, and on the web. */
  readonly notifications: ReplyNotifications | null;
  readonly walks: Walks;
  readonly drafts: Drafts;
  readonly outbox: Outbox;
  readonly pending = createPendingStore();
  private readonly onTokenRefused?: TokenRefusalHandler;
  private readonly stopWatchingConnectivity: () => void;
  private signedApi: Api;
  private hasHandedOverCache = false;

  constructor(
    readonly device: AppDevice,
    { id, token, onTokenRefused, guest }: AccountOptions,
  ) {
    this.id = id;
    this.screenKey = guest?.screenKey ?? newKey();
    this.queryClient = guest?.handOverCache() ?? createQueryClient();
    this.liveCache = new LiveCache(this.queryClient, id);
    this.savedCopies = new SavedCopies(device, id);
    this.unreadReplies = new UnreadReplies(this.queryClient, this.savedCopies);
    if (!this.isGuest) void this.unreadReplies.restore();
    const notifier = this.isGuest ? null : device.notifier;
    this.notifications = notifier && new ReplyNotifications(notifier, this.savedCopies);
    this.walks = new Walks(this.savedCopies, guest?.walks);

    this.drafts = new Drafts(device.storage, id);
    // A draft that cannot be moved stays the guest's.
    if (guest) this.drafts.takeOver(guest.drafts).catch(() => undefined);

    this.outbox = new Outbox(device, (pending) => setPending(this.pending, pending));
    this.outbox.onDelivered((delivery) => showDelivery(this, delivery));
    this.outbox.setOnline(useConnectivity.getState().isOnline);
    this.stopWatchingConnectivity = useConnectivity.subscribe((now, before) => {
      this.outbox.setOnline(now.isOnline);
      if (now.isForeground && !before.isForeground) this.outbox.wake();
    });

    this.onTokenRefused = onTokenRefused;
    this.signedApi = this.connect(token);
  }

  get isGuest(): boolean {
    return this.id === GUEST;
  }

  /** The server, as this account. Read it at each use, since a new token replaces it. */
  get api(): Api {
    return this.signedApi;
  }

  /** After a 401 the account stays open with no token, and its queue waits for a new one. */
  setToken(token: string | null): void {
    this.signedApi = this.connect(token);
  }

  /** Tries all that is queued, and resolves once each item is sent or has to wait. */
  async sendQueue(): Promise<void> {
    this.outbox.wake();
    await this.outbox.idle();
    while (this.pending.getState().pending.some(isOnItsWay)) {
      await new Promise<void>((resolve) => {
        const stop = this.pending.subscribe(() => resolve(stop()));
      });
    }
    await this.outbox.idle();
  }

  /** Stops all its work and empties its memory. Once this resolves, it writes nothing more. */
  async close(): Promise<void> {
    this.stopWatchingConnectivity();
    this.screen.getState().confirmation?.answer(false);
    this.screen.setState(this.screen.getInitialState());
    this.drafts.close();
    if (!this.hasHandedOverCache) this.queryClient.clear();
    await Promise.all([this.outbox.close(), this.savedCopies.close(), this.notifications?.close()]);
  }

  private connect(token: string | null): Api {
    const api = createApi(this.device, token, this.onTokenRefused);
    if (!this.isGuest) this.outbox.setAccount(this.id, token ? api : null);
    return api;
  }

  /** What a guest saw is public, so it stays on screen until it is fetched again as the account. */
  private handOverCache(): QueryClient {
    this.hasHandedOverCache = true;
    void this.queryClient.cancelQueries(PERSONAL_QUERIES);
    void this.queryClient.invalidateQueries({ ...PERSONAL_QUERIES, refetchType: 'none' });
    return this.queryClient;
  }
}
