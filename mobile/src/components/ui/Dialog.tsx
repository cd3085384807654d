import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { Tint } from './Badge';
import { Card } from './Card';
import { Contours } from './Contours';
import type { Glyph } from './Icon';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Words } from './Words';

interface DialogProps {
  glyph?: Glyph;
  tone?: Tint;
  title: string;
  message?: string;
  onClose: () => void;
  /** Its fields and buttons. */
  children: ReactNode;
}

/** A centred card. It is open for as long as it is rendered. */
export function Dialog({
  glyph,
  tone,
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement {
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-center px-6 py-12">
          <Scrim onPress={onClose} />
          <Card className="max-h-full w-full max-w-[360px] overflow-hidden">
            {glyph && <Contours />}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-2 p-6 pb-4"
            >
              <View className="mb-2 items-center gap-2">
                {glyph && <IconDisc glyph={glyph} tone={tone} />}
                <Words role="heading" aria-level={2} kind="heading" className="mt-2 text-center">
                  {title}
                </Words>
                {message ? (
                  <Words tone="faded" className="text-center">
                    {message}
                  </Words>
                ) : null}
              </View>
              {children}
            </ScrollView>
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
