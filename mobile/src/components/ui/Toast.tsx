// A toast lies over nothing. It takes the place of the screen's title, and one that is too long
// for that gets a strip of its own below the screen's content, which keeps its place.
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { placeToast, useToast, type Toast } from '@/store/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';

const LOOKS = {
  done: { glyph: CircleCheck, fill: 'bg-ink' },
  info: { glyph: Info, fill: 'bg-ink' },
  problem: { glyph: CircleAlert, fill: 'bg-berry' },
} as const;

function useToastOnThisScreen(): Toast | null {
  const isFocused = useIsFocused();
  return useToast(({ toast }) => (isFocused ? toast : null));
}

function Message({ toast, className, ...view }: ViewProps & { toast: Toast }): ReactElement {
  const { glyph, fill } = LOOKS[toast.kind];
  return (
    <View
      role="alert"
      className={`min-h-11 flex-row items-center gap-2 ${fill} ${className}`}
      {...view}
    >
      <Icon glyph={glyph} tone="onFill" size={18} />
      <AppText kind="small" tone="onFill" className="shrink">
        {toast.message}
      </AppText>
    </View>
  );
}

/** Holds a screen's title, and fills the row that it is put in. Pair it with a ToastStrip. */
export function TitleSlot({ children }: { children: ReactNode }): ReactElement {
  const toast = useToastOnThisScreen();
  const [room, setRoom] = useState(44);
  const isTaken = toast?.place === 'title';
  return (
    <View
      className="min-h-11 flex-1 justify-center self-stretch"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <View className={isTaken ? 'opacity-0' : ''}>{children}</View>
      {toast && toast.place !== 'strip' && (
        <View className={`pointer-events-none absolute inset-x-0 ${isTaken ? '' : 'opacity-0'}`}>
          <Message
            key={toast.id}
            toast={toast}
            className="rounded-sheet px-3"
            onLayout={({ nativeEvent }) =>
              placeToast(toast, nativeEvent.layout.height < room + 1 ? 'title' : 'strip')
            }
          />
        </View>
      )}
    </View>
  );
}

export function ToastStrip({ className = '' }: { className?: string }): ReactElement | null {
  const toast = useToastOnThisScreen();
  if (toast?.place !== 'strip') return null;
  return <Message toast={toast} className={`px-4 py-2 ${className}`} />;
}
