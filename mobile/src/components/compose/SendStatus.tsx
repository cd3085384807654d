import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable, AppText, type TextTone } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import {
  CANNOT_SAVE,
  isNotSent,
  type PendingComment,
  type PendingPost,
  type SendState,
} from '@/lib/outbox';
import { askToConfirm } from '@/runtime/screen';
import { withAccount } from '@/runtime/signInGate';
import { showToast } from '@/store/toast';

const WAITS = {
  offline: 'Sends when you are back online',
  turn: 'Waiting to send',
  retrying: 'Trying again in a moment',
};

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
      return `${status.message} This one goes out by itself at ${time}.`;
    }
    case 'signed_out':
      return 'Sign in to send';
    case 'failed':
    case 'refused':
      return 'Not sent – tap to retry';
  }
}

interface SendStatusProps {
  pending: PendingPost | PendingComment;
  onEdit: () => void;
}

/** Says where a queued post or comment stands, and offers what can be done with it. */
export function SendStatus({ pending: { item, status }, onEdit }: SendStatusProps): ReactElement {
  const { outbox } = useAccount();
  const noun = item.kind;
  const sentence = sentenceFor(status);
  const needsTap = isNotSent(status) || status.state === 'signed_out';

  async function discard(): Promise<void> {
    const isSure = await askToConfirm({
      title: `Discard this ${noun}?`,
      message: 'It will not be sent, and cannot be brought back.',
      action: 'Discard',
    });
    if (isSure) await outbox.discard(item.key).catch(() => showToast(CANNOT_SAVE, 'problem'));
  }

  return (
    <View className="gap-1">
      {status.state === 'sending' && status.progress > 0 && <Progress fraction={status.progress} />}
      {status.state === 'refused' && (
        <AppText role="alert" kind="small" tone="berry">
          {status.message}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View role="status" className="shrink grow items-start">
          {needsTap ? (
            <Action
              label={sentence}
              tone={isNotSent(status) ? 'berry' : 'amber'}
              onPress={() => withAccount(noun, () => outbox.retry(item.key))}
            />
          ) : (
            <AppText kind="small" tone={status.state === 'limited' ? 'amber' : 'faded'}>
              {sentence}
            </AppText>
          )}
        </View>
        <View className="flex-row gap-1">
          <Action
            label="Discard"
            spoken={`Discard ${noun}`}
            tone="faded"
            onPress={() => void discard()}
          />
          <Action label="Edit" spoken={`Edit ${noun}`} tone="fern" onPress={onEdit} />
        </View>
      </View>
    </View>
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
