import { TEXT_RULES, textLength, textProblem, type Post } from '@nature-guide/contract';
import Leaf from 'lucide-react-native/icons/leaf';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { SpeciesPicker } from '@/components/compose/SpeciesPicker';
import { Chip, Field, Icon, LengthCounter, SwitchRow, Touchable } from '@/components/ui';
import { useCommentDraft } from '@/hooks/useCommentDraft';
import { CANNOT_SAVE } from '@/lib/outbox';
import type { Account } from '@/runtime/account';
import { withAccount } from '@/runtime/signInGate';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { mayAnswer } from './PostCard';

const COUNTER_SHOWS_FROM = 400;

interface CommentBoxProps {
  post: Post;
  inputRef: Ref<TextInput>;
  autoFocus: boolean;
  onAdded: () => void;
}

export function CommentBox({ post, inputRef, autoFocus, onAdded }: CommentBoxProps): ReactElement {
  const { text, isAnswer, species, change, clear } = useCommentDraft(post.id);
  const [isPickingSpecies, setIsPickingSpecies] = useState(false);
  const canAnswer = useSession((session) => mayAnswer(session, post));
  const isSaving = useRef(false);
  const length = textLength(text);
  const problem = textProblem(text, TEXT_RULES.comment);

  const send = async ({ outbox }: Account): Promise<void> => {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await outbox.addComment({
        postId: post.id,
        text,
        isAnswer,
        species: isAnswer ? species : null,
      });
      clear();
      onAdded();
    } catch {
      showToast(CANNOT_SAVE, 'problem');
    } finally {
      isSaving.current = false;
    }
  };

  return (
    <>
      {canAnswer && (
        <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
          <SwitchRow
            title="This answers it"
            value={isAnswer}
            onChange={(value) => change({ isAnswer: value })}
            className="-mx-3 min-w-52 grow"
          />
          {isAnswer && (
            <Chip
              glyph={Leaf}
              tone="fern"
              label={species?.commonName ?? 'Name the species'}
              onPress={() => setIsPickingSpecies(true)}
            />
          )}
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Field
            ref={inputRef}
            label="Comment"
            placeholder={canAnswer && isAnswer ? 'Write your answer' : 'Add a comment'}
            multiline
            autoFocus={autoFocus}
            value={text}
            onChangeText={(typed) => change({ text: typed })}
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
          disabled={problem !== null}
          onPress={() => withAccount('comment', send)}
          className={`size-11.5 items-center justify-center rounded-full ${problem ? 'bg-well' : 'bg-fern'}`}
        >
          <Icon glyph={SendHorizontal} tone={problem ? 'faded' : 'onFill'} />
        </Touchable>
      </View>
      {isPickingSpecies && (
        <SpeciesPicker
          selected={species}
          onPick={(picked) => change({ species: picked })}
          onClose={() => setIsPickingSpecies(false)}
        />
      )}
    </>
  );
}
