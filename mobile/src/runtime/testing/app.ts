import axios from 'axios';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { Disk, Process } from '@/lib/outbox/testing/hardware';
import { Phone } from '@/lib/outbox/testing/phone';
import { useConnectivity } from '@/store/connectivity';
import { endProcess } from '@/testing/session';
import type { AppDevice } from '../device';
import { followServer } from '../liveConnection';
import { currentAccount, openStoredAccount } from '../session';
import { TestNotifier } from './notifier';

/** Unlike a phone's socket, this one throws an error that nobody listens for. */
class PhoneSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
}

/**
 * The whole app but its screens, against a real server, on a device that lives in memory. Only one
 * runs at a time, and it quits when its test ends.
 */
export class TestApp extends Phone {
  readonly process = new Process(this.disk, this.clock);
  readonly largeFiles = new Disk();
  readonly notifier = new TestNotifier();
  readonly device: AppDevice;
  private stopFollowing?: () => void;

  constructor(serverOrigin: string) {
    super(serverOrigin);
    const { storage, photos, clock } = this.process;
    this.device = {
      serverOrigin,
      storage,
      largeStorage: new Process(this.largeFiles, this.clock).storage,
      photos: {
        ...photos,
        uri: async (name) => (this.disk.photos.has(name) ? name : null),
        part: async (name) => this.disk.photos.get(name) ?? null,
      },
      clock,
      notifier: this.notifier,
      clearImageCache: vi.fn(async () => undefined),
    };
    vi.stubGlobal('WebSocket', PhoneSocket);
    vi.stubGlobal('requestAnimationFrame', setImmediate);
    onTestFinished(() => this.quit());
  }

  get account() {
    return currentAccount();
  }

  /** All that is on the device, as one text. */
  get stored() {
    const { records, photos } = this.disk;
    return JSON.stringify([...records, ...this.largeFiles.records, ...photos.keys()]);
  }

  /** Opens the stored account and no socket, as a background task does. */
  async open({ isOnline = true } = {}) {
    await this.quit();
    axios.defaults.adapter = this.network.adapter;
    this.setOnline(isOnline);
    return openStoredAccount(this.device);
  }

  /** Starts the app, or restarts it. */
  async start(options?: { isOnline?: boolean }) {
    const account = await this.open(options);
    this.stopFollowing = followServer();
    return account;
  }

  setOnline(isOnline: boolean) {
    this.network.fateOf = () => (isOnline ? 'pass' : 'drop');
    useConnectivity.setState({ isOnline });
  }

  untilLive() {
    return this.until(() => expect(useConnectivity.getState().stream).toBe('live'));
  }

  /** Tries `check` until it no longer throws. */
  until(check: () => unknown) {
    return vi.waitFor(check, { timeout: 30_000, interval: 10 });
  }

  /** Waits for a question to be asked, answers it, and gives it. */
  async answer(confirmed: boolean) {
    const { screen } = this.account;
    await this.until(() => expect(screen.getState().confirmation).not.toBeNull());
    const question = screen.getState().confirmation!;
    question.answer(confirmed);
    return question;
  }

  async quit() {
    this.stopFollowing?.();
    this.stopFollowing = undefined;
    await endProcess();
  }
}
