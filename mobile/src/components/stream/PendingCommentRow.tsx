import { TEXT_RULES, textProblem } from '@nature-guide/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SendStatus } from '@/components/compose/SendStatus';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { Button, Card, Dialog, Field, LengthCounter } from '@/components/ui';
import { CANNOT_SAVE, type PendingComment } from '@/lib/outbox';
import { outbox } from '@/store/outbox';
import { useSession } from '@/store/session';

interface PendingCommentRowProps {
  pending: PendingComment;
  onEdit: (item: PendingComment['item']) => void;
}

export function PendingCommentRow({
  pending,
  onEdit,
}: PendingCommentRowProps): ReactElement | null {
  const profile = useSession((session) => session.profile);
  if (!profile) return null;
  const hasFailed = pending.status.state === 'failed' || pending.status.state === 'refused';
  return (
    <Card role="article" edge={hasFailed ? 'failed' : 'waiting'} className="gap-1.5 px-3 py-2">
      <View className="flex-row">
        <Byline author={profile} time={new Date(pending.item.createdAt).toISOString()} />
      </View>
      <View className="pl-13">
        <FoldedText text={pending.item.content.text} />
      </View>
      <SendStatus pending={pending} onEdit={() => onEdit(pending.item)} />
    </Card>
  );
}

interface CommentEditorProps {
  item: PendingComment['item'];
  onClose: () => void;
}

/** Stands apart from the row, which goes if the comment is delivered while it is being edited. */
export function CommentEditor({ item, onClose }: CommentEditorProps): ReactElement {
  const [text, setText] = useState(item.content.text);
  const [saveProblem, setSaveProblem] = useState<string | null>(null);
  const problem = textProblem(text, TEXT_RULES.comment);
  const save = (): void =>
    void outbox
      .editComment(item, { ...item.content, text })
      .then(onClose, () => setSaveProblem(CANNOT_SAVE));
  return (
    <Dialog title="Edit comment" onClose={onClose}>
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
      <Button label="Cancel" weight="text" tone="faded" onPress={onClose} />
    </Dialog>
  );
}
