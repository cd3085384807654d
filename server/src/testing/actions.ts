// What people do in the stream, for tests that are about something else.
import { readdir } from 'node:fs/promises';
import type {
  Comment,
  FeedPage,
  ModeratedProfile,
  NewComment,
  NewPost,
  Post,
  ReportTarget,
  SuspensionChange,
} from '@nature-guide/contract';
import { importFixture } from '../catalog/fixtures';
import type { Answer, Client } from './client';
import { makePhoto } from './pictures';
import type { TestServer } from './server';

export async function succeed(call: Promise<Answer>): Promise<Answer['body']> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const keyed = (key: string): Record<string, string> => ({ 'idempotency-key': key });

export const post = (author: Client, fields: Partial<NewPost> = {}): Promise<Post> =>
  succeed(author.post('/posts', { text: 'A heron on the slough', ...fields }));

export const ask = (author: Client): Promise<Post> =>
  post(author, { text: 'What is this?', isQuestion: true });

export const comment = (
  author: Client,
  { id: postId }: { id: string },
  fields: Partial<NewComment> = {},
): Promise<Comment> => succeed(author.post('/comments', { postId, text: 'Lovely', ...fields }));

/** Sends the next edition of one's own post or comment, as the author was last given it. */
export function edit<Item extends Post | Comment>(
  author: Client,
  item: Item,
  changes: Partial<NewPost & NewComment>,
): Promise<Item> {
  const isComment = 'postId' in item;
  const speciesTagId = isComment ? item.speciesTagId : (item as Post).authorSpecies?.id;
  const body = {
    ...item,
    writtenAt: undefined,
    speciesTagId,
    edition: item.edition + 1,
    ...changes,
  };
  return succeed(
    author.post(isComment ? '/comments' : '/posts', body, keyed(item.submissionKey ?? '')),
  );
}

export const reread = (reader: Client, { id }: { id: string }): Promise<Post> =>
  succeed(reader.get(`/posts/${id}`));

export async function uploadPhoto(author: Client): Promise<string> {
  return (await succeed(author.upload(await makePhoto()))).urls[0];
}

/** The ids in a whole feed, read a page at a time. */
export async function feedIds(reader: Client, query = 'limit=50'): Promise<string[]> {
  const ids: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: FeedPage = await succeed(reader.get(`/posts?${query}&cursor=${cursor}`));
    ids.push(...page.posts.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

const targetOf = (item: Post | Comment): { targetType: ReportTarget; targetId: string } => ({
  targetType: 'postId' in item ? 'comment' : 'post',
  targetId: item.id,
});

export const report = (reporter: Client, item: Post | Comment, reason = 'spam'): Promise<void> =>
  succeed(reporter.post('/reports', { ...targetOf(item), reason }));

export const judge = (moderator: Client, item: Post | Comment, decision: string): Promise<void> =>
  succeed(moderator.post('/reports/decisions', { ...targetOf(item), decision }));

export const suspend = (
  moderator: Client,
  { id }: { id: string },
  change: Partial<SuspensionChange> = {},
): Promise<ModeratedProfile> =>
  succeed(moderator.put(`/profiles/${id}/suspension`, { suspended: true, ...change }));

/** Publishes one outing and a few species. */
export async function publishCatalog({
  context,
}: TestServer): Promise<Record<'outingId' | 'heronId' | 'egretId' | 'owlId' | 'fungusId', string>> {
  const { outingIds, speciesIds } = await importFixture(context, {
    outings: { pond: {} },
    species: [
      { commonName: 'Great Blue Heron', scientificName: 'Ardea herodias', group: 'bird' },
      { commonName: 'Great Egret', scientificName: 'Ardea alba', group: 'bird' },
      { commonName: 'Barred Owl', scientificName: 'Strix varia', group: 'bird', sensitive: true },
      { commonName: 'Shaggy Mane', scientificName: 'Coprinus comatus', group: 'fungus' },
    ],
  });
  return {
    outingId: outingIds.get('pond') ?? '',
    heronId: speciesIds.get('Great Blue Heron') ?? '',
    egretId: speciesIds.get('Great Egret') ?? '',
    owlId: speciesIds.get('Barred Owl') ?? '',
    fungusId: speciesIds.get('Shaggy Mane') ?? '',
  };
}

/** The names of the files anywhere under a folder. */
export async function filesUnder(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? [entry.name] : [])).sort();
}

/** The names of the files that are kept for the photo at this URL. */
export async function filesOf({ context }: TestServer, url: string): Promise<string[]> {
  const id = url.slice('/media/'.length, -'.jpg'.length);
  return (await filesUnder(context.mediaDir)).filter((name) => name.startsWith(id));
}
