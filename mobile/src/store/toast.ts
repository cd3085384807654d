import { create } from 'zustand';
import { messageOf } from '@/lib/api/client';

export interface Toast {
  message: string;
  kind: 'done' | 'info' | 'problem';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a toast, in place of any that is showing. */
export function showToast(message: string, kind: Toast['kind'] = 'done'): void {
  useToast.setState({ toast: { message, kind } });
}

export function showErrorToast(error: unknown): void {
  showToast(messageOf(error), 'problem');
}
