// What a discard or a sign-out would cost, and the words in which to ask about it.
import { counted } from '../../utils/wording';
import { holdsWork, type ContentDraft } from './drafts';
import {
  hasNowhereToGo,
  isWritten,
  type OutboxItem,
  type Pending,
  type WrittenItem,
} from './items';
import type { KeyValueStorage } from './ports';
import { draftPrefix, queuePrefix, recordsUnder } from './records';

interface Question {
  title: string;
  message: string;
  action: string;
}

function mayHaveArrived({ sentEdition, baseEdition, isPublished }: WrittenItem): boolean {
  return sentEdition !== null && (!isPublished || sentEdition > baseEdition);
}

function deletionWarning({ kind }: WrittenItem): string {
  return `If so, it is deleted there too${kind === 'post' ? ', with any comments on it' : ''}.`;
}

export function discardQuestion({ item, status }: Pending<WrittenItem>): Question {
  const { kind, content, isPublished } = item;
  const parts = content.photos.length > 0 ? 'words and photos' : 'words';
  if (hasNowhereToGo(status)) {
    const message = `This is the only copy of its ${parts}.`;
    return { title: `Discard this ${kind}?`, message, action: 'Discard' };
  }
  if (isPublished) {
    const caveat = mayHaveArrived(item) ? ' Changes that already got through stay on it.' : '';
    return {
      title: 'Discard your changes?',
      message: `Only your unsent changes go. This does not delete the ${kind}.${caveat}`,
      action: 'Discard changes',
    };
  }
  const changes = status.state === 'editing' ? ', with your unfinished changes' : '';
  const fate = mayHaveArrived(item)
    ? `It may have reached the stream already. ${deletionWarning(item)}`
    : 'It has not been posted.';
  return {
    title: `Discard this ${kind}?`,
    message: `${fate} Its ${parts} go for good${changes}.`,
    action: 'Discard',
  };
}

/** What a sign-out takes off the server. An item that was ever edited is left as it stands there. */
export function withdrawnAtSignOut(pending: Pending[]): OutboxItem[] {
  return pending.flatMap(({ item, status }) => {
    const isUntouched = isWritten(item) && item.edition === 0 && status.state !== 'editing';
    return isUntouched || item.kind === 'withdrawal' ? item : [];
  });
}

const NOUNS = { post: 'post', comment: 'comment', like: 'like', taken: 'taken mark' };

/** A noun for each thing that is on the device alone. A queued item and its edit are one thing. */
function listUnsent(items: OutboxItem[], drafts: ContentDraft[]): string[] {
  const nouns = new Map<string, string>();
  for (const draft of drafts.filter(holdsWork)) {
    nouns.set(draft.key, draft.original ? 'edit' : 'draft');
  }
  for (const item of items) {
    if (item.kind === 'withdrawal') continue;
    if (!isWritten(item) || !item.isPublished) nouns.set(item.key, NOUNS[item.kind]);
    else if (item.edition > item.baseEdition) nouns.set(item.key, 'edit');
  }
  return [...nouns.values()];
}

/** How many unsent things these accounts have left on the device. */
export async function countUnsent(storage: KeyValueStorage, profileIds: string[]): Promise<number> {
  let count = 0;
  for (const id of profileIds) {
    const items = await recordsUnder<OutboxItem>(storage, queuePrefix(id));
    const drafts = await recordsUnder<ContentDraft>(storage, draftPrefix(id));
    count += listUnsent([...items.values()], [...drafts.values()]).length;
  }
  return count;
}

function tally(nouns: string[]): string {
  const counts = [...new Set(nouns)].map((noun) =>
    counted(nouns.filter((other) => other === noun).length, noun),
  );
  return counts.join(', ').replace(/, (?!.*,)/, ' and ');
}

/** Null when signing out loses nothing. */
export function signOutQuestion(pending: Pending[], drafts: ContentDraft[]): Question | null {
  const items = pending.map(({ item }) => item);
  const nouns = listUnsent(items, drafts);
  if (nouns.length === 0) return null;
  const withdrawn = withdrawnAtSignOut(pending).filter(isWritten);
  const doubtful = withdrawn.filter(mayHaveArrived);
  const example = doubtful.find(({ kind }) => kind === 'post') ?? doubtful[0];
  const leavesEdited = items
    .filter(isWritten)
    .some((item) => !withdrawn.includes(item) && (item.isPublished || mayHaveArrived(item)));
  const sentences = [
    `Signing out discards ${tally(nouns)}.`,
    example &&
      `A ${example.kind} that was on its way may have reached the stream. ${deletionWarning(example)}`,
    leavesEdited && 'Whatever you edited stays in the stream, if it is there already.',
  ];
  return {
    title: `${counted(nouns.length, 'item has', 'items have')} not been sent`,
    message: sentences.filter(Boolean).join(' '),
    action: 'Discard and sign out',
  };
}
