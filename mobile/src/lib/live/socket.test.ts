import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { keepStreamOpen } from './socket';

// A real socket cannot be made to go silent on cue, as a phone's does when its signal goes.
let sockets;
class SilentSocket {
  sent = [];
  constructor() {
    sockets.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {}
  hear(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
}

function listen(token = null) {
  const handlers = { onEvent: vi.fn(), onDrop: vi.fn(), onTokenRefused: vi.fn() };
  return {
    ...handlers,
    stop: keepStreamOpen({ url: 'ws://127.0.0.1/stream', token, ...handlers }),
  };
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', SilentSocket);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
});

it('pings a quiet socket, and replaces one that does not answer', () => {
  const { onDrop } = listen();
  sockets[0].hear({ type: 'ready', unreadCount: null });
  vi.advanceTimersToNextTimer();
  sockets[0].hear({ type: 'pong' });
  vi.advanceTimersToNextTimer();
  expect(sockets[0].sent).toEqual([{ type: 'ping' }, { type: 'ping' }]);
  expect(onDrop).not.toHaveBeenCalled();
  vi.advanceTimersToNextTimer();
  expect(onDrop).toHaveBeenCalledOnce();
  vi.advanceTimersToNextTimer();
  expect(sockets).toHaveLength(2);
});

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 10_000, 10_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 20_000, 20_000]],
])('backs off up to a cap, with jitter %d', (random, expected) => {
  vi.spyOn(Math, 'random').mockReturnValue(random);
  listen();
  const waits = expected.map(() => {
    const droppedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  expect(waits).toEqual(expected);
});

it('passes on nothing until the server knows who is listening', () => {
  const { onEvent } = listen('token');
  sockets[0].onopen();
  sockets[0].hear({ type: 'ready', unreadCount: null });
  sockets[0].hear({ type: 'post.removed', postId: 'early' });
  sockets[0].hear({ type: 'ready', unreadCount: 2 });
  expect(sockets[0].sent).toEqual([{ type: 'auth', token: 'token' }]);
  expect(onEvent.mock.calls).toEqual([[{ type: 'ready', unreadCount: 2 }]]);
});

it('gives up a refused token, and does not reconnect once stopped', () => {
  const { onTokenRefused } = listen('token');
  sockets[0].onclose({ code: 4401, reason: 'account_deleted' });
  listen().stop();
  vi.advanceTimersByTime(120_000);
  expect(onTokenRefused).toHaveBeenCalledWith('token', 'account_deleted');
  expect(sockets).toHaveLength(2);
});

it('closes a socket that opens after it was given up, as it can on Android', () => {
  listen('token').stop();
  const close = vi.spyOn(sockets[0], 'close');
  sockets[0].onopen();
  expect(close).toHaveBeenCalledOnce();
  expect(sockets[0].sent).toEqual([]);
});
