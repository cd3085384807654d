import type { Comment, Post } from '@nature-guide/contract';
import { photoNames, unsentStanding, type ServerStanding, type WrittenItem } from './items';
import { newKey } from './records';

/**
 * One's own published post or comment, as the item that an edit of it begins from. Null for a copy
 * without its key, such as one read before signing in: an edit of that would be posted anew.
 */
export function toEditable(published: Post | Comment): WrittenItem | null {
  const { text, edition, submissionKey: key } = published;
  if (!key) return null;
  const item = {
    key,
    edition,
    createdAt: Date.parse(published.createdAt),
    ...unsentStanding(key),
    isPublished: true,
    baseEdition: edition,
  };
  const photos = published.photos.map((photo) => ({
    name: photo.url,
    width: photo.width,
    height: photo.height,
    description: photo.description ?? '',
    published: photo,
  }));
  if ('postId' in published) {
    const { postId, isAnswer, species } = published;
    return { ...item, kind: 'comment', content: { postId, text, photos, isAnswer, species } };
  }
  const { isQuestion, authorSpecies: species, seenOn } = published;
  const hidePlace = published.hidePlace || undefined;
  const outing = published.outing && { id: published.outing.id, title: published.outing.title };
  const content = { text, photos, isQuestion, outing, species, seenOn, hidePlace };
  return { ...item, kind: 'post', content };
}

function standingOf(edited: WrittenItem, queued: WrittenItem | undefined): ServerStanding {
  const { uploads, isPublished, sentEdition, baseEdition, series, refusal } = queued ?? edited;
  // What is no longer in the queue has been delivered.
  const standing = { uploads, sentEdition, baseEdition, isPublished: isPublished || !queued };
  if (refusal?.edition !== undefined) {
    // Its author has been told of the other device's change, and goes over it.
    return {
      ...unsentStanding(newKey()),
      uploads,
      isPublished: true,
      baseEdition: refusal.edition,
    };
  }
  return { ...standing, series: queued || sentEdition !== null ? series : newKey() };
}

/** What is queued for an edit. `queued` is what the queue has of the same item now. */
export function nextEdition(
  edited: WrittenItem,
  queued: WrittenItem | undefined,
  freeEdition: number,
): WrittenItem {
  const standing = standingOf(edited, queued);
  const edition = Math.max(freeEdition, edited.edition + 1, standing.baseEdition + 1);
  const names = photoNames(edited.content.photos);
  const stillUsed = Object.entries(standing.uploads).filter(([name]) => names.includes(name));
  return { ...edited, ...standing, edition, uploads: Object.fromEntries(stillUsed) };
}
