import { editDraftName } from '@/lib/outbox';
import { changeDraft, openEdit, saveEdit } from '../writing';
import { TestApp } from './app';

/** The app, with the steps that its author takes in the editor. */
export class WritingApp extends TestApp {
  get cards() {
    const { pending } = this.account.pending.getState();
    return Object.fromEntries(pending.map((entry) => [entry.item.key, entry]));
  }

  async restart(options?: { isOnline: boolean }) {
    await this.open(options);
    await this.settle();
  }

  async type(item, text: string, changes = {}) {
    await openEdit(this.account, item);
    const slot = { name: editDraftName(item.key), blank: null };
    await changeDraft(this.account, slot, () => ({ text, ...changes }));
  }

  async draftOf(key: string) {
    await openEdit(this.account, this.cards[key].item);
    return this.account.drafts.get(editDraftName(key)).value.content.text;
  }

  async save(key: string) {
    await saveEdit(this.account, key);
    await this.settle();
  }

  async reconnect() {
    this.setOnline(true);
    await this.wait(60);
  }
}
