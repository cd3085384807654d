import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useEditDraft, useInterruptedEdit, useNewPostDraft } from '@/hooks/usePostDraft';
import { withAccount } from '@/runtime/signInGate';
import { goBack } from '@/utils/navigation';
import { PostForm } from './PostForm';

interface ComposeScreenProps {
  outingId?: string;
  /** The key of a queued post to edit. */
  editKey?: string;
}

export function ComposeScreen({ outingId, editKey }: ComposeScreenProps): ReactElement {
  if (useAccount().isGuest) {
    return (
      <Screen title="New post" leave="close">
        <EmptyState
          glyph={Camera}
          title="Share what you saw"
          message="Sign in to post photos and ask local naturalists."
          action={{ label: 'Sign in', onPress: () => withAccount('post', () => undefined) }}
        />
      </Screen>
    );
  }
  return <Composer outingId={outingId} editKey={editKey} />;
}

function Composer({ outingId, editKey }: ComposeScreenProps): ReactElement | null {
  // An unfinished edit comes first, since its post may have gone out and left no other way to it.
  const interruptedKey = useInterruptedEdit();
  if (interruptedKey === undefined) return null;
  const key = interruptedKey ?? editKey;
  return key ? <EditPost editKey={key} /> : <NewPost outingId={outingId} />;
}

function NewPost({ outingId }: { outingId?: string }): ReactElement {
  const draft = useNewPostDraft(outingId);
  if (draft !== 'loading') return <PostForm draft={draft} />;
  return (
    <Screen title="New post" leave="close">
      {null}
    </Screen>
  );
}

function EditPost({ editKey }: { editKey: string }): ReactElement {
  const draft = useEditDraft(editKey);
  if (typeof draft === 'object') return <PostForm draft={draft} />;
  return (
    <Screen title="Edit post" leave="close">
      {draft === 'gone' && (
        <EmptyState
          glyph={Send}
          title="Nothing to edit"
          message="This post is no longer waiting to be sent."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
