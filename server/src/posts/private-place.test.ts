import { FEED_FILTERS } from '@nature-guide/contract';
import { describe, expect, it } from 'vitest';
import { importFixture } from '../catalog/fixtures';
import { comment, edit, judge, post, report, reread, uploadPhoto } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { pathFor } from '../testing/route-table';
import { useServer } from '../testing/use-server';

const PLACE = 'Zigzag';
const WORDS = 'Quietly roosting';

describe.each(ENGINES)('a private place on %s', (engine) => {
  const server = useServer(engine);

  async function publish(isFalconSensitive) {
    const bird = (name, sensitive) => ({
      commonName: name,
      scientificName: `${name} rara`,
      group: 'bird',
      sensitive,
    });
    const { outingIds, speciesIds } = await importFixture(server.context, {
      outings: { hollow: { title: PLACE } },
      species: [bird('Owl', true), bird('Falcon', isFalconSensitive)],
    });
    return [outingIds.get('hollow'), speciesIds.get('Owl'), speciesIds.get('Falcon')];
  }

  /** Every route and page that the server has, with each id in its address, and every feed. */
  function addressesFor(ids, narrowings) {
    const routes = server.routes.filter(({ method }) => method === 'GET');
    return new Set([
      ...routes.flatMap(({ url }) => ids.map((id) => pathFor(url.replace(/:\w+/g, id), {}))),
      ...FEED_FILTERS.flatMap((filter) => narrowings.map((by) => `/posts?filter=${filter}&${by}`)),
    ]);
  }

  /** Each answer with its address, which may itself name the outing. */
  async function readAll(reader, addresses) {
    const answers = [];
    for (const address of addresses) {
      const { body } = await reader.get(address, { accept: 'text/html' });
      answers.push(`${address} ${JSON.stringify(body)}`);
    }
    return answers;
  }

  it('is in no response, event or page that a stranger can get', async () => {
    const [outingId, owlId, falconId] = await publish(false);
    const author = await server.signIn();
    const [explorer, naturalist, moderator] = await Promise.all(
      ['explorer', 'naturalist', 'moderator'].map((role) => server.signIn({ role })),
    );
    const strangers = [server.guest, explorer, naturalist, moderator];
    const there = (fields) => post(author, { text: WORDS, outingId, isQuestion: true, ...fields });
    const aboutOuting = ['/outings', `/outings/${outingId}`, `/outing/${outingId}`];
    const beforeAnyPost = await readAll(server.guest, aboutOuting);

    // Two are public at first, and have been read, before a naming or the catalog hides their place.
    const [named, marked] = [await there({}), await there({ speciesTagId: falconId })];
    await readAll(server.guest, addressesFor([named.id, marked.id], ['', `outingId=${outingId}`]));
    const sockets = await Promise.all(strangers.map((stranger) => stranger.listen()));
    await publish(true);
    // Apps hold copies from before, which they are told to fetch again.
    await Promise.all(sockets.map((live) => live.next('resync')));
    await comment(naturalist, named, { speciesTagId: owlId });
    const posts = [
      named,
      marked,
      await there({ speciesTagId: owlId, hidePlace: false }),
      await there({ hidePlace: true, photoUrls: [await uploadPhoto(author)] }),
    ];
    const remarks = [];
    for (const made of posts) {
      await explorer.post(`/posts/${made.id}/like`);
      remarks.push(await comment(explorer, made));
      await comment(naturalist, made);
      await edit(author, made, { text: `${WORDS} still`, hidePlace: undefined });
      for (const decision of ['hide', 'restore']) await judge(moderator, made, decision);
      for (const item of [made, remarks.at(-1)]) await report(naturalist, item);
    }
    for (const live of sockets) {
      for (const { id } of posts) {
        await live.next('post.changed', ({ post }) => post.id === id && post.edition === 1);
      }
    }

    const postIds = posts.map(({ id }) => id);
    const addresses = addressesFor(
      [...postIds, remarks[0].id, author.id, outingId, owlId],
      [
        '',
        `outingId=${outingId}`,
        `q=${PLACE}`,
        'q=roosting',
        `q=roosting&outingId=${outingId}`,
        `speciesTagId=${owlId}`,
        `profileId=${author.id}`,
        `profileId=${author.id}&outingId=${outingId}`,
      ],
    );
    const mentions = (text, marks) => marks.some((mark) => text.includes(mark));
    const isAboutPost = (text) => mentions(text, [WORDS, ...postIds]);
    const givesPlaceAway = (text) => isAboutPost(text) && mentions(text, [PLACE, outingId]);
    for (const [index, stranger] of strangers.entries()) {
      const events = sockets[index].events.map((event) => JSON.stringify(event));
      const seen = [...events, ...(await readAll(stranger, addresses))];
      expect(seen.filter(givesPlaceAway)).toEqual([]);
    }
    expect(await readAll(server.guest, aboutOuting)).toEqual(beforeAnyPost);

    // The same search finds it where it belongs.
    expect((await readAll(author, ['/posts'])).filter(givesPlaceAway)).not.toEqual([]);
    for (const made of posts) {
      expect(await reread(author, made)).toMatchObject({ hidePlace: true, outingId });
    }
  });
});
