import { TEXT_RULES, textLength, textProblem } from '@nature-guide/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, type TextInput } from 'react-native';
import { SuspendedBanner } from '@/components/moderation/SuspendedBanner';
import { Banner, Button, Field, FormScroll, LengthCounter, Screen, AppText } from '@/components/ui';
import type { Drafting } from '@/hooks/useDraft';
import type { PhotoPicking } from '@/hooks/usePhotoPicking';
import { CANNOT_SAVE, DiscardedError, holdsWork, type Content, type Writing } from '@/lib/outbox';
import { goBack } from '@/utils/navigation';
import { PhotoMessages, PhotoSourceButtons } from './PhotoSourceButtons';
import { PhotoTray } from './PhotoTray';

interface WritingFormProps {
  title: string;
  kind: 'post' | 'comment';
  draft: Pick<Drafting<Content>, 'stored' | 'isUnsaved'> & Pick<Drafting<Writing>, 'change'>;
  picker: PhotoPicking;
  /** The label of the button that sends it. */
  action: string;
  /** Gives false when the person turns back, and rejects when the writing cannot be queued. */
  onSubmit: () => Promise<boolean>;
  onLeave: () => Promise<void>;
  banner?: ReactNode;
  /** The choices below the text. */
  children: ReactNode;
}

function promptFor(content?: Content): string {
  if (content && 'postId' in content) return 'Your comment';
  return content?.isQuestion ? 'What would you like to know?' : 'What did you see?';
}

/** The photos and the text of a new post, or of an edit. */
export function WritingForm({
  title,
  kind,
  draft: { stored, isUnsaved, change },
  picker,
  action,
  onSubmit,
  onLeave,
  banner,
  children,
}: WritingFormProps): ReactElement {
  const [stage, setStage] = useState<'writing' | 'refused' | 'saving'>('writing');
  const [failure, setFailure] = useState<string | null>(null);
  const input = useRef<TextInput>(null);
  const { text = '', photos = [] } = stored?.content ?? {};

  const rule = TEXT_RULES[kind];
  const problem = textProblem(text, rule);
  // An empty box is no mistake until the button is pressed.
  const showsProblem = stage === 'refused' || textLength(text) > rule.max;

  async function submit(): Promise<void> {
    if (problem) {
      setStage('refused');
      return input.current?.focus();
    }
    setStage('saving');
    setFailure(null);
    const isQueued = await onSubmit().catch((error: unknown) =>
      setFailure(error instanceof DiscardedError ? error.message : CANNOT_SAVE),
    );
    if (isQueued) goBack();
    else setStage('writing');
  }

  return (
    <Screen
      title={title}
      leave="close"
      onLeave={() => void onLeave()}
      actions={
        stored &&
        holdsWork(stored) && (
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
          {failure && <Banner glyph={TriangleAlert} tone="berry" message={failure} />}
          <Button
            label={action}
            busy={stage === 'saving'}
            disabled={picker.busy}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <SuspendedBanner />
      {stored !== undefined && (
        <FormScroll
          // In a browser, dismissing on drag blurs the field whenever the page scrolls to it.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerClassName="gap-4 px-4 pb-6 pt-1"
        >
          {banner}
          <PhotoSourceButtons picker={picker} />
          <PhotoMessages picker={picker} />
          <PhotoTray photos={photos} picker={picker} change={change} />
          <Field
            ref={input}
            label={kind === 'post' ? 'Post text' : 'Edited comment'}
            placeholder={promptFor(stored?.content)}
            multiline
            value={text}
            onChangeText={(typed) => change(() => ({ text: typed }))}
            problem={showsProblem ? problem : null}
            className="max-h-56 min-h-28"
            footer={<LengthCounter text={text} rule={rule} />}
          />
          {children}
        </FormScroll>
      )}
    </Screen>
  );
}
