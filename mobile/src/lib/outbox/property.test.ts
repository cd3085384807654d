import type { Comment, Post } from '@nature-guide/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { changeDraft, closeEdit, discard, openEdit, saveEdit } from '@/runtime/writing';
import { editDraftName, type ContentDraft } from './drafts';
import { toEditable } from './edits';
import { findWritten, isWritten, type Pending, type WrittenItem } from './items';
import { discardQuestion, signOutQuestion, withdrawnAtSignOut } from './losses';
import { draftPrefix, eraseAccount } from './records';
import { commentOf, Phone, postOf } from './testing/phone';
import { labelOf, Promises, summary } from './testing/promises';
import { withRealServer } from './testing/server';
import { choose, scripts, type Step } from './testing/steps';

const RUNS = Number(process.env.OUTBOX_RUNS ?? 25);
const SEED = Number(process.env.OUTBOX_SEED ?? 1);
const WARNS_OF_DELETION = 'deleted there too';

const { server, signIn, sweepUploads } = withRealServer();

/** Deleted ones too, which the API does not list. */
async function rowsOf(profileId: string) {
  const read = (table: 'posts' | 'comments') =>
    server.context.db.selectFrom(table).selectAll().where('profileId', '=', profileId).execute();
  return [...(await read('posts')), ...(await read('comments'))];
}

