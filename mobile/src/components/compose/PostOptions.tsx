import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Card, Row, SwitchRow } from '@/components/ui';
import type { PostDrafting } from '@/hooks/usePostDraft';
import { OutingPicker } from './OutingPicker';
import { SpeciesPicker } from './SpeciesPicker';

export function PostOptions({
  content,
  change,
}: Pick<PostDrafting, 'content' | 'change'>): ReactElement {
  const [open, setOpen] = useState<'outing' | 'species' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <Card className="py-1">
      <SwitchRow
        glyph={CircleQuestionMark}
        tone="amber"
        title="This is a question"
        detail="Asks local naturalists for an answer"
        value={content.isQuestion}
        onChange={(isQuestion) => change(() => ({ isQuestion }))}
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
    </Card>
  );
}
