import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { askForName } from '@/components/account/NamePrompt';
import { AppText, Banner, Button } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { usePostDraft, type PostSubject } from '@/hooks/useDraft';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { useToday } from '@/hooks/useToday';
import { holdsWork } from '@/lib/outbox';
import { seenDay } from '@/lib/writing/seenDay';
import { askToConfirm } from '@/runtime/screen';
import { goBack } from '@/utils/navigation';
import { PostOptions } from './PostOptions';
import { WritingForm } from './WritingForm';

const LEAVE_UNSAVED = {
  title: 'Leave this draft?',
  message: 'This device could not save it, so it will be lost when the app closes.',
  action: 'Leave',
};

const START_OVER = {
  title: 'Clear this draft?',
  message: 'Its words and photos go, and you start with a fresh page.',
  action: 'Clear',
};

export function NewPost(subject: PostSubject): ReactElement {
  const { outbox, notifications } = useAccount();
  const draft = usePostDraft(subject);
  const { content, stored, offeredOuting, change } = draft;
  const picker = usePhotoPicking({ ...draft.slot, use: 'post' });
  const today = useToday();

  async function post(): Promise<boolean> {
    if (!(await askForName())) return false;
    const seenOn = today ? seenDay(content, today) : content.seenOn;
    await outbox.addPost({ ...content, seenOn }, stored?.key);
    draft.clear();
    if (content.isQuestion) void notifications?.offer();
    return true;
  }

  async function leave(): Promise<void> {
    const isLoss = draft.isUnsaved && stored && holdsWork(stored);
    if (!isLoss || (await askToConfirm(LEAVE_UNSAVED))) goBack();
  }

  async function startOver(): Promise<void> {
    if (await askToConfirm(START_OVER)) draft.clear();
  }

  const about = content.outing ? `, about ${content.outing.title}` : '';
  return (
    <WritingForm
      title="New post"
      kind="post"
      draft={draft}
      picker={picker}
      action="Post"
      onSubmit={post}
      onLeave={leave}
      banner={
        offeredOuting && (
          <Banner
            glyph={MapPin}
            tone="river"
            message={`Here is your earlier draft${about}. Is it about ${offeredOuting.title} now?`}
            action={{ label: 'Move it', onPress: () => change(() => ({ outing: offeredOuting })) }}
          />
        )
      }
    >
      <PostOptions content={content} change={change} />
      <AppText kind="caption" tone="faded">
        Anyone can see this post. We remove each photo’s location.
      </AppText>
      {stored && (
        <Button weight="text" tone="faded" label="Clear draft" onPress={() => void startOver()} />
      )}
    </WritingForm>
  );
}
