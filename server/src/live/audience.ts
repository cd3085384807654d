import type { Socket } from 'node:net';
import type { StreamEvent } from '@nature-guide/contract';
import type { WebSocket } from 'ws';
import type { Limits } from '../http/limits';
import type { UnreadCount } from '../posts/replies';
import type { Watcher } from '../posts/visibility';

/** One open socket. It is a guest's until a token is accepted. */
export interface Member extends Watcher {
  socket: WebSocket;
  /** The connection under the socket. */
  transport: Socket;
  address: string;
  tokenHash: string | null;
  /** The count that it was last told. */
  unread: UnreadCount | null;
}

const AS_TEXT = { binary: false };

/** Serialised once, however many sockets it goes to. */
export const toFrame = (event: StreamEvent): Buffer => Buffer.from(JSON.stringify(event));

/** The sockets that are open on this server. */
export class Audience {
  readonly members = new Set<Member>();
  readonly #byProfile = new Map<string, Set<Member>>();
  readonly #countByAddress = new Map<string, number>();
  readonly #limits: Limits;

  constructor(limits: Limits) {
    this.#limits = limits;
  }

  hasRoomFor(address: string): boolean {
    return (
      this.members.size < this.#limits.sockets &&
      (this.#countByAddress.get(address) ?? 0) < this.#limits.socketsPerAddress
    );
  }

  add(member: Member): void {
    this.members.add(member);
    this.#count(member.address, 1);
  }

  remove(member: Member): void {
    this.assign(member, null);
    if (this.members.delete(member)) this.#count(member.address, -1);
  }

  assign(member: Member, profileId: string | null): void {
    if (member.profileId) {
      const siblings = this.#byProfile.get(member.profileId);
      siblings?.delete(member);
      if (siblings?.size === 0) this.#byProfile.delete(member.profileId);
    }
    member.profileId = profileId;
    if (profileId && this.members.has(member)) {
      this.#byProfile.set(profileId, (this.#byProfile.get(profileId) ?? new Set()).add(member));
    }
  }

  of(profileId: string): Member[] {
    return [...(this.#byProfile.get(profileId) ?? [])];
  }

  profileIds(): string[] {
    return [...this.#byProfile.keys()];
  }

  /** Drops a socket that has stopped reading. Its app reconnects and catches up. */
  sendFrames({ socket, transport }: Member, ...frames: Buffer[]): void {
    if (socket.readyState !== socket.OPEN) return;
    if (socket.bufferedAmount > this.#limits.socketBacklogBytes) return socket.terminate();
    // The system call is most of a frame's cost, so they share one.
    transport.cork();
    for (const frame of frames) socket.send(frame, AS_TEXT);
    transport.uncork();
  }

  send(members: Iterable<Member>, event: StreamEvent): void {
    const frame = toFrame(event);
    for (const member of members) this.sendFrames(member, frame);
  }

  #count(address: string, change: number): void {
    const count = (this.#countByAddress.get(address) ?? 0) + change;
    if (count > 0) this.#countByAddress.set(address, count);
    else this.#countByAddress.delete(address);
  }
}
