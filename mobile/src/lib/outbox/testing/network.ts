import {
  AxiosError,
  CanceledError,
  getAdapter,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Clock } from '../ports';

/** `hold` leaves the request on its way, for the test to end later. */
export type Fate = 'pass' | 'drop' | 'lose reply' | 'error 503' | 'login page' | 'hold';

export interface Request {
  /** Such as "POST /posts". */
  route: string;
  body: Record<string, unknown>;
  /** A held request can reach the server long after its sender gave up. */
  end(fate: Exclude<Fate, 'hold'>): Promise<void>;
  reportProgress(fraction: number): void;
}

const send = getAdapter('http');

/** The way between the app and the real server, with its faults in the test's hands. */
export class Network {
  fateOf: (request: Request) => Fate = () => 'pass';
  readonly held: Request[] = [];
  readonly log: Request[] = [];
  private readonly underWay = new Set<Promise<void>>();

  constructor(private readonly clock: Clock) {}

  count(route: string) {
    return this.log.filter((request) => request.route === route).length;
  }

  /** Resolves when nothing more can happen until time passes or a held request is ended. */
  settle = async () => {
    do {
      await Promise.all(this.underWay);
      await new Promise(setImmediate);
    } while (this.underWay.size > 0);
  };

  adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const fail = (code: string) => reject(new AxiosError(code, code, config));
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      if (config.timeout) this.clock.after(config.timeout, () => fail('ETIMEDOUT'));

      const carry = async (fate: Fate) => {
        if (fate === 'drop') return fail('ERR_NETWORK');
        if (fate === 'login page') return resolve(page(200, config));
        if (fate === 'error 503') {
          return reject(new AxiosError('503', undefined, config, null, page(503, config)));
        }
        const bare = { ...config, signal: undefined, timeout: 0, onUploadProgress: undefined };
        const reply = send({ ...bare, proxy: false });
        await reply.catch(() => undefined);
        if (fate === 'lose reply') fail('ERR_NETWORK');
        else reply.then(resolve, reject);
      };

      const request: Request = {
        route: `${config.method?.toUpperCase()} ${config.url}`,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
        reportProgress: (progress) =>
          config.onUploadProgress?.({ progress, loaded: 0, bytes: 0, lengthComputable: true }),
        end: (fate) => {
          if (this.held.includes(request)) this.held.splice(this.held.indexOf(request), 1);
          const trip: Promise<void> = carry(fate).finally(() => this.underWay.delete(trip));
          this.underWay.add(trip);
          return this.settle();
        },
      };
      this.log.push(request);
      const fate = this.fateOf(request);
      if (fate === 'hold') this.held.push(request);
      else void request.end(fate);
    });
}

function page(status: number, config: InternalAxiosRequestConfig): AxiosResponse {
  const headers = { 'content-type': 'text/html' };
  return { status, statusText: '', headers, config, data: '<h1>Not the server</h1>' };
}
