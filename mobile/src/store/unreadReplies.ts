import { create } from 'zustand';
import { queryClient } from './queries';
import { ownerOf, useSession } from './session';

export const REPLIES_KEY = ['replies'];

export const useUnreadReplies = create<{ count: number }>(() => ({ count: 0 }));

/** The count is always the server's. */
export function setUnreadReplies(count: number): void {
  if (count === useUnreadReplies.getState().count) return;
  useUnreadReplies.setState({ count });
  void queryClient.invalidateQueries({ queryKey: REPLIES_KEY });
}

useSession.subscribe((session, before) => {
  if (ownerOf(session) !== ownerOf(before)) useUnreadReplies.setState({ count: 0 });
});
