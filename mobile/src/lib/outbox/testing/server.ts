import type { Comment, Post } from '@nature-guide/contract';
import { sweep } from '../../../../../server/src/sweep';
import { useServer as serveDuringTests } from '../../../../../server/src/testing/use-server';
import { Phone } from './phone';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

/** The real server for one test file, and the ways in which the outbox's tests look at it. */
export function withRealServer() {
  const server = serveDuringTests('sqlite', { limits: { signInCallsPerMinute: 1e6 } });

  async function signIn(sub?: string) {
    const caller = await server.signIn({ sub });
    /** Oldest first. */
    const posts = async (): Promise<Post[]> =>
      (await caller.get('/posts?filter=mine&limit=50')).body.posts.reverse();
    return Object.assign(caller, {
      posts,
      texts: async () => (await posts()).map(({ text }) => text),
      comments: async (postId: string): Promise<Comment[]> =>
        (await caller.get(`/posts/${postId}/comments?limit=50`)).body.comments,
    });
  }

  return {
    server,
    signIn,
    sweepUploads: () => sweep(server.context, Date.now() + TWO_DAYS_MS),
    /** A new account, with the app running on a new phone. */
    async start(options?: { isOnline?: boolean }) {
      const me = await signIn();
      const phone = new Phone(server.url);
      return { me, phone, network: phone.network, app: await phone.launch(me, options) };
    },
    async postByAnother(): Promise<string> {
      const other = await signIn();
      return (await other.post('/posts', { text: 'Who made these tracks?' })).body.id;
    },
  };
}
