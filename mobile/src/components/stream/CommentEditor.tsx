import { TEXT_RULES, textProblem } from '@nature-guide/contract';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, Field, LengthCounter } from '@/components/ui';
import { useAccount, useScreenState } from '@/hooks/useAccount';
import { CANNOT_SAVE, type CommentItem } from '@/lib/outbox';
import { setScreenState } from '@/runtime/screen';

const close = (): void => setScreenState({ editedComment: null });

export function openCommentEditor(item: CommentItem): void {
  setScreenState({ editedComment: item });
}

function EditDialog({ item }: { item: CommentItem }): ReactElement {
  const { outbox } = useAccount();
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
  const item = useScreenState(({ editedComment }) => editedComment);
  return item && <EditDialog item={item} />;
}
