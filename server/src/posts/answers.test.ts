import { beforeAll, describe, expect, it } from 'vitest';
import { setRole } from '../accounts/profiles';
import { setSuspension } from '../moderation/suspension';
import { ask, comment, edit, feedIds, post, publishCatalog, reread } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('answers on %s', (engine) => {
  const server = useServer(engine);
  let heronId, egretId, fungusId, first, second, third;
  beforeAll(async () => {
    ({ heronId, egretId, fungusId } = await publishCatalog(server));
    [first, second, third] = await Promise.all(
      [1, 2, 3].map(() => server.signIn({ role: 'naturalist' })),
    );
  });
  const sightings = (id) => feedIds(server.guest, `speciesTagId=${id}`);

  it('has no answer in a tie, and takes the one that most agree on, live', async () => {
    const question = await ask(await server.signIn());
    const live = await server.guest.listen();
    const heard = async (namingCount) =>
      (await live.next('post.changed', (event) => event.post.namingCount === namingCount)).post;
    await comment(first, question, { speciesTagId: heronId });
    expect(await heard(1)).toMatchObject({
      speciesTagId: heronId,
      agreeCount: 1,
      isDisputed: false,
    });

    const correction = await comment(second, question, { speciesTagId: egretId });
    expect(await heard(2)).toMatchObject({
      species: null,
      answer: null,
      isAnswered: false,
      isDisputed: true,
    });
    expect(await feedIds(third, 'filter=unanswered')).toEqual([question.id]);
    expect((await third.get('/questions/open')).body).toEqual({ count: 1 });

    await comment(third, question, { speciesTagId: egretId });
    expect(await heard(3)).toMatchObject({
      answer: { commentId: correction.id, author: { id: second.id, role: 'naturalist' } },
      agreeCount: 2,
      isDisputed: true,
    });
    await comment(first, question, { speciesTagId: egretId });
    expect(await reread(first, question)).toMatchObject({ agreeCount: 3, isDisputed: false });
    expect((await third.get('/questions/open')).body).toEqual({ count: 0 });
  });

  it("lets a naming outrank the author's tag, on a plain post too", async () => {
    const rin = await server.signIn();
    const seen = await post(rin, { speciesTagId: egretId });
    expect(
      (await comment(await server.signIn(), seen, { speciesTagId: heronId })).species,
    ).toBeNull();
    const naming = await comment(first, seen, { speciesTagId: heronId });
    expect(naming.isAnswer).toBe(false);
    expect(await reread(rin, seen)).toMatchObject({
      species: { id: heronId },
      authorSpecies: { id: egretId },
      answer: null,
    });
    expect(await sightings(heronId)).toContain(seen.id);
    expect(await sightings(egretId)).not.toContain(seen.id);
    await first.delete(`/comments/${naming.id}`);
    expect(await sightings(egretId)).toContain(seen.id);
  });

  it('carries a correction in words alone', async () => {
    const question = await ask(await server.signIn());
    const answer = await comment(first, question, { speciesTagId: heronId });
    await comment(second, question);
    const latest = await comment(second, question);
    await comment(third, question, { speciesTagId: heronId });
    expect(await reread(server.guest, question)).toMatchObject({
      answer: { commentId: answer.id },
      latestAnswer: { commentId: latest.id },
      answerCount: 4,
    });
  });

  it('lets the mark be turned on and off, and keeps it when the badge has gone', async () => {
    const expert = await server.signIn({ role: 'naturalist' });
    const question = await ask(await server.signIn());
    const remark = await comment(expert, question, { isAnswer: false });
    const answer = await edit(expert, remark, { isAnswer: true, speciesTagId: heronId });
    await setRole(server.context, expert.id, 'explorer');
    const mended = await edit(expert, answer, { text: 'A heron' });
    expect(await reread(expert, question)).toMatchObject({
      speciesTagId: heronId,
      answer: { text: 'A heron' },
    });
    await edit(expert, mended, { isAnswer: false });
    expect(await reread(expert, question)).toMatchObject({ species: null, isAnswered: false });
  });

  it("shows one who blocks an answerer another's answer, and the same state", async () => {
    const rin = await server.signIn();
    const question = await ask(rin);
    await comment(first, question, { speciesTagId: heronId });
    await rin.put(`/blocks/${first.id}`);
    expect(await reread(rin, question)).toMatchObject({
      answer: null,
      isAnswered: true,
      speciesTagId: heronId,
    });

    const live = await rin.listen();
    await comment(third, question, { speciesTagId: egretId });
    const agreement = await comment(second, question, { speciesTagId: heronId });
    const expected = { answer: { commentId: agreement.id }, agreeCount: 2 };
    expect(await reread(rin, question)).toMatchObject(expected);
    expect(
      (await live.next('post.changed', (event) => event.post.namingCount === 3)).post,
    ).toMatchObject(expected);
    const { namings } = (await rin.get(`/posts/${question.id}/namings`)).body;
    expect(namings.map(({ author }) => author?.id)).toEqual([undefined, third.id, second.id]);
  });

  it('lets no block bring an overruled answer back, or take a correction away', async () => {
    const rin = await server.signIn();
    const question = await ask(rin);
    await comment(first, question, { text: 'Edible' });
    await comment(second, question, { speciesTagId: fungusId });
    await rin.put(`/blocks/${second.id}`);
    const shown = async () => {
      const { answer, latestAnswer } = await reread(rin, question);
      return [answer?.text, latestAnswer?.text];
    };
    expect(await shown()).toEqual([undefined, undefined]);
    await comment(first, question, { text: 'No, poisonous' });
    expect(await shown()).toEqual(['No, poisonous', undefined]);
    await comment(third, question, { text: 'I agree', speciesTagId: fungusId });
    expect(await shown()).toEqual(['I agree', 'No, poisonous']);
  });

  it('keeps the caution under the answer of someone whose naming no longer counts', async () => {
    const expert = await server.signIn({ role: 'naturalist' });
    const question = await ask(await server.signIn());
    const answer = await comment(expert, question, { speciesTagId: fungusId });
    await setSuspension(server.context, expert.id, { suspended: true });
    expect(await reread(server.guest, question)).toMatchObject({
      species: null,
      answer: { commentId: answer.id },
      needsEatingCaution: true,
    });
  });

  it('cautions about eating where a fungus is tagged or named, or anyone speaks of it', async () => {
    const rin = await server.signIn();
    const cautions = async (asked, ...answers) => {
      const question = await post(rin, { isQuestion: true, ...asked });
      for (const [index, answer] of answers.entries())
        await comment([first, second][index], question, answer);
      return (await reread(rin, question)).needsEatingCaution;
    };
    expect(await cautions({}, { speciesTagId: heronId })).toBe(false);
    expect(await cautions({ speciesTagId: fungusId }, { speciesTagId: heronId })).toBe(true);
    expect(await cautions({ text: 'Can we eat these?' }, {})).toBe(true);
    expect(await cautions({}, {}, { text: 'Edible when young' })).toBe(true);
    expect(await cautions({}, { speciesTagId: heronId }, { speciesTagId: fungusId })).toBe(true);
  });
});
