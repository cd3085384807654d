import type { Post } from '@nature-guide/contract';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import { AppText, Card, Chip, Row, SwitchRow, ChipRow } from '@/components/ui';
import { useNamings } from '@/hooks/useAnswers';
import { useSpecies } from '@/hooks/useCatalog';
import type { Change } from '@/hooks/useDraft';
import type { PostContent } from '@/lib/outbox';
import { readsAsQuestion, sensitivePhrases, speaksOfAny } from '@/lib/writing/offers';
import { OutingPicker } from './OutingPicker';
import { SeenChips } from './SeenChips';
import { SpeciesPicker } from './SpeciesPicker';

const UNPUBLISHED = { id: '', namingCount: 0, answerCount: 0 };

interface PostOptionsProps {
  content: PostContent;
  change: Change<PostContent>;
  /** In an edit, the post as the server has it. */
  published?: Pick<Post, keyof typeof UNPUBLISHED>;
}

export function PostOptions({
  content,
  change,
  published = UNPUBLISHED,
}: PostOptionsProps): ReactElement {
  const [open, setOpen] = useState<'outing' | 'species' | null>(null);
  const close = (): void => setOpen(null);
  const catalog = useSpecies().data;
  const phrases = useMemo(() => sensitivePhrases(catalog ?? []), [catalog]);
  const speciesIds = [content, ...useNamings(published)].map(({ species }) => species?.id);
  const sensitive = catalog?.find((tag) => tag.sensitive && speciesIds.includes(tag.id));
  const isPrivate = content.hidePlace || sensitive !== undefined;
  const hasAnswer = published.answerCount > 0;
  const isQuestion = content.isQuestion || hasAnswer;

  return (
    <>
      <ChipRow>
        <SeenChips content={content} onChoose={(seenOn) => change(() => ({ seenOn }))} />
        {!isQuestion && readsAsQuestion(content.text) && (
          <Chip
            glyph={CircleQuestionMark}
            tone="amber"
            label="Make it a question"
            onPress={() => change(() => ({ isQuestion: true }))}
          />
        )}
        {!isPrivate && speaksOfAny(content.text, phrases) && (
          <Chip
            glyph={Lock}
            tone="river"
            label="Keep the place private"
            onPress={() => change(() => ({ hidePlace: true }))}
          />
        )}
      </ChipRow>
      <Card className="py-1">
        <SwitchRow
          glyph={CircleQuestionMark}
          tone="amber"
          title="This is a question"
          detail={
            hasAnswer ? 'It has an answer, so it stays one' : 'Asks local naturalists for an answer'
          }
          value={isQuestion}
          disabled={hasAnswer}
          onChange={(value) => change(() => ({ isQuestion: value }))}
        />
        <Row
          glyph={MapPin}
          tone="river"
          title="Outing"
          detail={content.outing?.title ?? 'Optional'}
          onPress={() => setOpen('outing')}
        />
        <Row
          glyph={Leaf}
          tone="fern"
          title="Species"
          detail={content.species?.commonName ?? 'Optional'}
          onPress={() => setOpen('species')}
        />
        <SwitchRow
          glyph={Lock}
          title="Keep the place private"
          detail={sensitive && `Always on for the ${sensitive.commonName}, which crowds can harm`}
          value={isPrivate}
          disabled={sensitive !== undefined}
          onChange={(hidePlace) => change(() => ({ hidePlace }))}
        />
        {isPrivate && (
          <AppText role="status" kind="small" tone="faded" className="px-3 pb-2">
            Only you will see the outing. Your words, photos and the day’s other posts can still
            give the place away.
          </AppText>
        )}
      </Card>
      {open === 'outing' && (
        <OutingPicker
          selected={content.outing}
          onPick={(outing) => change(() => ({ outing }))}
          onClose={close}
        />
      )}
      {open === 'species' && (
        <SpeciesPicker
          selected={content.species}
          outingId={content.outing?.id}
          onPick={(species) => change(() => ({ species }))}
          onClose={close}
        />
      )}
    </>
  );
}
