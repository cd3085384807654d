import {
  TEXT_RULES,
  textLength,
  textProblem,
  type Post,
  type SpeciesLabel,
} from '@nature-guide/contract';
import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { askForName } from '@/components/account/NamePrompt';
import { CommentMarks, useMayName } from '@/components/compose/CommentMarks';
import { PhotoMessages, PhotoSourceButtons } from '@/components/compose/PhotoSourceButtons';
import { PhotoTray } from '@/components/compose/PhotoTray';
import { Field, Icon, IconButton, LengthCounter, Touchable } from '@/components/ui';
import { useCommentDraft, type CommentEntry } from '@/hooks/useDraft';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { blankComment, CANNOT_SAVE } from '@/lib/outbox';
import type { Account } from '@/runtime/account';
import { withAccount } from '@/runtime/signInGate';
import { replaceDraft } from '@/runtime/writing';
import { showToast } from '@/store/toast';
import { AgreeChips } from './AgreeChips';

const COUNTER_SHOWS_FROM = 400;

interface CommentBoxProps {
  post: Post;
  inputRef: Ref<TextInput>;
  /** Which button led here. It puts the cursor in the box, and sets "This answers it". */
  opensAs?: CommentEntry;
  onAdded: () => void;
}

export function CommentBox({ post, inputRef, opensAs, onAdded }: CommentBoxProps): ReactElement {
  const mayName = useMayName(post);
  const mayAnswer = mayName && post.isQuestion;
  // Whatever follows an answer is a plain comment, until its author says otherwise.
  const [hasSent, setHasSent] = useState(false);
  const draft = useCommentDraft(post.id, mayAnswer && !hasSent ? opensAs : undefined);
  const { content, change } = draft;
  const { text, photos } = content;
  // Only marks that are in sight are sent, so a sign-in on the way cannot make this an answer.
  const species = mayName ? content.species : null;
  const isAnswer = mayAnswer && (content.isAnswer || species !== null);

  const picker = usePhotoPicking({ ...draft.slot, use: 'comment' });
  const [showsSources, setShowsSources] = useState(false);
  if (showsSources && picker.busy) setShowsSources(false);
  const isSaving = useRef(false);
  const length = textLength(text);
  const problem = textProblem(text, TEXT_RULES.comment);
  const isReady = problem === null && !picker.busy;

  const submit = (queue: (account: Account) => Promise<void>): void =>
    withAccount('comment', async (account) => {
      if (isSaving.current) return;
      isSaving.current = true;
      try {
        if (!(await askForName())) return;
        await queue(account);
        setHasSent(true);
        onAdded();
      } catch {
        showToast(CANNOT_SAVE, 'problem');
      } finally {
        isSaving.current = false;
      }
    });

  const send = (): void =>
    submit(async (account) => {
      const comment = { postId: post.id, text, photos, isAnswer, species };
      await account.outbox.addComment(comment, draft.stored?.key);
      picker.dismissMessages();
      void replaceDraft(account, draft.slot.name, null);
    });

  const agree = (named: SpeciesLabel): void =>
    submit(({ outbox }) =>
      outbox.addComment({
        ...blankComment(post.id),
        text: `I agree: ${named.commonName}.`,
        isAnswer: post.isQuestion,
        species: named,
      }),
    );

  const prompt = photos.length > 0 ? 'Add a few words' : 'Add a comment';
  return (
    <>
      <CommentMarks post={post} content={{ ...content, isAnswer, species }} change={change}>
        {!species && post.namingCount > 0 && <AgreeChips post={post} onAgree={agree} />}
      </CommentMarks>
      {showsSources && <PhotoSourceButtons picker={picker} />}
      <PhotoMessages picker={picker} />
      <PhotoTray photos={photos} picker={picker} change={change} />
      <View className="flex-row items-end gap-2">
        <IconButton
          glyph={Camera}
          label="Add photos"
          aria-expanded={showsSources}
          tone={showsSources ? 'fern' : 'faded'}
          className="-mx-2"
          onPress={() => setShowsSources(!showsSources)}
        />
        <View className="flex-1">
          <Field
            ref={inputRef}
            label="Comment"
            placeholder={isAnswer ? 'Write your answer' : prompt}
            multiline
            autoFocus={opensAs !== undefined}
            value={text}
            onChangeText={(typed) => change(() => ({ text: typed }))}
            problem={length > 0 ? problem : null}
            className="max-h-32 web:[field-sizing:content]"
            footer={
              length >= COUNTER_SHOWS_FROM && (
                <LengthCounter text={text} rule={TEXT_RULES.comment} />
              )
            }
          />
        </View>
        <Touchable
          aria-label="Send comment"
          disabled={!isReady}
          onPress={send}
          className={`size-11.5 items-center justify-center rounded-full ${isReady ? 'bg-fern' : 'bg-well'}`}
        >
          <Icon glyph={SendHorizontal} tone={isReady ? 'onFill' : 'faded'} />
        </Touchable>
      </View>
    </>
  );
}
