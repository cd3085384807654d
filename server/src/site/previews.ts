import {
  APP_NAME,
  cautionsOf,
  outingPath,
  postPath,
  shownName,
  verdictOf,
  type Post,
  type Region,
} from '@nature-guide/contract';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { findOuting } from '../catalog/queries';
import type { Db } from '../db/tables';
import { findPost } from '../posts/post-query';
import { outingPage, postPage } from './first-page';
import { html, type Markup } from './markup';

const EXCERPT_CHARACTERS = 200;

/** What a chat or a search engine shows of a link. Paths start at the server's root. */
export interface Preview {
  title: string;
  description: string;
  path?: string;
  image?: { path: string; description: string | null };
  /** What a person who follows the link reads until the app has loaded. */
  firstPage: Markup;
}

function excerpt(text: string): string {
  const characters = [...graphemeSegments(text.replace(/\s+/g, ' '))];
  const cut = characters[EXCERPT_CHARACTERS];
  return cut ? `${cut.input.slice(0, cut.index).trimEnd()}…` : (characters[0]?.input ?? '');
}

/** A chat cuts this short, so no answer comes before a caution, nor before its own correction. */
function describePost(post: Post): string {
  const { species, answer, latestAnswer } = post;
  const verdict = verdictOf(post);
  return [
    excerpt(post.text),
    verdict && species?.commonName,
    verdict,
    ...cautionsOf(post),
    latestAnswer && `Latest answer: ${excerpt(latestAnswer.text)}`,
    answer && `${latestAnswer ? 'Earlier answer' : 'Answer'}: ${excerpt(answer.text)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export async function previewOfPost(
  db: Db,
  id: string,
  region: Region,
): Promise<Preview | undefined> {
  const post = await findPost(db, id, null);
  if (!post) return undefined;
  const [photo] = post.photos;
  return {
    title: `${post.isQuestion ? 'A question' : 'A post'} from ${shownName(post.author)}`,
    description: describePost(post),
    firstPage: postPage(post, region),
    path: postPath(post.id),
    image: photo && { path: photo.url, description: photo.description },
  };
}

export async function previewOfOuting(
  db: Db,
  id: string,
  region: Region,
): Promise<Preview | undefined> {
  const outing = await findOuting(db, id);
  if (!outing) return undefined;
  return {
    title: outing.status === 'retired' ? `${outing.title} (No longer offered)` : outing.title,
    description: excerpt(outing.summary),
    firstPage: outingPage(outing, region),
    path: outingPath(outing.id),
    image: outing.coverUrl ? { path: outing.coverUrl, description: null } : undefined,
  };
}

/** The title and the Open Graph tags. */
export function previewTags(
  { title, description, path, image }: Preview,
  publicUrl: string,
): Markup {
  const properties = Object.entries({
    site_name: APP_NAME,
    type: 'website',
    title,
    description,
    url: path && publicUrl + path,
    image: image && publicUrl + image.path,
    'image:alt': image?.description,
  });
  return html`<title>${title}</title>
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="${image ? 'summary_large_image' : 'summary'}" />
    ${properties.map(([name, content]) =>
      content ? html`<meta property="og:${name}" content="${content}" />` : null,
    )}`;
}
