import { SUSPENDED } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable, AppText, type TextTone } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { serverNow } from '@/lib/api/serverTime';
import {
  CANNOT_SAVE,
  hasNowhereToGo,
  isNotSent,
  needsAuthor,
  type Pending,
  type Refusal,
  type SendState,
  type WrittenItem,
} from '@/lib/outbox';
import { askToDiscard } from '@/runtime/discarding';
import { withAccount } from '@/runtime/signInGate';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { copyWords, startEditing } from './editActions';

const WAITS = {
  offline: 'Sends when you are back online',
  turn: 'Waiting to send',
  retrying: 'Trying again in a moment',
};

const isConflict = (status: SendState): boolean =>
  status.state === 'refused' && status.edition !== undefined;

function sentenceFor(status: SendState): string {
  switch (status.state) {
    case 'queued':
      return WAITS[status.reason];
    case 'sending':
      return 'Sending…';
    case 'limited': {
      const time = new Date(status.until).toLocaleTimeString('en-US', {
        hour: 'numeric',
        minute: '2-digit',
      });
      const isToday =
        new Date(status.until).toDateString() === new Date(serverNow()).toDateString();
      return `${status.message} This one goes out by itself ${isToday ? '' : 'tomorrow '}at ${time}.`;
    }
    case 'signed_out':
      return 'Sign in to send';
    case 'editing':
      return 'Edit not finished – tap to go on';
    case 'failed':
    case 'refused':
      return isConflict(status) ? 'Use this version' : 'Not sent – tap to retry';
  }
}

interface SendStatusProps {
  pending: Pending<WrittenItem>;
  /** The id of the published post that this is an edit of. */
  postId?: string;
  /** Its post is on screen, so one that was hidden when this was refused has come back. */
  isPostOpen?: boolean;
}

/** Says where a queued post, comment or edit stands, and offers what can be done with it. */
export function SendStatus({
  pending: { item, status },
  postId,
  isPostOpen,
}: SendStatusProps): ReactElement {
  const account = useAccount();
  const noun = item.kind;
  const sentence = sentenceFor(status);
  const isStranded = hasNowhereToGo(status) && !isPostOpen;
  const edit = (): void => void startEditing(item, postId);
  const retry = (): void =>
    withAccount(noun, ({ outbox }) =>
      outbox.retry(item.key).catch(() => showToast(CANNOT_SAVE, 'problem')),
    );

  return (
    <View className="gap-1">
      {status.state === 'sending' && status.progress > 0 && <Progress fraction={status.progress} />}
      {status.state === 'refused' && <Reason refusal={status} />}
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        {!isStranded && (
          <View role="status" className="shrink grow basis-52 items-start">
            {needsAuthor(status) || status.state === 'signed_out' ? (
              <Action
                label={sentence}
                tone={isNotSent(status) && !isConflict(status) ? 'berry' : 'amber'}
                onPress={status.state === 'editing' ? edit : retry}
              />
            ) : (
              <AppText kind="small" tone={status.state === 'limited' ? 'amber' : 'faded'}>
                {sentence}
              </AppText>
            )}
          </View>
        )}
        <View className="flex-row gap-1">
          <Action
            label="Discard"
            spoken={`Discard ${item.isPublished && !isStranded ? 'changes' : noun}`}
            tone="faded"
            onPress={() => void askToDiscard(account, item.key)}
          />
          {isStranded ? (
            <Action
              label="Copy"
              spoken={`Copy ${noun}`}
              tone="fern"
              onPress={() => void copyWords(item.content.text)}
            />
          ) : (
            <Action label="Edit" spoken={`Edit ${noun}`} tone="fern" onPress={edit} />
          )}
        </View>
      </View>
    </View>
  );
}

function Reason({ refusal: { code, message } }: { refusal: Refusal }): ReactElement {
  const suspension = useSession(({ profile }) => profile?.suspended)
    ? 'Your account is suspended, so this stays on your device for now.'
    : 'This waited while your account was suspended. Send it if you still want to.';
  return (
    <AppText role="alert" kind="small" tone="berry">
      {code === SUSPENDED ? suspension : message}
    </AppText>
  );
}

interface ActionProps {
  label: string;
  spoken?: string;
  tone: TextTone;
  onPress: () => void;
}

function Action({ label, spoken, tone, onPress }: ActionProps): ReactElement {
  return (
    <Touchable
      aria-label={spoken}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full items-end justify-center"
    >
      <AppText kind="smallLabel" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

function Progress({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photos"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-well"
    >
      <View className="h-full rounded-full bg-fern" style={{ width: `${percent}%` }} />
    </View>
  );
}
