import sharp from 'sharp';
import { Drafts } from '@/runtime/drafts';
import { createClient } from '../../api/client';
import { Api } from '../../api/endpoints';
import type {
  AttachedPhoto,
  CommentContent,
  Delivery,
  Pending,
  PostContent,
  PostItem,
} from '../items';
import { Outbox } from '../outbox';
import { newPhotoName } from '../records';
import { Disk, ManualClock, Process } from './hardware';
import { Network } from './network';

export interface Account {
  id: string;
  token: string | null;
}

export function postOf(text: string, photos: AttachedPhoto[] = []): PostContent {
  return {
    text,
    photos,
    isQuestion: false,
    outing: null,
    species: null,
    seenOn: null,
    hidePlace: false,
  };
}

export function commentOf(
  postId: string,
  text: string,
  photos: AttachedPhoto[] = [],
): CommentContent {
  return { postId, text, photos, isAnswer: false, species: null };
}

/** A device on which the real outbox runs against a real server. */
export class Phone {
  readonly disk = new Disk();
  readonly clock = new ManualClock();
  readonly network = new Network(this.clock);

  constructor(readonly serverUrl: string) {}

  /** Starts the app, or another browser tab of it. */
  async launch(account: Account, { isOnline = true } = {}) {
    const app = new RunningApp(this);
    app.outbox.setOnline(isOnline);
    app.signIn(account);
    await this.settle();
    return app;
  }

  settle = () => this.network.settle();

  wait = (seconds: number) => this.clock.pass(seconds * 1000, this.settle);

  /** Its width tells it from other photos once it is on the server. */
  async takePhoto(width: number): Promise<AttachedPhoto> {
    const name = newPhotoName(this.clock.now(), 'jpg');
    const create = { width, height: 8, channels: 3 as const, background: 'teal' };
    const bytes = await sharp({ create }).jpeg().toBuffer();
    this.disk.photos.set(name, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }));
    return { name, width, height: 8, description: `${width} wide` };
  }
}

class RunningApp {
  readonly process: Process;
  readonly outbox: Outbox;
  readonly deliveries: Delivery[] = [];
  pending: Pending[] = [];
  drafts!: Drafts;

  constructor(private readonly phone: Phone) {
    this.process = new Process(phone.disk, phone.clock);
    this.outbox = new Outbox(this.process, (pending) => (this.pending = pending));
    this.outbox.onDelivered((delivery) => this.deliveries.push(delivery));
  }

  get device() {
    return this.process;
  }

  get states() {
    return this.pending.map(({ status }) => status.state);
  }

  get firstPost() {
    return this.pending.find(({ item }) => item.kind === 'post')?.item as PostItem;
  }

  signIn({ id, token }: Account) {
    const { serverUrl, network, disk } = this.phone;
    const client = createClient({ baseUrl: serverUrl, token });
    client.defaults.adapter = (config) => this.process.call(() => network.adapter(config));
    const photos = { part: async (name: string) => disk.photos.get(name) ?? null };
    const api = new Api(client, { photos, clock: this.process.clock });
    this.drafts = new Drafts(this.process.storage, id);
    this.outbox.setAccount(id, token ? api : null);
  }

  kill() {
    this.process.writesLeft = 0;
  }
}
