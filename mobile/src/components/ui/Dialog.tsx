import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from './Card';
import { Contours } from './Contours';
import { FormScroll } from './FormScroll';
import { Headline, type HeadlineProps } from './Headline';
import { Overlay } from './Overlay';
import { KeyboardAvoidingView } from './phoneViews';
import { Scrim } from './Scrim';

const MARGIN = 24;

interface DialogProps extends HeadlineProps {
  onClose: () => void;
  /** Its fields and buttons. */
  children: ReactNode;
}

/** A centred card. It is open for as long as it is rendered. */
export function Dialog({ onClose, children, ...headline }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={headline.title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={{ flex: 1 }}
      >
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-center px-4"
          style={{ paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }}
        >
          <Card className="max-h-full w-full max-w-[344px] overflow-hidden">
            {headline.glyph && <Contours />}
            <FormScroll contentContainerClassName="gap-2 px-4 pb-3 pt-5">
              <View className="mb-2">
                <Headline {...headline} />
              </View>
              {children}
            </FormScroll>
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
