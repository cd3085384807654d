import { randomUUID } from 'node:crypto';
import { postMatches, termsOf } from '@nature-guide/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { importFixture } from '../catalog/fixtures';
import { comment, edit, feedIds, judge, post, publishCatalog } from '../testing/actions';
import { dumpTables, ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

const find = (reader, q, scope = '') => feedIds(reader, `q=${encodeURIComponent(q)}&${scope}`);
const ids = (...posts) => posts.map(({ id }) => id);

describe.each(ENGINES)('searching the stream on %s', (engine) => {
  const server = useServer(engine);
  const naturalist = () => server.signIn({ role: 'naturalist' });

  /** Past the hourly limit, and in one write. */
  async function postMany(texts) {
    const { id: profileId } = await server.signIn();
    const rest = { profileId, photos: '[]', seenOn: '2026-01-01', createdAt: 1 };
    const rows = texts.map((text) => ({
      ...rest,
      id: randomUUID(),
      submissionKey: randomUUID(),
      text,
    }));
    await server.context.write((tx) => tx.insertInto('posts').values(rows).execute());
    return rows;
  }

  it.each([
    ['owls', 'An owl at dusk', 'A bowl of soup'],
    ['herons', 'One heron', 'I saw her on the trail'],
    ['heron.', 'Two herons!', 'A hero'],
    ['coopers hawk', 'Cooper’s Hawk overhead', 'A hawk'],
    ['stellers jay', "a steller's jay", 'A scrub-jay'],
    ['redtailed hawk', 'Red-tailed hawk', 'A red hawk, long-tailed'],
    ['bumblebee', 'Bumble bees in the clover', 'A bee can bumble'],
    ['bumble bee', 'A bumblebee', 'A honey bee'],
    ['grey squirrel', 'Gray squirrels', 'A green squirrel'],
    ['Mt Tabor', 'On Mount Tabor', 'Tabor Bread'],
    ['tern', 'Terns fishing', 'A western lantern'],
    ['kingf', 'Kingfisher!', 'A king'],
    ['cafe', 'By the CAFÉ', 'Decaf'],
    ['цапля', 'Серая ЦАПЛЯ', 'Цапка'],
    ['苍鹭', '今天看到一只苍鹭', '一只白鹭'],
    ['great blue heron', '#GreatBlueHeron', 'A great bluebird'],
    ["s's", "S's nest", 'A nest'],
    ['🦉', 'Look🦉', 'Look 🦆'],
    ['heron OR', 'A heron or an egret', 'A heron'],
    ['NOT "heron*', 'Not a heron', 'Not an egret'],
    ["near(a:b) & !c' \\", 'Near a, b and c', 'Near a and b'],
  ])('%j finds %j and not %j', async (q, found, passed) => {
    const [{ id, profileId }] = await postMany([found, passed]);
    expect(await find(server.guest, q, `profileId=${profileId}`)).toEqual([id]);
  });

  it('finds all with a blank search and nothing by punctuation, and refuses an endless one', async () => {
    expect(await find(server.guest, '  ')).toEqual(await feedIds(server.guest));
    for (const q of ['*', '%', '"', '\0', '§open']) expect(await find(server.guest, q)).toEqual([]);
    const { status, body } = await server.guest.get(`/posts?q=${'a'.repeat(201)}`);
    expect([status, body.message]).toEqual([400, 'A search can have at most 200 characters.']);
  });

  it('finds a post by every name of its present species', async () => {
    const { speciesIds } = await importFixture(server.context, {
      species: [
        {
          commonName: 'Mallard',
          scientificName: 'Anas platyrhynchos',
          group: 'bird',
          alsoCalled: ['duck'],
        },
        { commonName: 'Coot', scientificName: 'Fulica americana', group: 'bird' },
      ],
    });
    const seen = await post(await server.signIn(), {
      text: 'Dabbling',
      speciesTagId: speciesIds.get('Mallard'),
    });
    for (const q of ['mallards', 'anas platy', 'dabbling ducks', 'birds']) {
      expect(await find(server.guest, q)).toEqual(ids(seen));
    }
    await comment(await naturalist(), seen, { speciesTagId: speciesIds.get('Coot') });
    expect([await find(server.guest, 'mallard'), await find(server.guest, 'coot')]).toEqual([
      [],
      ids(seen),
    ]);
    await importFixture(server.context, {
      species: [{ commonName: 'Mudhen', scientificName: 'Fulica americana', group: 'bird' }],
    });
    expect([await find(server.guest, 'coot'), await find(server.guest, 'mudhen')]).toEqual([
      [],
      ids(seen),
    ]);
  });

  it('finds a question by the answers that this reader is shown, and by no other comment', async () => {
    const [asker, first, second] = [await server.signIn(), await naturalist(), await naturalist()];
    const question = await post(asker, { text: 'Which lichen?', isQuestion: true });
    const answer = await comment(first, question, { text: 'Lobaria' });
    await comment(second, question, { text: 'Evernia' });
    await comment(first, question, { text: 'Usnea' });
    await comment(asker, question, { text: 'Thanks' });
    const found = async (reader) => {
      const words = ['lobaria', 'evernia', 'usnea', 'thanks', 'parmelia'];
      const results = await Promise.all(words.map((word) => find(reader, `lichen ${word}`)));
      return words.filter((_, index) => results[index].length > 0);
    };
    expect(await found(asker)).toEqual(['lobaria', 'usnea']);
    await second.put(`/blocks/${first.id}`);
    expect(await found(second)).toEqual(['evernia']);
    await edit(first, answer, { text: 'Parmelia' });
    expect(await found(server.guest)).toEqual(['usnea', 'parmelia']);
    await judge(await server.signIn({ role: 'moderator' }), answer, 'hide');
    expect(await found(server.guest)).toEqual(['evernia', 'usnea']);
  });

  it('follows an edit, a hiding, a suspension and a block', async () => {
    const [author, moderator] = [await server.signIn(), await server.signIn({ role: 'moderator' })];
    const seen = await edit(author, await post(author, { text: 'A mink' }), { text: 'A muskrat' });
    expect([await find(author, 'mink'), await find(author, 'muskrat')]).toEqual([[], ids(seen)]);
    await judge(moderator, seen, 'hide');
    expect(await find(author, 'muskrat', 'filter=mine')).toEqual([]);
    await judge(moderator, seen, 'restore');
    await moderator.put(`/profiles/${author.id}/suspension`, { suspended: true, hideAll: true });
    expect(await find(server.guest, 'muskrat')).toEqual([]);
    await moderator.put(`/profiles/${author.id}/suspension`, { suspended: false });
    await moderator.put(`/blocks/${author.id}`);
    expect([await find(moderator, 'muskrat'), await find(server.guest, 'muskrat')]).toEqual([
      [],
      ids(seen),
    ]);
  });

  it('keeps no word of a deleted post, answer or account', async () => {
    const [asker, leaver] = [await server.signIn(), await naturalist()];
    const question = await post(asker, { isQuestion: true });
    const [deleted, answer] = [
      await post(asker, { text: '1zebra' }),
      await comment(leaver, question, { text: '2zebra' }),
    ];
    await comment(leaver, question, { text: '3zebra' });
    await post(leaver, { text: '4zebra' });
    // SQLite's index is in blobs, which the dump gives byte by byte.
    const trace = new RegExp(`zebra|${Buffer.from('zebra').join()}`);
    const stored = async () => JSON.stringify(await dumpTables(server.context.db));
    expect((await dumpTables(server.context.db)).postWords.join()).toMatch(trace);
    await asker.delete(`/posts/${deleted.id}`);
    await leaver.delete(`/comments/${answer.id}`);
    await leaver.delete('/me');
    expect(await stored()).not.toMatch(trace);
  });

  it('narrows every filter, newest first, and gives away no private place', async () => {
    const { outingId, heronId } = await publishCatalog(server);
    const [rin, expert] = [await server.signIn(), await naturalist()];
    const text = 'Trillium';
    const [plain, answered, open, later, byExpert] = [
      await post(rin, { text, outingId }),
      await post(rin, { text, isQuestion: true, outingId, hidePlace: true }),
      await post(rin, { text, isQuestion: true }),
      await post(rin, { text, isQuestion: true }),
      await post(expert, { text }),
    ];
    await post(rin, { isQuestion: true, outingId, speciesTagId: heronId });
    await comment(expert, answered, { speciesTagId: heronId });
    for (const { id } of [open, plain]) await rin.post(`/posts/${id}/like`);
    const expected = {
      'filter=all': ids(byExpert, later, open, answered, plain),
      'filter=questions': ids(later, open, answered),
      'filter=unanswered': ids(later, open),
      'filter=naturalists': ids(byExpert, answered),
      'filter=mine': ids(later, open, answered, plain),
      'filter=liked': ids(open, plain),
      [`speciesTagId=${heronId}`]: ids(answered),
    };
    for (const [scope, posts] of Object.entries(expected)) {
      expect(await find(rin, 'trilliums', `${scope}&limit=2`), scope).toEqual(posts);
    }
    expect(await find(expert, text, `outingId=${outingId}`)).toEqual(ids(plain));
    expect((await server.guest.get('/posts?filter=mine&q=x')).status).toBe(401);
  });

  it('reaches an old post past thousands of near misses, and by a start that many words share', async () => {
    const misses = Array.from({ length: 2100 }, (_, index) => `pecker wood xq${index}`);
    const [old, ...rest] = await postMany(['Wood pecker', ...misses]);
    expect(await find(server.guest, 'woodpecker')).toEqual(ids(old));
    const { posts } = (await server.guest.get('/posts?q=xq&limit=3')).body;
    expect(ids(...posts)).toEqual(ids(...rest.slice(-3).reverse()));
    const [both] = await postMany([
      'xq zk',
      ...Array.from({ length: 500 }, (_, index) => `zk${index}`),
    ]);
    expect(await find(server.guest, 'xq zk')).toEqual(ids(both));
    expect(await find(server.guest, 'xq', `profileId=${both.profileId}`)).toEqual(ids(both));
  });

  it('finds by its index exactly what the app would by matching', async () => {
    const words =
      "red tailed red-tailed redtail geese goose grey gray Mt mount bee bees beetle s it's Ñu 鷺 🐝 42".split(
        ' ',
      );
    const phrase = (maxLength) =>
      fc
        .array(fc.constantFrom(...words), { minLength: 1, maxLength })
        .map((some) => some.join(' '));
    const posts = (await postMany(fc.sample(phrase(5), { seed: 1, numRuns: 45 }))).reverse();
    for (const q of fc.sample(phrase(2), { seed: 2, numRuns: 60 })) {
      const matching = posts.filter((one) =>
        postMatches({ ...one, status: 'visible' }, termsOf(q), []),
      );
      expect(await find(server.guest, q, `profileId=${posts[0].profileId}&limit=50`), q).toEqual(
        ids(...matching),
      );
    }
  });
});
