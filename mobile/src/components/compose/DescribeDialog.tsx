import { TEXT_RULES, textProblem, tidyText } from '@nature-guide/contract';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, Field, LengthCounter } from '@/components/ui';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { AttachedPhoto } from '@/lib/outbox';

interface DescribeDialogProps {
  photo: AttachedPhoto;
  /** Called as the person types, with every text that the server would take. */
  onSave: (description: string) => void;
  onClose: () => void;
}

export function DescribeDialog({ photo, onSave, onClose }: DescribeDialogProps): ReactElement {
  const uri = usePhotoUri(photo.name);
  const [text, setText] = useState(photo.description);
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
      <Image
        source={uri}
        accessibilityLabel=""
        contentFit="contain"
        style={{ height: 140, marginBottom: 4 }}
      />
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
