import { TEXT_RULES, textProblem, tidyText, type Photo } from '@nature-guide/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Dialog, Field, IconButton, LengthCounter } from '@/components/ui';
import { PhotoPreview } from './PhotoPreview';

const ORDINALS = ['first', 'second', 'third', 'fourth'];

interface DescribeDialogProps {
  photo: Photo;
  place: { index: number; count: number };
  /** Called as the person types, with every text that the server would take. */
  onSave: (description: string) => void;
  onMove: (index: number) => void;
  onClose: () => void;
}

export function DescribeDialog({
  photo,
  place: { index, count },
  onSave,
  onMove,
  onClose,
}: DescribeDialogProps): ReactElement {
  const [text, setText] = useState(photo.description ?? '');
  const rule = TEXT_RULES.photoDescription;
  const problem = textProblem(text, rule);

  function type(next: string): void {
    setText(next);
    if (!textProblem(next, rule)) onSave(tidyText(next));
  }

  // Closing now would drop the words that are over the limit without a question.
  const close = (): void => (problem ? undefined : onClose());

  return (
    <Dialog title="Describe this photo" onClose={close}>
      <PhotoPreview photo={photo} fit="contain" style={{ height: 140, marginBottom: 4 }} />
      {count > 1 && (
        <View className="-mt-2 flex-row items-center justify-center gap-2">
          <IconButton
            glyph={ChevronLeft}
            label="Move earlier"
            disabled={index === 0}
            className={index === 0 ? 'opacity-30' : ''}
            onPress={() => onMove(index - 1)}
          />
          <AppText kind="small" tone="faded" aria-live="polite" className="shrink">
            Shown {ORDINALS[index]} of {count}
          </AppText>
          <IconButton
            glyph={ChevronRight}
            label="Move later"
            disabled={index === count - 1}
            className={index === count - 1 ? 'opacity-30' : ''}
            onPress={() => onMove(index + 1)}
          />
        </View>
      )}
      <Field
        label="Photo description"
        placeholder="What it shows, for people who cannot see it"
        multiline
        autoFocus
        value={text}
        onChangeText={type}
        problem={problem}
        className="max-h-32 min-h-20"
        footer={<LengthCounter text={text} rule={rule} />}
      />
      <Button label="Done" disabled={problem !== null} onPress={close} className="my-2" />
    </Dialog>
  );
}
