import type { Post, ReportTarget } from '@nature-guide/contract';
import type { StoredPhoto } from '../../media/files';
import { setPhotos } from '../../media/uses';
import { keepForReview, requireTarget, setHidden } from '../../moderation/cases';
import { decide } from '../../moderation/decisions';
import { emptyComment, emptyPost } from '../../posts/deletion';
import { editPost } from '../../posts/edit-post';
import type { ReplacedData, Row } from './replaced';
import type { Step } from './step';

type Item = Row<'posts'> | Row<'comments'>;

/** A deleted item keeps its row. One with no row was lost, and is what the restore is for. */
async function* itemsInBoth(
  replaced: ReplacedData,
): AsyncGenerator<[ReportTarget, Item, Partial<Item>]> {
  for (const kind of ['post', 'comment'] as const) {
    for await (const [item, later] of kind === 'post'
      ? replaced.compare('posts')
      : replaced.compare('comments')) {
      if (later && item.status !== 'deleted') yield [kind, item, later];
    }
  }
}

export const carryDeletions: Step = async ({ write }, replaced) => {
  let count = 0;
  for await (const [kind, { id, profileId }, later] of itemsInBoth(replaced)) {
    if (later.status !== 'deleted') continue;
    const empty = kind === 'post' ? emptyPost : emptyComment;
    await write((tx, announce) => empty(tx, announce, id, profileId));
    count++;
  }
  return count;
};

export const carryRemovedPhotos: Step = async ({ write }, replaced) => {
  let count = 0;
  for await (const [kind, item, { edition = 0, photos }] of itemsInBoth(replaced)) {
    if (edition <= item.edition || photos === undefined) continue;
    const had = JSON.parse(item.photos) as StoredPhoto[];
    const kept = had.filter((photo) => photos.includes(photo.id));
    if (kept.length === had.length) continue;
    const { id } = item;
    await write(async (tx) => {
      if ('isQuestion' in item)
        await editPost(tx, id, { isQuestion: Boolean(item.isQuestion) }, kept);
      else {
        const comment = tx.updateTable('comments').where('id', '=', id);
        await comment.set({ photos: JSON.stringify(kept) }).execute();
      }
      await setPhotos(tx, { column: `${kind}Id`, id }, kept);
    });
    count += had.length - kept.length;
  }
  return count;
};

export const carryPrivatePlaces: Step = async ({ write }, replaced) => {
  let count = 0;
  for await (const [post, later] of replaced.compare('posts')) {
    if (!later || post.hidePlace || post.status === 'deleted') continue;
    const isOutingTakenOff = post.outingId && replaced.isLater && later.outingId !== post.outingId;
    if (!later.hidePlace && !isOutingTakenOff) continue;
    await write((tx) =>
      tx.updateTable('posts').set({ hidePlace: true }).where('id', '=', post.id).execute(),
    );
    count++;
  }
  for await (const [{ id, sensitive }, later] of replaced.compare('speciesTags')) {
    if (sensitive || !later?.sensitive) continue;
    await write((tx) =>
      tx.updateTable('speciesTags').set({ sensitive: true }).where('id', '=', id).execute(),
    );
  }
  return count;
};

/** What a suspension hid, that suspension hides again. */
export const carryHidings: Step = async (restored, replaced) => {
  let count = 0;
  for await (const [targetType, { id: targetId }, later] of itemsInBoth(replaced)) {
    const hidden = JSON.parse(later.hidden ?? 'null') as Post['hidden'];
    if (!hidden || hidden.by === 'suspension') continue;
    const target = await requireTarget(restored.db, { targetType, targetId });
    if (target.isGone || [hidden.by, 'moderator'].includes(target.hidden?.by ?? '')) continue;
    await restored.write(async (tx, announce) => {
      await keepForReview(tx, target);
      await setHidden(tx, announce, target, hidden);
    });
    if (hidden.by === 'moderator')
      await decide(restored, { targetType, targetId, decision: 'hide' });
    count++;
  }
  return count;
};
