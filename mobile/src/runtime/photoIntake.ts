// Brings picked photos into a draft. It goes on when the screen closes, and ends with the draft.
import { LIMITS } from '@nature-guide/contract';
import { ApiError } from '@/lib/api/client';
import type { ContentDraft } from '@/lib/outbox';
import { reduceAndKeep } from '@/lib/photos/reduce';
import type { Original, PhotoPicker } from '@/lib/photos/types';
import type { Intake } from '@/store/screen';
import { showToast } from '@/store/toast';
import type { Account } from './account';
import { currentAccount } from './session';
import { changeDraft, type DraftSlot } from './writing';

const LAST_TARGET = 'photo-target';

export const NO_INTAKE: Intake = { batches: [], problems: [], notes: [] };

export const PHOTO_USES = {
  post: { limit: LIMITS.photosPerPost, edgePixels: LIMITS.photoEdgePixels },
  comment: { limit: LIMITS.photosPerComment, edgePixels: LIMITS.photoEdgePixels },
  avatar: { limit: 1, edgePixels: 512 },
};

export interface PhotoTarget extends DraftSlot {
  use: keyof typeof PHOTO_USES;
}

export function changeIntake(
  { screen }: Account,
  name: string,
  changesOf: (intake: Intake) => Partial<Intake>,
): void {
  const { intakes } = screen.getState();
  const before = intakes[name] ?? NO_INTAKE;
  screen.setState({ intakes: { ...intakes, [name]: { ...before, ...changesOf(before) } } });
}

/** The photos that are still being prepared for this draft will not be added. */
export function cancelIntake(account: Account, name: string): void {
  changeIntake(account, name, () => NO_INTAKE);
}

export function limitOf({ use }: PhotoTarget): string {
  return `A ${use} can have at most ${PHOTO_USES[use].limit} photos.`;
}

/** A new avatar takes the place of the last, so there is always room for one. */
export function roomIn({ drafts }: Account, { name, use }: PhotoTarget): number {
  const count = drafts.get<ContentDraft>(name)?.value?.content.photos.length ?? 0;
  return PHOTO_USES[use].limit - (use === 'avatar' ? 0 : count);
}

/** Resolves to the reasons for which any were left out. */
export async function addPhotos(
  account: Account,
  target: PhotoTarget,
  batch: Original[],
): Promise<string[]> {
  const { limit, edgePixels } = PHOTO_USES[target.use];
  const isWanted = (): boolean =>
    account === currentAccount() &&
    Boolean(account.screen.getState().intakes[target.name]?.batches.includes(batch));
  const problems = new Set<string>();
  const notes: string[] = [];

  async function add(original: Original): Promise<void> {
    const checkRoom = (): void => {
      if (roomIn(account, target) < 1)
        throw new Error(`${limitOf(target)} The rest were left out.`);
    };
    checkRoom();
    const { note, ...photo } = await reduceAndKeep(original, edgePixels);
    if (!isWanted() || roomIn(account, target) < 1) {
      await account.device.photos.remove(photo.name);
      return checkRoom();
    }
    if (note) notes.push(note);
    await changeDraft(account, target, ({ photos }) => ({
      photos: [...photos, { ...photo, description: '' }].slice(-limit),
    }));
  }

  changeIntake(account, target.name, ({ batches }) => ({
    ...NO_INTAKE,
    batches: [...batches, batch],
  }));
  // One at a time: a decoded photo takes some 50 MB.
  for (const original of batch) {
    await add(original).catch(({ message }: Error) => problems.add(message));
    if (!isWanted()) return [];
  }
  changeIntake(account, target.name, ({ batches }) => ({
    batches: batches.filter((other) => other !== batch),
    problems: [...problems],
    notes,
  }));
  return [...problems];
}

/** Waits for the photos that are being prepared, and rejects if one of those is left out. */
export async function whenPhotosAreIn({ screen }: Account, name: string): Promise<void> {
  const intake = (): Intake => screen.getState().intakes[name] ?? NO_INTAKE;
  while (intake().batches.length > 0) {
    await new Promise<void>((resolve) => {
      const stop = screen.subscribe(() => resolve(stop()));
    });
    const [message] = intake().problems;
    if (message) throw new ApiError('refused', null, { code: 'photo_refused', message });
  }
}

/** Android may kill the app while the picker is open, so the next start has to know what it was for. */
export function rememberTarget({ savedCopies }: Account, target: PhotoTarget): void {
  void savedCopies.write(LAST_TARGET, JSON.stringify(target));
}

/** Adds what was picked while Android had the app killed to the draft that it was meant for. */
export async function recoverPhotos(account: Account, picker: PhotoPicker): Promise<void> {
  try {
    const originals = await picker.recover();
    const stored = originals.length > 0 && (await account.savedCopies.read(LAST_TARGET));
    if (!stored) return;
    const target = JSON.parse(stored) as PhotoTarget;
    await account.drafts.load(target.name);
    const [problem] = await addPhotos(account, target, originals);
    const place = target.use === 'avatar' ? 'Edit profile' : `the ${target.use} you were writing`;
    if (problem) showToast(problem, 'problem');
    else showToast(`Your photo is safe. It is waiting in ${place}.`);
  } catch {
    showToast('Your last photo was lost when the app closed. Please add it again.', 'problem');
  }
}
