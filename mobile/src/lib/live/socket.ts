import { CLOSE_SIGNED_OUT, type StreamEvent, type StreamMessage } from '@nature-guide/contract';
import type { TokenRefusalHandler } from '../api/client';

const QUIET_BEFORE_PING_MS = 20_000;
const ANSWER_TIMEOUT_MS = 12_000;
const FIRST_BACKOFF_MS = 1000;
const LONGEST_BACKOFF_MS = 20_000;

export interface SocketOptions {
  url: string;
  token: string | null;
  /** `ready` is passed on only once the socket speaks for the right person. */
  onEvent: (event: StreamEvent) => void;
  onDrop: () => void;
  onTokenRefused: TokenRefusalHandler;
}

/**
 * Keeps /stream open until the returned function is called. A phone is not told when its signal
 * goes, so silence after a ping counts as a drop.
 */
export function keepStreamOpen({
  url,
  token,
  onEvent,
  onDrop,
  onTokenRefused,
}: SocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  const after = (delay: number, step: () => void): void => {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  };
  const send = (message: StreamMessage): void => socket.send(JSON.stringify(message));

  function close(): void {
    clearTimeout(timer);
    const abandoned = socket;
    abandoned.onmessage = abandoned.onclose = null;
    // Android ignores a close that comes before the socket has opened.
    abandoned.onopen = () => abandoned.close();
    abandoned.close();
  }

  function drop(): void {
    close();
    // The jitter spreads out the phones that all lost the same server.
    const backoff = Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failures++);
    after(backoff * (0.5 + Math.random() / 2), open);
    onDrop();
  }

  function ping(): void {
    send({ type: 'ping' });
    after(ANSWER_TIMEOUT_MS, drop);
  }

  function open(): void {
    let isReady = false;
    socket = new WebSocket(url);
    after(ANSWER_TIMEOUT_MS, drop);
    socket.onopen = () => token && send({ type: 'auth', token });
    socket.onclose = ({ code, reason }) => {
      if (code !== CLOSE_SIGNED_OUT || !token) return drop();
      close();
      onTokenRefused(token, reason);
    };
    socket.onmessage = ({ data }) => {
      const event: StreamEvent = JSON.parse(data);
      after(QUIET_BEFORE_PING_MS, ping);
      if (event.type === 'ready') {
        if (token && event.unreadCount === null) return;
        failures = 0;
        isReady = true;
      }
      // Until then the server does not know whom this account has blocked.
      if (isReady) onEvent(event);
    };
  }

  open();
  return close;
}
