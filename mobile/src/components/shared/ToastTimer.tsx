import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '@/store/toast';

const SHOWN_MS = { done: 3000, info: 4000, problem: 5000 };

/** Speaks each toast once, and takes it away in time. The screen in front draws it. */
export function ToastTimer(): null {
  const { id, message, kind } = useToast((state) => state.toast) ?? {};
  useEffect(() => {
    if (!message || !kind) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS[kind]);
    return () => clearTimeout(timer);
  }, [id, message, kind]);
  return null;
}
