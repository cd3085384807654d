import { create } from 'zustand';
import { messageOf } from '@/lib/api/client';

export interface Notice {
  message: string;
  kind: 'done' | 'info' | 'problem';
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** Shows a toast, in place of any that is showing. */
export function notify(message: string, kind: Notice['kind'] = 'done'): void {
  useNotice.setState({ notice: { message, kind } });
}

export function notifyFailure(error: unknown): void {
  notify(messageOf(error), 'problem');
}
