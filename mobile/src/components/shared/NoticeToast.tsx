import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Icon, Words } from '@/components/ui';
import { useNotice } from '@/store/notices';
import { SHADOWS } from '@/theme';

const LOOKS = {
  done: { glyph: CircleCheck, tone: 'fern', shownMs: 3000 },
  info: { glyph: Info, tone: 'river', shownMs: 4000 },
  problem: { glyph: CircleAlert, tone: 'berry', shownMs: 5000 },
} as const;

export function NoticeToast(): ReactElement {
  const notice = useNotice((state) => state.notice);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!notice) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(
      () => useNotice.setState({ notice: null }),
      LOOKS[notice.kind].shownMs,
    );
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    <View
      aria-live="polite"
      className="pointer-events-none absolute inset-x-4"
      style={{ top: top + 8 }}
    >
      {notice && (
        <Card
          style={SHADOWS.floating}
          className="flex-row items-center gap-3 px-4 py-3 web:motion-safe:animate-arrive"
        >
          <Icon glyph={LOOKS[notice.kind].glyph} tone={LOOKS[notice.kind].tone} />
          <Words className="flex-1">{notice.message}</Words>
        </Card>
      )}
    </View>
  );
}
