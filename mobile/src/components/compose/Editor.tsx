import type { Post } from '@nature-guide/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useEditDraft, type Change, type Drafting } from '@/hooks/useDraft';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { usePost } from '@/hooks/usePost';
import {
  holdsWork,
  type CommentContent,
  type Content,
  type ContentDraft,
  type PostContent,
} from '@/lib/outbox';
import { cancelIntake } from '@/runtime/photoIntake';
import { askToConfirm } from '@/runtime/screen';
import { closeEdit, saveEdit } from '@/runtime/writing';
import { goBack } from '@/utils/navigation';
import { CommentMarks } from './CommentMarks';
import { PostOptions } from './PostOptions';
import { WritingForm } from './WritingForm';

interface EditorProps {
  editKey: string;
  postId?: string;
}

/** Edits a post or a comment, queued or published. */
export function Editor({ editKey, postId }: EditorProps): ReactElement {
  const draft = useEditDraft(editKey);
  // The form stays as it was while its screen slides away.
  const [closing, setClosing] = useState<ContentDraft>();
  const stored = draft.stored ?? closing;
  if (stored) {
    return <EditForm draft={{ ...draft, stored }} postId={postId} onClosing={setClosing} />;
  }
  return (
    <Screen title="Edit" leave="close">
      {draft.stored === null && (
        <EmptyState
          glyph={Check}
          title="This edit is closed"
          message="It has been saved or discarded. To change more, choose Edit in the menu of your post or comment."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}

type OpenEdit = Drafting<Content> & { stored: ContentDraft };

interface EditFormProps {
  draft: OpenEdit;
  postId?: string;
  onClosing: (last: ContentDraft) => void;
}

function EditForm({ draft, postId, onClosing }: EditFormProps): ReactElement {
  const account = useAccount();
  const { key, content, original } = draft.stored;
  const kind = 'postId' in content ? 'comment' : 'post';
  const picker = usePhotoPicking({ ...draft.slot, use: kind });
  const subjectId = 'postId' in content ? content.postId : postId;

  async function leave(): Promise<void> {
    const question = {
      title: 'Discard your changes?',
      message: `You will lose only what you changed here. The ${kind} ${original?.isPublished || original?.refusal ? 'stays' : 'is sent'} as it was.`,
      action: 'Discard changes',
    };
    const isLoss = holdsWork(draft.stored) || picker.busy;
    if (isLoss && !(await askToConfirm(question))) return;
    cancelIntake(account, draft.slot.name);
    onClosing(draft.stored);
    void closeEdit(account, key);
    goBack();
  }

  async function save(): Promise<boolean> {
    onClosing(draft.stored);
    await saveEdit(account, key);
    return true;
  }

  return (
    <WritingForm
      title={`Edit ${kind}`}
      kind={kind}
      draft={draft}
      picker={picker}
      action={original?.isPublished ? 'Save' : 'Save and send'}
      onSubmit={save}
      onLeave={leave}
    >
      {subjectId ? <OptionsOnPost draft={draft} postId={subjectId} /> : <Options draft={draft} />}
    </WritingForm>
  );
}

function OptionsOnPost({ draft, postId }: { draft: OpenEdit; postId: string }): ReactElement {
  return <Options draft={draft} post={usePost(postId).data ?? undefined} />;
}

function Options({ draft, post }: { draft: OpenEdit; post?: Post }): ReactElement {
  const { content, original } = draft.stored;
  return 'postId' in content ? (
    <CommentMarks
      post={post}
      content={content}
      before={original?.content as CommentContent}
      change={draft.change as Change<CommentContent>}
    />
  ) : (
    <PostOptions published={post} content={content} change={draft.change as Change<PostContent>} />
  );
}
