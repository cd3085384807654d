import { randomUUID } from 'node:crypto';
import type { Comment, FeedPage, NewPost, Post } from '@nature-guide/contract';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createClient, type Answer } from '../../testing/client';
import { makePhoto } from '../../testing/pictures';
import type { Person } from '../../testing/server';
import type { ServerProcess } from './deployment';

const PEOPLE = 4;
const POSTS_PER_ACCOUNT = 15;

/** A post that someone tried to make, and what the server acknowledged of it. */
export interface Attempt {
  author: Person;
  key: string;
  content: NewPost & { photoUrls: string[] };
  id?: string;
  likers: Person[];
  commentIds: string[];
  deletion?: 'asked' | 'done';
}

export interface Crowd {
  attempts: Attempt[];
  /** Resolves after this many more writes are acknowledged. */
  progress(writes: number): Promise<void>;
  stop(): Promise<void>;
}

/** People who upload, post, like, comment and delete without pause, until the server goes away. */
export function startCrowd(server: ServerProcess): Crowd {
  const attempts: Attempt[] = [];
  let isStopped = false;
  let onWrite = (): void => undefined;

  async function acknowledged(request: Promise<Answer>): Promise<Answer['body']> {
    const { status, body } = await request;
    expect(status, JSON.stringify(body)).toBeLessThan(300);
    onWrite();
    return body;
  }

  async function takeTurn(author: Person, photo: Buffer, turn: number): Promise<void> {
    const { urls } = await acknowledged(author.upload(photo, photo));
    const key = randomUUID();
    const content = { text: key, photoUrls: urls as string[] };
    const attempt: Attempt = { author, key, content, likers: [], commentIds: [] };
    attempts.push(attempt);
    const post = await acknowledged(author.post('/posts', content, { 'idempotency-key': key }));
    if (turn % 3 === 1) {
      Object.assign(attempt, { id: post.id, deletion: 'asked' });
      await acknowledged(author.delete(`/posts/${post.id}`));
      attempt.deletion = 'done';
      return;
    }
    const target = attempts.findLast(({ id, deletion }) => id && !deletion) ?? attempt;
    attempt.id = post.id;
    await acknowledged(author.post(`/posts/${target.id}/like`, { liked: true }));
    target.likers.push(author);
    const comment = await acknowledged(author.post('/comments', { postId: target.id, text: key }));
    target.commentIds.push(comment.id);
  }

  async function keepBusy(): Promise<void> {
    const photo = await makePhoto({ width: 320, height: 240 });
    try {
      while (!isStopped) {
        const author = await server.signIn();
        for (let turn = 0; turn < POSTS_PER_ACCOUNT && !isStopped; turn++) {
          await takeTurn(author, photo, turn);
        }
      }
    } catch (error) {
      // This is how fetch reports a broken connection.
      if (!(server.child.killed && error instanceof TypeError)) throw error;
    }
  }

  const finished = Promise.all(Array.from({ length: PEOPLE }, keepBusy));
  return {
    attempts,
    async progress(writes) {
      let left = writes;
      const reached = new Promise<void>(
        (resolve) => (onWrite = () => void (--left <= 0 && resolve())),
      );
      await Promise.race([reached, finished]);
    },
    async stop() {
      isStopped = true;
      await finished;
    },
  };
}

export async function readWholeFeed({ guest }: ServerProcess): Promise<Post[]> {
  const posts: Post[] = [];
  for (let query = ''; ;) {
    const page: FeedPage = (await guest.get(`/posts?limit=50${query}`)).body;
    posts.push(...page.posts);
    if (!page.nextCursor) return posts;
    query = `&cursor=${encodeURIComponent(page.nextCursor)}`;
  }
}

/** Every post has all its photos, whole, and counts that match what people see. */
export async function expectWholeStream(server: ServerProcess, attempts: Attempt[]): Promise<void> {
  const likes: string[] = [];
  for (const { token } of new Set(attempts.map(({ author }) => author))) {
    const { body } = await createClient(server.url, token).get('/posts?filter=liked&limit=50');
    likes.push(...(body as FeedPage).posts.map(({ id }) => id));
  }
  for (const { id, photos, likeCount, commentCount } of await readWholeFeed(server)) {
    expect(photos).toHaveLength(2);
    for (const url of photos.flatMap((photo) => [photo.url, photo.cardUrl, photo.thumbUrl])) {
      const { status, body } = await server.guest.get(url);
      expect(status, url).toBe(200);
      await sharp(body).raw().toBuffer();
    }
    const { comments } = (await server.guest.get(`/posts/${id}/comments?limit=50`)).body;
    expect(commentCount).toBe(comments.length);
    expect(likeCount).toBe(likes.filter((liked) => liked === id).length);
  }
}

/** All that the server acknowledged is there. */
export async function expectNothingLost(server: ServerProcess, attempts: Attempt[]): Promise<void> {
  for (const { id, content, likers, commentIds, deletion } of attempts) {
    if (!id || deletion === 'asked') continue;
    const { status, body } = await server.guest.get(`/posts/${id}`);
    expect(status).toBe(deletion ? 404 : 200);
    if (deletion) continue;
    expect(body).toMatchObject(content);
    const { comments } = (await server.guest.get(`/posts/${id}/comments?limit=50`)).body;
    expect(comments.map((comment: Comment) => comment.id)).toEqual(
      expect.arrayContaining(commentIds),
    );
    for (const { token } of likers) {
      expect((await createClient(server.url, token).get(`/posts/${id}`)).body.liked).toBe(true);
    }
  }
}
