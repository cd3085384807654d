import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useBrowserBack } from '@/hooks/useBrowserBack';
import { GestureHandlerRootView } from './phoneViews';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer above the screen that keeps focus, and closes on Escape or Back. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  useBrowserBack(onClose);
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  const layer = (
    // iOS flattens a layout-only view away, which would lose VoiceOver's escape handler.
    <GestureHandlerRootView
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      {children}
    </GestureHandlerRootView>
  );
  // iOS refuses to present one Modal while another is leaving, as when a menu opens a dialog.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}
