import { textLength, withThousands, type TextRule } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function LengthCounter({ text, rule }: { text: string; rule: TextRule }): ReactElement {
  const length = textLength(text);
  return (
    <AppText
      kind="smallFigure"
      tone={length > rule.max ? 'berry' : 'faded'}
      className="self-end px-3 pb-2"
    >
      {withThousands(length)} / {withThousands(rule.max)}
    </AppText>
  );
}
