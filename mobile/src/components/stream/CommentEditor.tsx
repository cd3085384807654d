import { TEXT_RULES, textProblem } from '@nature-guide/contract';
import { useState, type ReactElement } from 'react';
import { create } from 'zustand';
import { Button, Dialog, Field, LengthCounter } from '@/components/ui';
import { CANNOT_SAVE, type PendingComment } from '@/lib/outbox';
import { outbox } from '@/store/outbox';
import { ownerOf, useSession } from '@/store/session';

type QueuedComment = PendingComment['item'];

const useEdited = create<{ item: QueuedComment | null }>(() => ({ item: null }));
const close = (): void => useEdited.setState({ item: null });

useSession.subscribe((session, before) => {
  if (ownerOf(session) !== ownerOf(before)) close();
});

export function openCommentEditor(item: QueuedComment): void {
  useEdited.setState({ item });
}

function EditDialog({ item }: { item: QueuedComment }): ReactElement {
  const [text, setText] = useState(item.content.text);
  const [saveProblem, setSaveProblem] = useState<string | null>(null);
  const problem = textProblem(text, TEXT_RULES.comment);
  const save = (): void =>
    void outbox
      .editComment(item, { ...item.content, text })
      .then(close, () => setSaveProblem(CANNOT_SAVE));
  // Once something is typed, only the buttons close it.
  const closeIfUntouched = (): void => (text === item.content.text ? close() : undefined);
  return (
    <Dialog title="Edit comment" onClose={closeIfUntouched}>
      <Field
        label="Edited comment"
        multiline
        value={text}
        onChangeText={setText}
        problem={problem ?? saveProblem}
        className="h-28"
        footer={<LengthCounter text={text} rule={TEXT_RULES.comment} />}
      />
      <Button label="Save" disabled={problem !== null} onPress={save} />
      <Button label="Cancel" weight="text" tone="faded" onPress={close} />
    </Dialog>
  );
}

/** Rendered once, by the root: the comment's own row goes if it is delivered during the edit. */
export function CommentEditor(): ReactElement | null {
  const item = useEdited((edited) => edited.item);
  return item && <EditDialog item={item} />;
}
