import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import type { PostSubject } from '@/hooks/useDraft';
import { withAccount } from '@/runtime/signInGate';
import { Editor } from './Editor';
import { NewPost } from './NewPost';

interface ComposeScreenProps extends PostSubject {
  /** The key of a post or a comment whose edit has been opened. */
  editKey?: string;
  /** The id of that post, if it is published. */
  postId?: string;
}

export function ComposeScreen({ editKey, postId, ...subject }: ComposeScreenProps): ReactElement {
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
  return editKey ? (
    <Editor key={editKey} editKey={editKey} postId={postId} />
  ) : (
    <NewPost {...subject} />
  );
}
