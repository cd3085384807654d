import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isWritten, type AttachedPhoto, type WrittenItem } from './items';
import { Phone, postOf } from './testing/phone';
import { withRealServer } from './testing/server';

const RUNS = Number(process.env.OUTBOX_RUNS ?? 25);
const SEED = Number(process.env.OUTBOX_SEED ?? 1);

const { server, signIn, sweepUploads } = withRealServer();

const pick = fc.nat(99);
const step = <Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields = {} as { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({ weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) });

const steps = fc.array(
  fc.oneof(
    step(4, 'post', { photos: fc.nat(2) }),
    step(2, 'comment'),
    step(3, 'like', { liked: fc.boolean() }),
    step(3, 'edit', { pick, photos: fc.nat(1) }),
    step(1, 'discard', { pick }),
    step(1, 'retry', { pick }),
    step(12, 'answer', { pick, fate: fc.constant('pass' as const) }),
    step(8, 'answer', {
      pick,
      fate: fc.constantFrom('drop', 'lose reply', 'lose reply', 'error 503', 'login page'),
    }),
    step(4, 'wait', { seconds: fc.constantFrom(1, 5, 30, 120) }),
    step(1, 'connection', { isOnline: fc.boolean() }),
    step(1, 'restart'),
    step(1, 'die', { afterWrites: fc.integer({ min: 1, max: 3 }) }),
    step(1, 'fill disk'),
    step(1, 'expire token'),
    step(2, 'sign in', { who: fc.nat(1) }),
    step(1, 'sweep'),
    step(1, 'read stream'),
  ),
  { minLength: 20, maxLength: 70, size: 'max' },
);
type Step = typeof steps extends fc.Arbitrary<(infer Each)[]> ? Each : never;

/**
 * What the server may hold for one post, comment or like in the end: one outcome once the app has
 * confirmed an action, and that or the one before when the app died in the middle of it.
 */
type Outcomes = Map<string, (string | null)[]>;

const summary = (text: string, photos: { width: number }[] = []) =>
  [text, ...photos.map(({ width }) => width)].join(' ');
/** Every text begins with a label that its edits keep. */
const labelOf = (text: string) => text.split(' ')[0];

async function play(script: Step[]) {
  const subs = [crypto.randomUUID(), crypto.randomUUID()];
  const accounts = await Promise.all(subs.map((sub) => signIn(sub)));
  const isExpired = [false, false];
  const topic = (await (await signIn()).post('/posts', { text: 'Topic' })).body.id as string;
  const outcomes: Outcomes[] = accounts.map(() => new Map([['like', [null]]]));
  const phone = new Phone(server.url);
  const { network, disk } = phone;
  network.fateOf = () => 'hold';
  let who = 0;
  let serial = 0;
  let app = await phone.launch(accounts[who]);

  const takePhotos = (count: number): Promise<AttachedPhoto[]> =>
    Promise.all(Array.from({ length: count }, () => phone.takePhoto((serial += 1))));
  const shown = () => app.pending.map(({ item }) => item).filter(isWritten);
  const choose = <Item>(items: Item[], at: number): Item | undefined => items[at % items.length];

  async function expectOf(label: string, outcome: string | null, action: Promise<void>) {
    let isRefused = false;
    action.catch(() => (isRefused = true));
    await phone.settle();
    const before = outcomes[who].get(label) ?? [null];
    if (app.process.isDead) outcomes[who].set(label, [...before, outcome]);
    else if (!isRefused) outcomes[who].set(label, [outcome]);
    disk.isFull = false;
  }

  async function edit(item: WrittenItem, newPhotos: number) {
    const text = `${labelOf(item.content.text)} edit${(serial += 1)}`;
    if (item.kind === 'comment') {
      return expectOf(labelOf(text), text, app.outbox.editComment(item, { text }));
    }
    const photos = [...item.content.photos.slice(1), ...(await takePhotos(newPhotos))];
    const saving = app.outbox.editPost(item, postOf(text, photos));
    return expectOf(labelOf(text), summary(text, photos), saving);
  }

  async function become(next: number) {
    who = next;
    if (isExpired[who]) accounts[who] = await signIn(subs[who]);
    isExpired[who] = false;
    app.signIn(accounts[who]);
  }

  async function take(next: Step) {
    const text = `${who}-${(serial += 1)}`;
    const item = 'pick' in next ? choose(shown(), next.pick) : undefined;
    switch (next.type) {
      case 'post': {
        const label = `post${text}`;
        const photos = await takePhotos(next.photos);
        return expectOf(label, summary(label, photos), app.outbox.addPost(postOf(label, photos)));
      }
      case 'comment': {
        const comment = { postId: topic, text: `comment${text}`, isAnswer: false, species: null };
        return expectOf(comment.text, comment.text, app.outbox.addComment(comment));
      }
      case 'like':
        // A tap that cannot be stored is promised only for as long as the app lives.
        disk.isFull = false;
        app.outbox.setLiked(topic, next.liked);
        return expectOf('like', next.liked ? 'like' : null, Promise.resolve());
      case 'edit':
        return item && edit(item, next.photos);
      case 'discard':
        return item && expectOf(labelOf(item.content.text), null, app.outbox.discard(item.key));
      case 'retry':
        return item && app.outbox.retry(item.key);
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
      case 'sweep':
        // The sweep is a day later, and also forgets taps. No request is on its way for that long.
        for (const request of network.held.filter(({ route }) => route.endsWith('/like'))) {
          await request.end('drop');
        }
        return sweepUploads();
      case 'read stream':
        if (isExpired[who]) return;
        return (await accounts[who].posts()).forEach((post) => app.outbox.noteArrived(post));
    }
  }

  for (const next of script) {
    await take(next);
    await phone.settle();
    if (app.process.isDead) app = await phone.launch(accounts[who]);
    for (const { content } of shown()) expect(content.text).toMatch(new RegExp(`^[a-z]+${who}-`));
  }

  // The signal comes back for good, and each account signs in once more.
  app.process.writesLeft = Infinity;
  disk.isFull = false;
  network.fateOf = () => 'pass';
  app.outbox.setOnline(true);
  for (const next of [0, 1]) {
    await become(next);
    await phone.wait(60);
    expect(app.pending).toEqual([]);
  }
  // Last of all, every request that was still on its way arrives, the oldest last.
  for (const request of [...network.held].reverse()) await request.end('pass');

  for (const [index, account] of accounts.entries()) {
    const comments = (await account.comments(topic)).filter((it) => it.profileId === account.id);
    const onServer = [
      ...(await account.posts()).map(({ text, photos }) => summary(text, photos)),
      ...comments.map(({ text }) => text),
      ...((await account.get(`/posts/${topic}`)).body.liked ? ['like'] : []),
    ];
    for (const label of new Set([...outcomes[index].keys(), ...onServer.map(labelOf)])) {
      const copies = onServer.filter((text) => labelOf(text) === label);
      expect(copies.length, `copies of ${label}`).toBeLessThan(2);
      expect(outcomes[index].get(label) ?? [null], label).toContain(copies[0] ?? null);
    }
  }
  expect([...disk.records.keys()].filter((key) => key.includes('/queue/'))).toEqual([]);
}

it(
  'loses nothing, doubles nothing and sends nothing as the wrong person, whatever fails',
  { timeout: 120_000 + RUNS * 5_000 },
  () => fc.assert(fc.asyncProperty(steps, play), { seed: SEED, numRuns: RUNS }),
);