async function play(script: Step[]) {
  const subs = [crypto.randomUUID(), crypto.randomUUID()];
  const accounts = await Promise.all(subs.map((sub) => signIn(sub)));
  const tablets = await Promise.all(subs.map((sub) => signIn(sub)));
  const isExpired = [false, false];
  const topic = (await (await signIn()).post('/posts', { text: 'Topic' })).body.id as string;
  /** By label, which is also the item's key. */
  const promises = new Map<string, Promises>();
  const likes = [[false], [false]];
  /** The published items as the phone last saw them, which may be out of date. */
  const onScreen = accounts.map(() => new Map<string, Post | Comment>());
  const phone = new Phone(server.url);
  const { network, disk } = phone;
  let who = 0;
  let serial = 0;

  const storedDraft = ({ label, who: owner }: Promises): ContentDraft | undefined => {
    const record = disk.records.get(draftPrefix(accounts[owner].id) + editDraftName(label));
    return record && JSON.parse(record).data;
  };
  const sentWhileOpen: unknown[] = [];
  network.fateOf = ({ body: { text } }) => {
    if (text && storedDraft(promises.get(labelOf(text))!)) sentWhileOpen.push(text);
    return 'hold';
  };
  let app = await phone.launch(accounts[who]);

  const takePhotos = (count: number) =>
    Promise.all(Array.from({ length: count }, () => phone.takePhoto((serial += 1))));
  const cards = () => app.pending.filter(({ item }) => isWritten(item)) as Pending<WrittenItem>[];
  const mine = () => [...promises.values()].filter((owed) => owed.who === who);
  const published = async () => [
    ...(await tablets[who].posts()),
    ...(await tablets[who].comments(topic)).filter(({ submissionKey }) => submissionKey),
  ];

  /** The outcomes that are allowed once an action has ended, failed, or been cut short. */
  async function after<Outcome>(action: Promise<unknown>) {
    let isRefused = false;
    action.catch(() => (isRefused = true));
    await phone.settle();
    disk.isFull = false;
    const { isDead } = app.process;
    return (before: Outcome[], outcome: Outcome) =>
      isDead ? [...before, outcome] : isRefused ? before : [outcome];
  }

  function noteConflictShown(owed: Promises) {
    if (findWritten(app.pending, owed.label)?.item.refusal?.edition)
      owed.noteShown(`- - ${serial}`);
  }

  async function save(owed: Promises) {
    const text = summary(storedDraft(owed)!.content);
    const isChanged = text !== summary(storedDraft(owed)!.original!.content);
    if (isChanged) owed.everSaved.add(text);
    noteConflictShown(owed);
    const loading = app.drafts.load(editDraftName(owed.label));
    const allowed = await after(loading.then(() => saveEdit(app, owed.label)));
    if (isChanged) owed.saved = allowed(owed.saved, text);
    owed.typed = allowed(owed.typed, null);
  }

  async function edit({ of, pick, photos: count, upTo }: Extract<Step, { type: 'edit' }>) {
    // As in the feeds, an item that is being withdrawn is not shown.
    const shown = [...onScreen[who].values()].filter(({ submissionKey }) =>
      app.pending.every(({ item }) => item.key !== submissionKey || isWritten(item)),
    );
    const copy = of === 'published' ? choose(shown, pick) : undefined;
    const card = copy ? findWritten(app.pending, copy.submissionKey) : choose(cards(), pick);
    const item = card?.item ?? (copy && toEditable(copy));
    if (!item) return;
    const owed = promises.get(item.key)!;
    if (!card) owed.noteShown(copy!.text);
    const opened = summary((storedDraft(owed) ?? item).content);
    owed.typed = (await after(openEdit(app, item)))(owed.typed, opened);
    if (upTo === 'opening' || app.process.isDead || !storedDraft(owed)) return;

    const photos = [...storedDraft(owed)!.content.photos.slice(-1), ...(await takePhotos(count))];
    const changes = { text: `${item.key} here ${(serial += 1)}`, photos };
    const typing = changeDraft(app, { name: editDraftName(item.key), blank: null }, () => changes);
    owed.typed = (await after(typing))(owed.typed, summary(changes));
    if (upTo === 'saving' && !app.process.isDead) await save(owed);
  }

  async function discardCard(card: Pending<WrittenItem>) {
    const owed = promises.get(card.item.key)!;
    const { title, message } = discardQuestion(card);
    owed.mayBeDeleted ||= message.includes(WARNS_OF_DELETION);
    const allowed = await after(discard(app, card.item));
    owed.saved = allowed(owed.saved, null);
    owed.typed = allowed(owed.typed, null);
    owed.mustBeGone ||= !allowed([false], !title.includes('changes')).includes(false);
  }

  async function become(next: number) {
    who = next;
    if (isExpired[who]) accounts[who] = await signIn(subs[who]);
    isExpired[who] = false;
    app.signIn(accounts[who]);
    await phone.settle();
  }

  async function signOut() {
    app.process.writesLeft = Infinity;
    const question = signOutQuestion(app.pending, await app.drafts.all());
    for (const { key } of withdrawnAtSignOut(app.pending)) {
      promises.get(key)!.mayBeDeleted ||= Boolean(question?.message.includes(WARNS_OF_DELETION));
      promises.get(key)!.mustBeGone = true;
      await tablets[who].delete(`/submissions/${key}`);
    }
    // With no question asked, all that was saved is still owed.
    for (const owed of mine())
      Object.assign(owed, { typed: [null] }, question && { saved: [null] });
    if (question) likes[who] = [true, false];
    await app.outbox.close();
    await eraseAccount(app.process, accounts[who].id);
    await accounts[who].post('/auth/sign-out');
    isExpired[who] = true;
    await become(who);
  }

  async function take(next: Step) {
    const card = 'pick' in next ? choose(cards(), next.pick) : undefined;
    const open = 'pick' in next ? choose(mine().filter(storedDraft), next.pick) : undefined;
    switch (next.type) {
      case 'post':
      case 'comment': {
        const owed = new Promises(`${next.type}${who}-${(serial += 1)}`, who);
        const [text, photos] = [`${owed.label} here ${serial}`, await takePhotos(next.photos)];
        promises.set(owed.label, owed);
        owed.everSaved.add(summary({ text, photos }));
        const adding =
          next.type === 'post'
            ? app.outbox.addPost(postOf(text, photos), owed.label)
            : app.outbox.addComment(commentOf(topic, text, photos), owed.label);
        return (owed.saved = (await after(adding))(owed.saved, summary({ text, photos })));
      }
      case 'like':
        // A tap that cannot be stored is promised only for as long as the app lives.
        disk.isFull = false;
        app.outbox.setLiked(topic, next.liked);
        return (likes[who] = (await after(Promise.resolve()))(likes[who], next.liked));
      case 'edit':
        return edit(next);
      case 'save edit':
        return open && save(open);
      case 'abandon edit':
        return open && (open.typed = (await after(closeEdit(app, open.label)))(open.typed, null));
      case 'discard':
        return card && discardCard(card);
      case 'retry':
        if (card) noteConflictShown(promises.get(card.item.key)!);
        return card && after(app.outbox.retry(card.item.key));
      case 'edit elsewhere': {
        const copy = choose(await published(), next.pick);
        if (!copy) return;
        const [item, tablet] = [toEditable(copy), new Phone(server.url)];
        const text = `${item.key} elsewhere ${(serial += 1)}`;
        const content = { ...item.content, text, photos: item.content.photos.slice(next.pick % 2) };
        await (await tablet.launch(tablets[who])).outbox.saveEdit({ ...item, content });
        return tablet.settle();
      }
      case 'delete elsewhere': {
        const copy = choose(await published(), next.pick);
        if (copy) promises.get(copy.submissionKey!)!.mayBeDeleted = true;
        return (
          copy && tablets[who].delete(`/${'postId' in copy ? 'comments' : 'posts'}/${copy.id}`)
        );
      }
      case 'answer':
        return choose(network.held.slice(-3), next.pick)?.end(next.fate);
      case 'wait':
        return phone.wait(next.seconds);
      case 'connection':
        return app.outbox.setOnline(next.isOnline);
      case 'restart':
        return app.kill();
      case 'die':
        return (app.process.writesLeft = next.afterWrites);
      case 'fill disk':
        return (disk.isFull = true);
      case 'expire token':
        isExpired[who] = true;
        return accounts[who].post('/auth/sign-out');
      case 'sign in':
        return become(next.who);
      case 'sign out':
        return signOut();
      case 'sweep':
        // The sweep is a day later, and also forgets taps. No request is on its way for that long.
        for (const request of network.held.filter(({ route }) => route.endsWith('/like'))) {
          await request.end('drop');
        }
        return sweepUploads();
      case 'read stream':
        for (const copy of await published()) {
          onScreen[who].set(copy.submissionKey!, copy);
          app.outbox.noteArrived(copy);
        }
    }
  }

  async function check() {
    for (const { kind, key, post, comment } of app.deliveries.splice(0)) {
      if (kind === 'withdrawal') onScreen[promises.get(key)!.who].delete(key);
      const copy = post ?? comment;
      if (copy?.status === 'visible')
        onScreen[promises.get(copy.submissionKey)!.who].set(copy.submissionKey, copy);
    }
    for (const [index, { id }] of accounts.entries()) {
      for (const { submissionKey, status, text, photos } of await rowsOf(id)) {
        const owed = promises.get(submissionKey)!;
        expect(owed.who, 'its author').toBe(index);
        owed.checkServer(
          status === 'deleted' ? status : summary({ text, photos: JSON.parse(photos) }),
        );
      }
    }
    for (const owed of mine()) {
      const [queued, draft] = [findWritten(app.pending, owed.label)?.item, storedDraft(owed)];
      owed.checkDevice(queued && summary(queued.content), draft && summary(draft.content));
    }
    for (const { item } of cards()) expect(promises.get(item.key)!.who).toBe(who);
    expect(sentWhileOpen).toEqual([]);
  }

  for (const next of script) {
    await take(next);
    await phone.settle();
    if (app.process.isDead) {
      const { deliveries } = app;
      app = await phone.launch(accounts[who]);
      app.deliveries.unshift(...deliveries);
    }
    await check();
  }

  // The signal comes back for good, and each account signs in once more and ends its edits.
  app.process.writesLeft = Infinity;
  disk.isFull = false;
  network.fateOf = () => 'pass';
  app.outbox.setOnline(true);
  for (const next of [0, 1]) {
    await become(next);
    for (const owed of mine().filter(storedDraft)) await save(owed);
    await phone.wait(60);
    await check();
    // Only an edit can be left, with the reason why.
    for (const { item } of app.pending) {
      expect(item.edition).toBeGreaterThan(0);
      expect(item.refusal?.code).toMatch(/edit_conflict|not_found|withdrawn|photo_lost/);
    }
    const stored = [...disk.records.keys()].filter((key) => key.includes(accounts[who].id));
    expect(stored).toHaveLength(app.pending.length);
  }
  // Last of all, every request that was still on its way arrives, the oldest last.
  for (const request of [...network.held].reverse()) await request.end('pass').then(check);

  for (const [index, account] of accounts.entries()) {
    const shown = (await rowsOf(account.id)).filter(({ status }) => status !== 'deleted');
    const labels = shown.map(({ text }) => labelOf(text));
    expect(labels, 'no doubles').toEqual([...new Set(labels)]);
    expect(labels.filter((label) => promises.get(label)!.mustBeGone)).toEqual([]);
    expect(likes[index]).toContain((await account.get(`/posts/${topic}`)).body.liked);
  }
}

it(
  'loses no text, doubles nothing, publishes nothing unsaved and deletes nothing unasked, whatever fails',
  { timeout: 120_000 + RUNS * 5_000 },
  () => fc.assert(fc.asyncProperty(scripts, play), { seed: SEED, numRuns: RUNS }),
);
