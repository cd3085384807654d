import type { Proposal } from '@nature-guide/contract';
import equal from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/lib/api/client';
import type { ContentDraft, Writing } from '@/lib/outbox/drafts';
import type { Device } from '@/lib/outbox/ports';
import { releasePhotos } from '@/lib/outbox/records';
import type { Drafts } from '@/runtime/drafts';
import type { AuthorApi } from './api';
import { isUploaded, picturesOf, replacePicture, titleOf, toDraft, type Draft } from './draft';
import { mergeDrafts, type Choose } from './merge';

const SAVE_AFTER_MS = 1000;
const RETRY_AFTER_MS = 5000;
const RECORD_PREFIX = 'proposal/';
const PHOTO_LOST = 'One photo could not be saved. Please add it again.';
const MERGED = 'What you changed somewhere else is here too, so give it a read.';
const UNDECIDED = { code: 'edit_conflict', message: 'Pick which to keep.' };

export interface Workspace {
  api: AuthorApi;
  drafts: Drafts;
  device: Device;
}

/** Kept on the device for as long as the server lacks any of it. */
interface Work {
  /** The server's copy, at `revision`. */
  base: Draft;
  revision: number;
  /** Went out and got no answer. It goes again as it is, or it could pass for another device's. */
  sent: Draft | null;
  draft: Draft;
}

/** It has the outline of the app's drafts, by which signing out there counts it. */
interface WorkRecord extends ContentDraft<Writing> {
  work: Work;
}

export interface AutosaveState {
  proposal: Proposal;
  work: Work;
  /** Why the last attempt to reach the server failed. */
  failure: ApiError | null;
  notice: string | null;
  /** Fields that another device has set otherwise. Nothing is saved until the author picks a side. */
  clashes: string[];
}

export const isSaved = ({ base, sent, draft }: Work): boolean => !sent && equal(base, draft);

export const recordName = (proposalId: string): string => RECORD_PREFIX + proposalId;

export const willPass = ({ kind, status }: ApiError): boolean =>
  kind !== 'refused' || status === 429;

function untouched({ outing, revision }: Proposal): Work {
  const draft = toDraft(outing);
  return { base: draft, revision, sent: null, draft };
}

/** One open proposal. Each change is on the device at once, and on the server a moment later. */
export class Autosave {
  readonly store: StoreApi<AutosaveState>;
  private readonly id: string;
  private turn: Promise<unknown> = Promise.resolve();
  private cancelTimer: (() => void) | null = null;
  /** The unsaved work was typed in this tab, not shown from another. */
  private isTypedHere = false;

  private constructor(
    private readonly workspace: Workspace,
    proposal: Proposal,
  ) {
    this.id = proposal.id;
    this.store = createStore<AutosaveState>(() => ({
      proposal,
      work: untouched(proposal),
      failure: null,
      notice: null,
      clashes: [],
    }));
  }

  static async open(workspace: Workspace, id: string): Promise<Autosave> {
    const autosave = new Autosave(workspace, await workspace.api.getProposal(id));
    const work = await autosave.readRecord();
    if (work) {
      autosave.store.setState({ work });
      autosave.syncAfter(0);
    }
    return autosave;
  }

  /** Sends what closed tabs left on the device. What cannot go now stays there. */
  static async sendLeftovers(workspace: Workspace): Promise<void> {
    for (const name of await workspace.drafts.storedNames()) {
      if (!name.startsWith(RECORD_PREFIX)) continue;
      await Autosave.open(workspace, name.slice(RECORD_PREFIX.length))
        .then((autosave) => autosave.sync())
        .catch(async (error: ApiError) => {
          // It has been deleted on another device.
          if (error.body?.code === 'not_found') await workspace.drafts.set(name, null);
        });
    }
  }

  change(edit: (draft: Draft) => Draft): void {
    this.isTypedHere = true;
    this.keep({ draft: edit(this.work.draft) });
    this.syncAfter(SAVE_AFTER_MS);
  }

  /** Tabs share one record, so each shows what the other types, with or without a signal. */
  async followOtherTab(): Promise<void> {
    const work = await this.readRecord();
    if (work) {
      this.isTypedHere = false;
      return this.store.setState({ work });
    }
    // The other tab has saved it all. What this one shows stands until the server's copy comes.
    if (!this.isTypedHere)
      this.store.setState({ work: { ...this.work, base: this.work.draft, sent: null } });
    this.syncAfter(0);
  }

  /** Sends what is unsaved, or else fetches what is new. A failure is shown, and also rejects. */
  sync(): Promise<void> {
    const attempt = this.turn.then(() => this.exchange());
    this.turn = attempt.then(
      () => this.settle(null),
      (error: ApiError) => this.settle(error),
    );
    return attempt;
  }

