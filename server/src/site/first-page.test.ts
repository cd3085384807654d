import { APP_NAME, EARLIER_PHOTOS, EATING_CAUTION } from '@nature-guide/contract';
import { expect, it } from 'vitest';
import { importFixture } from '../catalog/fixtures';
import { comment, edit, post, publishCatalog, uploadPhoto } from '../testing/actions';
import { useServer } from '../testing/use-server';

const server = useServer('sqlite');
const naturalist = () => server.signIn({ role: 'naturalist' });

async function open(path: string) {
  const [head, page] = (await server.guest.get(path)).body.split('<div id="first-page"');
  return { page, preview: /og:description" content="(.*?)"/.exec(head)?.[1] };
}

it("follows a question's answer, its correction, a change of photo and a tie", async () => {
  const { fungusId, heronId } = await publishCatalog(server);
  const rin = await server.signIn({ name: 'Rin' });
  const photoUrls = [await uploadPhoto(rin)];
  const question = await post(rin, { text: 'What are these?', isQuestion: true, photoUrls });
  const reopen = () => open(`/post/${question.id}`);
  expect((await reopen()).page).toMatch(/Rin.*Open question.*What are these\?/s);
  expect((await reopen()).page).toContain(`src="${question.photos[0].cardUrl}"`);

  await comment(await naturalist(), question, { text: 'Harmless.', speciesTagId: fungusId });
  await comment(await naturalist(), question, { text: 'Leave them be.' });
  await edit(rin, question, { photoUrls: [await uploadPhoto(rin)] });
  const answered = await reopen();
  const findings = ['Shaggy Mane', 'Named by 1 naturalist', EARLIER_PHOTOS, EATING_CAUTION];
  for (const words of [...findings, 'Harmless.', 'Leave them be.'])
    expect(answered.page).toContain(words);
  expect(answered.preview.split(' · ')).toEqual([
    'What are these?',
    ...findings,
    'Latest answer: Leave them be.',
    'Earlier answer: Harmless.',
  ]);

  await comment(await naturalist(), question, { text: 'No.', speciesTagId: heronId });
  for (const shown of Object.values(await reopen())) {
    expect(shown).toContain('Naturalists differ');
    expect(shown).toContain(EATING_CAUTION);
    expect(shown).not.toMatch(/Shaggy Mane|Harmless|Leave them/);
  }
});

it('names the place of a post only while that is not private', async () => {
  const { outingId, owlId } = await publishCatalog(server);
  const sighting = await post(await server.signIn(), { outingId });
  expect((await open(`/post/${sighting.id}`)).page).toContain('pond');
  await comment(await naturalist(), sighting, { speciesTagId: owlId });
  const { body } = await server.guest.get(`/post/${sighting.id}`);
  expect(body).toContain('Private place');
  expect(body).not.toMatch(new RegExp(`pond|${outingId}`));
});

it('keeps all that people wrote as text', async () => {
  const text = `"><i onclick='x'>$& $\``;
  const escaped = '&quot;&gt;&lt;i onclick=&#39;x&#39;&gt;$&amp; $`';
  const rin = await server.signIn({ name: text });
  const photos = { photoUrls: [await uploadPhoto(rin)], photoDescriptions: [text] };
  const question = await post(rin, { text, isQuestion: true, ...photos });
  await comment(await naturalist(), question, { text });
  const odd = { title: text, summary: text, authorName: text };
  const { outingIds } = await importFixture(server.context, { outings: { odd } });
  for (const [path, times] of [
    [`/post/${question.id}`, 4],
    [`/outing/${outingIds.get('odd')}`, 3],
  ]) {
    const { page } = await open(path);
    expect(page.split(escaped)).toHaveLength(times + 1);
    expect(page).not.toContain('<i ');
  }
});

it("shows the app's name on any other first page", async () => {
  expect((await open('/explore')).page).toContain(APP_NAME);
});
