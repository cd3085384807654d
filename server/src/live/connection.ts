import type { StreamMessage } from '@nature-guide/contract';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { digest } from '../accounts/sessions';
import type { Limits } from '../http/limits';
import type { Member } from './audience';
import type { Hub } from './hub';

const CLOSE_POLICY = 1008;
const NO_ONE: ReadonlySet<string> = new Set();

const messageSchema: z.ZodType<StreamMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

function readMessage(data: RawData): StreamMessage | undefined {
  try {
    return messageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Looks after one socket, from its greeting to its close. */
export function handleConnection(
  hub: Hub,
  socket: WebSocket,
  { transport, address, tokenHash }: Pick<Member, 'transport' | 'address' | 'tokenHash'>,
  limits: Limits,
): void {
  const { audience } = hub;
  const member: Member = {
    socket,
    transport,
    address,
    tokenHash: null,
    profileId: null,
    blockedIds: NO_ONE,
    unread: null,
  };
  let heardSinceBeat = 0;
  let wasPinged = false;

  /** False once it has sent more than its share. */
  const count = (): boolean => {
    if (++heardSinceBeat <= limits.socketMessagesPerBeat) return true;
    socket.close(CLOSE_POLICY, 'Too many messages.');
    return false;
  };
  const heartbeat = setInterval(() => {
    if (wasPinged && heardSinceBeat === 0) return socket.terminate();
    wasPinged = true;
    heardSinceBeat = 0;
    socket.ping();
  }, limits.heartbeatMs);

  socket.on('ping', count).on('pong', count);
  socket.on('message', (data) => {
    if (!count()) return;
    const message = readMessage(data);
    if (!message) socket.close(CLOSE_POLICY, 'That message is not known.');
    else if (message.type === 'ping') audience.send([member], { type: 'pong' });
    else hub.signIn(member, digest(message.token));
  });
  socket.on('close', () => {
    clearInterval(heartbeat);
    audience.remove(member);
  });

  audience.add(member);
  audience.send([member], { type: 'ready', unreadCount: null });
  if (tokenHash) hub.signIn(member, tokenHash);
}
