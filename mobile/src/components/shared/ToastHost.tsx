import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Icon, AppText } from '@/components/ui';
import { useToast } from '@/store/toast';
import { SHADOWS } from '@/theme';

const LOOKS = {
  done: { glyph: CircleCheck, tone: 'fern', shownMs: 3000 },
  info: { glyph: Info, tone: 'river', shownMs: 4000 },
  problem: { glyph: CircleAlert, tone: 'berry', shownMs: 5000 },
} as const;

export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToast.setState({ toast: null }), LOOKS[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View
      aria-live="polite"
      className="pointer-events-none absolute inset-x-4"
      style={{ top: top + 8 }}
    >
      {toast && (
        <Card
          style={SHADOWS.floating}
          className="flex-row items-center gap-3 px-4 py-3 web:motion-safe:animate-arrive"
        >
          <Icon glyph={LOOKS[toast.kind].glyph} tone={LOOKS[toast.kind].tone} />
          <AppText className="flex-1">{toast.message}</AppText>
        </Card>
      )}
    </View>
  );
}
