import { create } from 'zustand';
import { messageOf } from '@/lib/api/client';

export interface Toast {
  id: number;
  message: string;
  kind: 'done' | 'info' | 'problem';
  /** Unknown until the screen has measured it. */
  place?: 'title' | 'strip';
}

let shownCount = 0;

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a toast, in place of any that is showing. */
export function showToast(message: string, kind: Toast['kind'] = 'done'): void {
  useToast.setState({ toast: { id: ++shownCount, message, kind } });
}

export function placeToast(toast: Toast, place: Toast['place']): void {
  if (useToast.getState().toast?.id === toast.id) useToast.setState({ toast: { ...toast, place } });
}

export function showErrorToast(error: unknown): void {
  showToast(messageOf(error), 'problem');
}
