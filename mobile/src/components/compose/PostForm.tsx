import { TEXT_RULES, textLength, textProblem } from '@nature-guide/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, type TextInput } from 'react-native';
import { Banner, Button, Field, FormScroll, LengthCounter, Screen, AppText } from '@/components/ui';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import type { PostDrafting } from '@/hooks/usePostDraft';
import { CANNOT_SAVE } from '@/lib/outbox';
import { askToConfirm } from '@/runtime/screen';
import { goBack } from '@/utils/navigation';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { PhotoTray, roomFor } from './PhotoTray';
import { PostOptions } from './PostOptions';

export function PostForm({ draft }: { draft: PostDrafting }): ReactElement {
  const { content, isEdit, hasChanges, isUnsaved, change } = draft;
  const room = roomFor(content.photos);
  const picker = usePhotoPicking(
    (photo) => change(({ photos }) => ({ photos: [...photos, { ...photo, description: '' }] })),
    { room },
  );
  const [stage, setStage] = useState<'writing' | 'refused' | 'saving' | 'failed'>('writing');
  const input = useRef<TextInput>(null);

  const rule = TEXT_RULES.post;
  const problem = textProblem(content.text, rule);
  // An empty box is no mistake until Post is pressed.
  const showsProblem = stage === 'refused' || textLength(content.text) > rule.max;

  function submit(): void {
    if (problem) {
      setStage('refused');
      return input.current?.focus();
    }
    setStage('saving');
    draft.submit().then(goBack, () => setStage('failed'));
  }

  async function leave(): Promise<void> {
    const isLoss = hasChanges && (isEdit || isUnsaved);
    if (isLoss && !(await askToConfirm(isEdit ? LEAVE_EDIT : LEAVE_UNSAVED))) return;
    if (isEdit) draft.clear();
    goBack();
  }

  async function startOver(): Promise<void> {
    if (await askToConfirm(START_OVER)) draft.clear();
  }

  return (
    <Screen
      title={isEdit ? 'Edit post' : 'New post'}
      leave="close"
      onLeave={() => void leave()}
      actions={
        hasChanges && (
          <AppText
            kind="smallFigure"
            tone={isUnsaved ? 'berry' : 'faded'}
            className="shrink pr-2.5"
          >
            {isUnsaved ? 'Draft not saved' : 'Draft saved'}
          </AppText>
        )
      }
      footer={
        <>
          {stage === 'failed' && (
            <Banner glyph={TriangleAlert} tone="berry" message={CANNOT_SAVE} />
          )}
          <Button
            label={isEdit ? 'Save and send' : 'Post'}
            busy={stage === 'saving'}
            disabled={picker.busy}
            onPress={submit}
          />
        </>
      }
    >
      <FormScroll
        // In a browser, dismissing on drag blurs the field whenever the page scrolls to it.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerClassName="gap-4 px-4 pb-6 pt-1"
      >
        <PhotoSourceButtons picker={picker} limit={room} />
        <PhotoTray photos={content.photos} picker={picker} change={change} />
        <Field
          ref={input}
          label="Post text"
          placeholder={content.isQuestion ? 'What would you like to know?' : 'What did you see?'}
          multiline
          value={content.text}
          onChangeText={(text) => change(() => ({ text }))}
          problem={showsProblem ? problem : null}
          className="max-h-56 min-h-28"
          footer={<LengthCounter text={content.text} rule={rule} />}
        />
        <PostOptions content={content} change={change} />
        <AppText kind="caption" tone="faded">
          Anyone can see this post. Photos lose their location data.
        </AppText>
        {hasChanges && !isEdit && (
          <Button weight="text" tone="faded" label="Clear draft" onPress={() => void startOver()} />
        )}
      </FormScroll>
    </Screen>
  );
}

const LEAVE_EDIT = {
  title: 'Discard your changes?',
  message: 'The post stays as it was.',
  action: 'Discard changes',
};

const LEAVE_UNSAVED = {
  title: 'Leave this draft?',
  message: 'This device could not save it, so it will be lost when the app closes.',
  action: 'Leave',
};

const START_OVER = {
  title: 'Clear this draft?',
  message: 'Its text and photos will be removed.',
  action: 'Clear',
};
