import { once } from 'node:events';
import type { StreamEvent } from '@nature-guide/contract';
import { WebSocket } from 'ws';

type HeaderMap = Record<string, string>;
type EventOf<Type> = Extract<StreamEvent, { type: Type }>;

export interface Answer<Body = ReturnType<typeof JSON.parse>> {
  status: number;
  headers: Headers;
  /** Parsed JSON, text, or a Buffer for a picture. */
  body: Body;
}

export interface Live {
  socket: WebSocket;
  /** All that has arrived. */
  events: StreamEvent[];
  /** Waits for the first matching event that no earlier call has taken. */
  next<Type extends StreamEvent['type']>(
    type: Type,
    matches?: (event: EventOf<Type>) => boolean,
  ): Promise<EventOf<Type>>;
  /** Resolves with the close code. */
  closed: Promise<number>;
}

export interface Client {
  send(method: string, path: string, body?: unknown, headers?: HeaderMap): Promise<Answer>;
  get(path: string, headers?: HeaderMap): Promise<Answer>;
  post(path: string, body?: unknown, headers?: HeaderMap): Promise<Answer>;
  put(path: string, body?: unknown): Promise<Answer>;
  patch(path: string, body?: unknown): Promise<Answer>;
  delete(path: string): Promise<Answer>;
  upload(...files: Buffer[]): Promise<Answer>;
  /** Opens /stream, and resolves once the server knows whose socket it is. */
  listen(): Promise<Live>;
}

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  if (type.startsWith('image/')) return Buffer.from(await response.arrayBuffer());
  const text = await response.text();
  return text && type.includes('json') ? JSON.parse(text) : text;
}

async function openLive(url: string, token: string | undefined): Promise<Live> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/stream`);
  const events: StreamEvent[] = [];
  const taken = new Set<StreamEvent>();
  socket.on('message', (data) => events.push(JSON.parse(data.toString()) as StreamEvent));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));

  const next: Live['next'] = async (type, matches = () => true) => {
    for (;;) {
      const candidates = events.filter((event) => event.type === type && !taken.has(event));
      const found = (candidates as EventOf<typeof type>[]).find(matches);
      if (found) return taken.add(found) && found;
      if (socket.readyState === socket.CLOSED) throw new Error(`Closed before a ${type} event.`);
      await Promise.race([once(socket, 'message'), closed]);
    }
  };
  await next('ready');
  if (token) {
    socket.send(JSON.stringify({ type: 'auth', token }));
    await next('ready');
  }
  return { socket, events, next, closed };
}

/** Calls a server as the app would. A string or a form is sent as it is, and all else as JSON. */
export function createClient(url: string, token?: string): Client {
  const send: Client['send'] = async (method, path, body, headers) => {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  };
  return {
    send,
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (path, body, headers) => send('POST', path, body, headers),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    upload(...files) {
      const form = new FormData();
      for (const file of files)
        form.append('photos', new Blob([new Uint8Array(file)]), 'photo.jpg');
      return send('POST', '/media', form);
    },
    listen: () => openLive(url, token),
  };
}
