import { tidyText, type Comment, type Post } from '@nature-guide/contract';
import type { PostContent } from '@/lib/outbox';
import { usePendingEdit } from './useOutbox';
import { useShownPhotos } from './useShownPhotos';

function postFields(post: Post, content: PostContent): Partial<Post> {
  const { isQuestion, hidePlace, outing, species, seenOn } = content;
  return {
    isQuestion,
    hidePlace: hidePlace ?? post.hidePlace,
    seenOn: seenOn ?? post.seenOn,
    outing:
      outing?.id === post.outingId ? post.outing : outing && { ...outing, status: 'published' },
    authorSpecies: species,
    species: post.namingCount > 0 ? post.species : species,
  };
}

/** A post or a comment as its author sees it, with an edit that waits to be sent laid over it. */
export function useEdited<Item extends Post | Comment>(published: Item): Item {
  const pending = usePendingEdit(published);
  const isShown = pending?.status.state !== 'refused';
  const edit = isShown && pending && pending.item.edition > published.edition ? pending.item : null;
  const photos = useShownPhotos(edit?.content.photos);
  if (!edit) return published;
  const fields = edit.kind === 'post' ? postFields(published as Post, edit.content) : edit.content;
  return { ...published, ...fields, text: tidyText(edit.content.text), photos };
}