  /** Resolves once the server has all that has been typed. */
  async flush(): Promise<void> {
    do await this.sync();
    while (this.hasWorkToSend);
  }

  async resolveClashes(winner: 'mine' | 'theirs'): Promise<void> {
    await this.turn;
    await this.takeIn(this.store.getState().proposal, winner);
    await this.sync();
  }

  /** Gives up what is unsaved. */
  async forget(): Promise<void> {
    await this.turn;
    this.keep(untouched(this.store.getState().proposal));
  }

  syncAfter(milliseconds: number): void {
    this.cancelTimer ??= this.workspace.device.clock.after(milliseconds, () => {
      this.cancelTimer = null;
      void this.sync();
    });
  }

  private get work(): Work {
    return this.store.getState().work;
  }

  private get hasWorkToSend(): boolean {
    return !isSaved(this.work) && this.store.getState().proposal.state !== 'submitted';
  }

  private async readRecord(): Promise<Work | null> {
    await this.workspace.drafts.load(recordName(this.id));
    return this.workspace.drafts.get<WorkRecord>(recordName(this.id))?.value?.work ?? null;
  }

  private keep(changes: Partial<Work>): void {
    const wasSaved = isSaved(this.work);
    const work = { ...this.work, ...changes };
    this.store.setState({ work });
    // A tab that only reads must not clear what another has just written.
    if (wasSaved && isSaved(work)) return;
    const record: WorkRecord = {
      key: this.id,
      content: { text: titleOf(work.draft), photos: [] },
      work,
    };
    void this.workspace.drafts.set(recordName(this.id), isSaved(work) ? null : record);
  }

  private settle(failure: ApiError | null): void {
    this.store.setState({ failure });
    this.cancelTimer?.();
    this.cancelTimer = null;
    if (failure && willPass(failure)) this.syncAfter(RETRY_AFTER_MS);
    else if (!failure && this.hasWorkToSend) this.syncAfter(SAVE_AFTER_MS);
  }

  private async exchange(): Promise<void> {
    const { api } = this.workspace;
    if (!this.hasWorkToSend) return this.takeIn(api.getProposal(this.id));
    await this.uploadPictures();
    const sent = this.work.sent ?? this.work.draft;
    this.keep({ sent });
    try {
      await this.takeIn(api.saveProposal(this.id, { outing: sent, revision: this.work.revision }));
    } catch (error) {
      if (!(error instanceof ApiError) || willPass(error)) throw error;
      if (error.status === 409) return this.takeIn(api.getProposal(this.id));
      this.keep({ sent: null });
      if (!error.body?.missingPhotoUrls) throw error;
      for (const url of error.body.missingPhotoUrls) this.replace(url, '');
    }
  }

  private async uploadPictures(): Promise<void> {
    const { api, device } = this.workspace;
    for (;;) {
      const name = picturesOf(this.work.draft).find((picture) => !isUploaded(picture));
      if (!name) return;
      const url = await api.uploadPhoto(name).catch((error: ApiError) => {
        // Any other refusal is about the account or the signal, and the photo waits.
        if (error.body?.code.includes('photo')) return '';
        throw error;
      });
      this.replace(name, url);
      await releasePhotos(device, [name]);
    }
  }

  private replace(picture: string, url: string): void {
    if (!picturesOf(this.work.draft).includes(picture)) return;
    this.keep({ draft: replacePicture(this.work.draft, picture, url) });
    if (!url) this.store.setState({ notice: PHOTO_LOST });
  }

  private async takeIn(
    answer: Proposal | Promise<Proposal>,
    winner?: 'mine' | 'theirs',
  ): Promise<void> {
    const asked = this.work;
    const proposal = await answer;
    const { base, sent, draft, revision } = this.work;
    // Another tab has fetched or begun to save meanwhile, and knows at least as much as this answer.
    const isOvertaken = revision !== asked.revision || !equal(sent, asked.sent);
    if (isOvertaken && revision >= proposal.revision) {
      return this.store.setState({ proposal, clashes: [] });
    }
    const theirs = toDraft(proposal.outing);
    const clashes: string[] = [];
    const choose: Choose = (field, values) => {
      if (!winner) clashes.push(field);
      return values[winner ?? 'mine'];
    };
    const withSent = mergeDrafts(base, sent ?? base, theirs, choose);
    const merged = mergeDrafts(sent ?? base, draft, withSent, choose);
    this.store.setState({ proposal, clashes });
    if (clashes.length > 0) throw new ApiError('refused', 409, UNDECIDED);
    if (!isSaved(this.work) && !equal(merged, draft)) this.store.setState({ notice: MERGED });
    this.keep({ base: theirs, revision: proposal.revision, sent: null, draft: merged });
  }
}
