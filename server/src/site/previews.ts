import { APP_NAME, outingPath, postPath } from '@nature-guide/contract';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { findOuting } from '../catalog/queries';
import type { Db } from '../db/tables';
import { findPost } from '../posts/post-query';
import { html, type Markup } from './markup';

const EXCERPT_CHARACTERS = 200;

/** What a chat or a search engine shows of a link. Paths start at the server's root. */
export interface Preview {
  title: string;
  description: string;
  path?: string;
  image?: { path: string; description: string | null };
}

function excerpt(text: string): string {
  const characters = [...graphemeSegments(text.replace(/\s+/g, ' '))];
  const cut = characters[EXCERPT_CHARACTERS];
  return cut ? `${cut.input.slice(0, cut.index).trimEnd()}…` : (characters[0]?.input ?? '');
}

export async function previewOfPost(db: Db, id: string): Promise<Preview | undefined> {
  const post = await findPost(db, id, null);
  if (!post) return undefined;
  const [photo] = post.photos;
  return {
    title: `${post.isQuestion ? 'A question' : 'A post'} from ${post.author.displayName}`,
    description: post.text,
    path: postPath(post.id),
    image: photo && { path: photo.url, description: photo.description },
  };
}

export async function previewOfOuting(db: Db, id: string): Promise<Preview | undefined> {
  const outing = await findOuting(db, id);
  if (!outing) return undefined;
  return {
    title: outing.status === 'retired' ? `${outing.title} (No longer offered)` : outing.title,
    description: outing.summary,
    path: outingPath(outing.id),
    image: { path: outing.coverUrl, description: null },
  };
}

/** The title and the Open Graph tags. */
export function previewTags(
  { title, path, image, ...preview }: Preview,
  publicUrl: string,
): Markup {
  const description = excerpt(preview.description);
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
