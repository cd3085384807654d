import { calendarDay } from '@nature-guide/contract';
import { describe, expect, it } from 'vitest';
import {
  ask,
  comment,
  edit,
  feedIds,
  filesOf,
  judge,
  keyed,
  post,
  publishCatalog,
  reread,
  uploadPhoto,
} from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('edits on %s', (engine) => {
  const server = useServer(engine);

  it('keep the place, the likes and all that others wrote', async () => {
    const { heronId } = await publishCatalog(server);
    const [rin, expert] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    const [question, later] = [await ask(rin), await post(rin)];
    const answer = await comment(expert, question, { speciesTagId: heronId });
    await expert.post(`/posts/${question.id}/like`);
    expect(question.editedAt).toBeNull();
    expect(await edit(rin, question, { text: 'Mended', isQuestion: false })).toMatchObject({
      text: 'Mended',
      editedAt: expect.any(String),
      isQuestion: true,
      likeCount: 1,
      speciesTagId: heronId,
      answer: { commentId: answer.id },
    });
    expect(await feedIds(rin, 'filter=mine')).toEqual([later.id, question.id]);
  });

  it("tell a repeat, and a device's own next edit, from another device's change", async () => {
    const rin = await server.signIn();
    const send = async (text, edition, baseEdition, device) => {
      const { status, body } = await rin.post(
        '/posts',
        { text, edition, baseEdition, device },
        keyed('k'),
      );
      return `${status} ${body.text ?? body.code}`;
    };
    await send('first', 0);
    expect(await send('phone', 1, 0, 'phone')).toBe('200 phone');
    expect(await send('tablet', 1, 0, 'tablet')).toBe('409 edit_conflict');
    expect(await send('tablet', 5, 0)).toBe('409 edit_conflict');
    expect(await send('phone again', 3, 0, 'phone')).toBe('200 phone again');
    expect(await send('overtaken', 2, 0, 'phone')).toBe('200 phone again');
    expect(await send('tablet', 4, 3)).toBe('200 tablet');
    expect(await send('tablet', 4, 3)).toBe('200 tablet');
    expect(await send('phone', 1, 0, 'phone')).toBe('200 tablet');
    expect(await send('phone, late', 5, 3, 'phone')).toBe('409 edit_conflict');
    expect(await send('first', 0)).toBe('200 tablet');
  });

  it('remove a photo from the server, and say when it was one that was answered', async () => {
    const [rin, expert] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    const [answered, added] = [await uploadPhoto(rin), await uploadPhoto(rin)];
    let question = await post(rin, { isQuestion: true, photoUrls: [answered] });
    await comment(expert, question);
    question = await edit(rin, question, { photoUrls: [added, answered] });
    question = await edit(rin, question, { photoUrls: [answered] });
    expect(await filesOf(server, added)).toEqual([]);
    expect(question.answeredEarlierPhotos).toBe(false);
    expect((await edit(rin, question, { photoUrls: [] })).answeredEarlierPhotos).toBe(true);
  });

  it('keep the day seen, which is the day of writing at first and never in the future', async () => {
    const rin = await server.signIn();
    const made = await post(rin, { writtenAt: '2026-05-03T05:00:00Z' });
    expect(made.seenOn).toBe('2026-05-02');
    const kept = await edit(rin, made, { seenOn: undefined, writtenAt: undefined });
    expect(kept).toMatchObject({ seenOn: '2026-05-02', writtenAt: made.writtenAt });
    const { seenOn, editedAt } = await edit(rin, kept, { seenOn: '2999-01-01' });
    expect(seenOn).toBe(calendarDay(new Date(editedAt), 'America/Los_Angeles'));
  });

  it('cannot make a place public while a sensitive species is named', async () => {
    const { outingId, owlId } = await publishCatalog(server);
    const [rin, expert] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    let seen = await post(rin, { outingId });
    const naming = await comment(expert, seen, { speciesTagId: owlId });
    seen = await edit(rin, seen, { hidePlace: false });
    await expert.delete(`/comments/${naming.id}`);
    seen = await edit(rin, seen, { hidePlace: undefined });
    expect(seen).toMatchObject({ hidePlace: true, outingId });
    expect(await reread(expert, seen)).toMatchObject({ outingId: null, outing: null });
    await edit(rin, seen, { hidePlace: false });
    expect(await feedIds(expert, `outingId=${outingId}`)).toEqual([seen.id]);
  });
});

describe.each(ENGINES)("a comment's photos on %s", (engine) => {
  const server = useServer(engine);

  it('are seen while the comment and its post are, and go with either', async () => {
    const [rin, other, moderator] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn({ role: 'moderator' }),
    ];
    const thread = await post(rin);
    const urls = [await uploadPhoto(other), await uploadPhoto(other), await uploadPhoto(other)];
    expect(
      (await other.post('/comments', { postId: thread.id, text: 'Here', photoUrls: urls })).status,
    ).toBe(400);
    const closer = await comment(other, thread, {
      photoUrls: urls.slice(0, 2),
      photoDescriptions: ['Gills'],
    });
    await comment(other, thread, { photoUrls: [urls[2]] });
    expect(closer.photos).toMatchObject([{ description: 'Gills' }, { description: null }]);
    for (const item of [closer, thread]) {
      await judge(moderator, item, 'hide');
      expect((await server.guest.get(urls[0])).status).toBe(404);
      await judge(moderator, item, 'restore');
      expect((await server.guest.get(urls[0])).status).toBe(200);
    }
    await rin.delete(`/comments/${closer.id}`);
    expect(await filesOf(server, urls[0])).toEqual([]);
    expect(await filesOf(server, urls[2])).toHaveLength(3);
    await rin.delete(`/posts/${thread.id}`);
    expect(await filesOf(server, urls[2])).toEqual([]);
  });
});
