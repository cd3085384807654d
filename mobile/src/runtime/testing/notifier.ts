import { vi } from 'vitest';
import type { Notifier, ReplyNotification } from '@/lib/notifications/types';

/** The system's notifications, in memory. */
export class TestNotifier implements Notifier {
  allows = true;
  /** All that were ever shown, and those that are still in the tray. */
  readonly shown: ReplyNotification[] = [];
  tray: ReplyNotification[] = [];

  isAllowed = async () => this.allows;
  requestPermission = vi.fn(this.isAllowed);
  onTap = () => () => undefined;

  async show(notification: ReplyNotification) {
    this.shown.push(notification);
    this.tray.push(notification);
  }

  async dismissForPost(postId: string) {
    this.tray = this.tray.filter((notification) => notification.postId !== postId);
  }

  async dismissAll() {
    this.tray = [];
  }
}
