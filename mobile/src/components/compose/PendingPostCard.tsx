import { tidyText } from '@nature-guide/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { PhotoGrid } from '@/components/shared/PhotoGrid';
import { Badge, Card, Chip } from '@/components/ui';
import { useShownPhotos } from '@/hooks/useShownPhotos';
import { isNotSent, type PendingPost, type SendState } from '@/lib/outbox';
import { useSession } from '@/store/session';
import { SendStatus } from './SendStatus';

function StateBadge({ status }: { status: SendState }): ReactElement {
  if (isNotSent(status)) return <Badge glyph={CircleAlert} label="Not sent" tone="berry" />;
  if (status.state === 'editing') return <Badge glyph={Pencil} label="Editing" tone="amber" />;
  if (status.state === 'sending') return <Badge glyph={Send} label="Sending" tone="amber" />;
  return <Badge glyph={Clock} label="Queued" tone="amber" />;
}

/** A post that is still on the device, at the top of its author's stream. */
export function PendingPostCard({ pending }: { pending: PendingPost }): ReactElement | null {
  const { item, status } = pending;
  const { text, isQuestion, outing, species, hidePlace } = item.content;
  const author = useSession((session) => session.profile);
  const photos = useShownPhotos(item.content.photos);
  if (!author) return null;
  return (
    <Card
      role="article"
      aria-label="Unsent post"
      edge={isNotSent(status) ? 'failed' : 'waiting'}
      className="gap-2 px-3 pt-3"
    >
      <View className="flex-row">
        <Byline
          author={author}
          time={new Date(item.createdAt).toISOString()}
          badges={
            <>
              {isQuestion && <Badge glyph={CircleQuestionMark} label="Question" tone="amber" />}
              <StateBadge status={status} />
            </>
          }
        />
      </View>
      <FoldedText text={tidyText(text)} />
      <PhotoGrid photos={photos} />
      {(outing ?? species) && (
        <View className="flex-row flex-wrap gap-2">
          {outing && <Chip glyph={hidePlace ? Lock : MapPin} tone="river" label={outing.title} />}
          {species && <Chip glyph={Leaf} tone="fern" label={species.commonName} />}
        </View>
      )}
      <SendStatus pending={pending} />
    </Card>
  );
}
