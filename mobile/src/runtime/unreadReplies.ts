import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { queryKeys } from '@/lib/api/queryKeys';
import type { SavedCopies } from '@/lib/storage/savedCopies';

const COPY_NAME = 'unread-replies';

/** The server's count of an account's unread replies. It is saved, for a start with no signal. */
export class UnreadReplies {
  readonly store = createStore(() => ({ count: 0 }));
  private isFromServer = false;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly savedCopies: SavedCopies,
  ) {}

  async restore(): Promise<void> {
    const saved = await this.savedCopies.read(COPY_NAME).catch(() => null);
    if (!this.isFromServer) this.store.setState({ count: Number(saved) || 0 });
  }

  set(count: number): void {
    this.isFromServer = true;
    void this.savedCopies.write(COPY_NAME, String(count));
    if (count === this.store.getState().count) return;
    this.store.setState({ count });
    void this.queryClient.invalidateQueries({ queryKey: queryKeys.replies });
  }
}
