import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setRole } from '../accounts/profiles';
import { comment, edit, feedIds, judge, post, publishCatalog, reread } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

/** The rules, said a second time and plainly. */
function settle(ownTag, comments) {
  const visible = comments.filter(({ status }) => status === 'visible');
  const answers = visible.filter(({ isAnswer }) => isAnswer);
  const namings = new Map(visible.filter(({ tag }) => tag).map(({ by, tag }) => [by, tag]));
  const tags = [...new Set(namings.values())];
  const votes = (tag) => [...namings.values()].filter((named) => named === tag).length;
  const leaders = tags.filter((tag) => votes(tag) === Math.max(...tags.map(votes)));
  const species = tags.length === 0 ? ownTag : leaders.length === 1 ? leaders[0] : null;
  const answer =
    tags.length === 0
      ? answers[0]
      : answers.find(({ by, tag }) => species && tag === species && namings.get(by) === species);
  const latest = answer && answers.slice(answers.indexOf(answer) + 1).findLast(({ tag }) => !tag);
  return {
    species,
    answerId: answer?.sent.id,
    latestId: latest?.sent.id,
    isDisputed: tags.length > 1,
    agreeCount: votes(species),
    answerCount: answers.length,
    commentCount: visible.length,
  };
}

const KINDS = [
  'comment',
  'comment',
  'comment',
  'comment',
  'comment',
  'edit',
  'edit',
  'delete',
  'hide',
  'restore',
  'badge',
  'leave',
  'editPost',
];
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    pick: fc.nat(99),
    tag: fc.nat(3),
    flag: fc.nat(3).map(Boolean),
  }),
  { minLength: 25, maxLength: 25 },
);

describe.each(ENGINES)('the stored answer on %s', (engine) => {
  const server = useServer(engine);

  it('equals the rules after any answers, edits, deletions, hidings, badges and departures', async () => {
    const { heronId, egretId, fungusId } = await publishCatalog(server);
    const TAGS = [null, heronId, egretId, fungusId];
    const moderator = await server.signIn({ role: 'moderator' });
    const join = async () => ({ ...(await server.signIn({ role: 'naturalist' })), hasBadge: true });

    const run = async (isQuestion, story) => {
      const asker = await server.signIn();
      const people = [await join(), await join(), await join(), await join()];
      let thread = await post(asker, { isQuestion });
      let ownTag = null;
      let comments = [];

      for (const { kind, pick, flag, ...step } of story) {
        const tag = TAGS[step.tag];
        const person = people[pick % people.length];
        const chosen = comments[pick % comments.length];
        if (kind === 'comment') {
          const sent = await comment(person, thread, { isAnswer: flag, speciesTagId: tag });
          const isAnswer = flag && person.hasBadge && isQuestion;
          const names = person.hasBadge && (isAnswer || !isQuestion);
          comments.push({ sent, by: person, status: 'visible', isAnswer, tag: names ? tag : null });
        } else if (kind === 'editPost') {
          thread = await edit(asker, thread, { isQuestion: flag, speciesTagId: tag });
          isQuestion = flag || comments.some(({ isAnswer }) => isAnswer);
          ownTag = tag;
        } else if (kind === 'badge') {
          person.hasBadge = !person.hasBadge;
          await setRole(server.context, person.id, person.hasBadge ? 'naturalist' : 'explorer');
        } else if (kind === 'leave') {
          await person.delete('/me');
          comments = comments.filter(({ by }) => by !== person);
          people[people.indexOf(person)] = await join();
        } else if (!chosen) continue;
        else if (kind === 'edit') {
          const sent = await edit(chosen.by, chosen.sent, { isAnswer: flag, speciesTagId: tag });
          Object.assign(chosen, { sent, isAnswer: sent.isAnswer, tag: sent.speciesTagId });
        } else if (kind === 'delete') {
          await chosen.by.delete(`/comments/${chosen.sent.id}`);
          comments = comments.filter((one) => one !== chosen);
        } else if ((kind === 'hide') === (chosen.status === 'visible')) {
          await judge(moderator, chosen.sent, kind);
          chosen.status = kind === 'hide' ? 'hidden' : 'visible';
        }

        const stored = await reread(server.guest, thread);
        const { species, answerId, latestId, ...counts } = settle(ownTag, comments);
        expect(stored).toMatchObject({ ...counts, isQuestion, speciesTagId: species });
        expect([stored.answer?.commentId, stored.latestAnswer?.commentId]).toEqual([
          answerId,
          latestId,
        ]);
        const open = await feedIds(server.guest, `filter=unanswered&profileId=${asker.id}`);
        expect(open).toEqual(isQuestion && !answerId ? [thread.id] : []);
      }
    };
    await fc.assert(fc.asyncProperty(fc.boolean(), fc.noBias(steps), run), {
      seed: 1,
      numRuns: 12,
    });
  });
});
