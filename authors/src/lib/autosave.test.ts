import { describe, expect, it } from 'vitest';
import { ApiError, createClient } from '@/lib/api/client';
import { countUnsent } from '@/lib/outbox/losses';
import { Drafts } from '@/runtime/drafts';
import { ROUTE, WAYPOINTS } from '../../../server/src/catalog/fixtures';
import { uploadPhoto } from '../../../server/src/testing/actions';
import { makePhoto } from '../../../server/src/testing/pictures';
import { propose, submit } from '../../../server/src/testing/proposals';
import { useServer } from '../../../server/src/testing/use-server';
import { AuthorApi } from './api';
import { Autosave } from './autosave';
import { changeWaypoint } from './draft';
import { addWaypoint } from './planning';

describe('saving as one types', () => {
  const server = useServer('sqlite');

  /** A browser whose signal the test controls. No timer runs: the test says when a save is due. */
  function browserOf({ id, token }) {
    const [records, photos] = [new Map(), new Map()];
    const browser = { records, photos, signal: 'good' };
    const device = {
      storage: {
        getAllKeys: async () => [...records.keys()],
        getItem: async (key) => records.get(key) ?? null,
        setItem: async (key, value) => void records.set(key, value),
        removeItem: async (key) => void records.delete(key),
      },
      photos: {
        part: async (name) => photos.get(name) ?? null,
        remove: async (name) => void photos.delete(name),
      },
      clock: { now: Date.now, after: () => () => {} },
    };
    const client = createClient({ baseUrl: server.url, token });
    const cutWhen = (signal) => (passing) =>
      browser.signal === signal ? Promise.reject(new ApiError('network')) : passing;
    client.interceptors.request.use(cutWhen('none'));
    client.interceptors.response.use(cutWhen('answers lost'));
    const workspace = () => ({
      device,
      api: new AuthorApi(client, device),
      drafts: new Drafts(device.storage, id),
    });
    return Object.assign(browser, {
      workspace,
      openTab: (proposal) => Autosave.open(workspace(), proposal.id),
    });
  }

  async function begin() {
    const rin = await server.signIn();
    const proposal = await propose(rin);
    const laptop = browserOf(rin);
    const saved = async () => (await rin.get(`/proposals/${proposal.id}`)).body.outing;
    return { rin, proposal, laptop, saved, tab: await laptop.openTab(proposal) };
  }

  const type = (tab, fields) => tab.change((draft) => ({ ...draft, ...fields }));
  const shown = (tab) => tab.store.getState().work.draft;

  it('keeps words and photos through a lost signal and a closed tab, and then leaves nothing behind', async () => {
    const { laptop, tab, saved, proposal } = await begin();
    laptop.signal = 'none';
    laptop.photos.set('1-new.jpg', new Blob([await makePhoto()]));
    type(tab, { title: 'Written on the trail', cover: '1-new.jpg' });
    await expect(tab.sync()).rejects.toThrow('No connection');
    // The app asks about it before a sign-out.
    expect(await countUnsent(laptop.workspace().device.storage, [proposal.authorId])).toBe(1);

    laptop.signal = 'good';
    await Autosave.sendLeftovers(laptop.workspace());
    expect(await saved()).toMatchObject({
      title: 'Written on the trail',
      cover: expect.stringMatching(/^\/media\//),
    });
    expect((await saved()).cover).not.toBe(proposal.outing.cover);
    expect([laptop.records.size, laptop.photos.size]).toEqual([0, 0]);
  });

  it('doubles nothing when an answer is lost and the typing goes on', async () => {
    const { laptop, tab, saved } = await begin();
    laptop.signal = 'answers lost';
    type(tab, { title: 'Herron' });
    await expect(tab.sync()).rejects.toThrow();
    type(tab, { title: 'Heron pond' });
    laptop.signal = 'good';
    await tab.flush();
    expect([(await saved()).title, tab.store.getState().notice]).toEqual(['Heron pond', null]);
  });

  it('shows one tab what another types, with no signal too', async () => {
    const { laptop, tab, saved, proposal } = await begin();
    const second = await laptop.openTab(proposal);
    laptop.signal = 'none';
    type(tab, { title: 'From the first' });
    await second.followOtherTab();
    type(second, { summary: 'From the secnod' });
    await tab.followOtherTab();

    // The first tab sleeps through this correction.
    laptop.signal = 'good';
    type(second, { summary: 'From the second' });
    await second.flush();
    await tab.followOtherTab();
    await tab.flush();
    for (const copy of [await saved(), shown(tab), shown(second)]) {
      expect(copy).toMatchObject({ title: 'From the first', summary: 'From the second' });
    }
  });

  it("doubles nothing when a second tab's slow answer comes during the first one's save", async () => {
    const { laptop, tab, saved, proposal } = await begin();
    const workspace = laptop.workspace();
    const second = await Autosave.open(workspace, proposal.id);
    workspace.api.getProposal = async () => {
      laptop.signal = 'answers lost';
      type(tab, { title: 'Herron' });
      await expect(tab.sync()).rejects.toThrow();
      type(tab, { title: 'Heron pond' });
      await second.followOtherTab();
      return proposal;
    };
    await second.sync();
    await tab.followOtherTab();
    laptop.signal = 'good';
    await tab.flush();
    expect((await saved()).title).toBe('Heron pond');
  });

  it("keeps both devices' changes, and both texts where they clash", async () => {
    const { rin, proposal, tab, saved } = await begin();
    const phone = await browserOf(rin).openTab(proposal);
    type(phone, { summary: 'By phone.', species: ['Mallard'], durationMinutes: 45 });
    phone.change((draft) => changeWaypoint(draft, '1', () => ({ tips: 'Look left.' })));
    type(tab, {
      summary: 'By laptop.',
      species: ['Osprey'],
      waypoints: shown(tab).waypoints.slice(0, 1),
    });
    tab.change((draft) => addWaypoint(draft, { lat: 45.471, lng: -122.65 }, 'Bench'));
    await phone.flush();
    await tab.flush();
    expect(await saved()).toMatchObject({
      summary: 'By laptop.\n\nBy phone.',
      species: ['Osprey', 'Mallard'],
      durationMinutes: 45,
      route: ROUTE,
      waypoints: [WAYPOINTS[0], { name: 'Bench' }, { ...WAYPOINTS[1], tips: 'Look left.' }],
    });
    expect(tab.store.getState().notice).toContain('somewhere else');
  });

  it.each(['mine', 'theirs'])(
    'overwrites no route, cover or number from another device until the author picks %s',
    async (winner) => {
      const { rin, proposal, laptop, tab, saved } = await begin();
      const versions = {
        mine: { route: ROUTE.slice(1), cover: await uploadPhoto(rin), durationMinutes: 30 },
        theirs: { route: ROUTE.slice(0, 2), cover: await uploadPhoto(rin), durationMinutes: 45 },
      };
      const phone = await browserOf(rin).openTab(proposal);
      type(phone, { ...versions.theirs, summary: 'By phone.' });
      type(tab, { ...versions.mine, title: 'By laptop' });
      await phone.flush();
      await Autosave.sendLeftovers(laptop.workspace());
      const reloaded = await laptop.openTab(proposal);
      await expect(reloaded.flush()).rejects.toThrow('Pick which to keep');
      expect(reloaded.store.getState().clashes).toEqual(['cover', 'durationMinutes', 'route']);
      expect(await saved()).toMatchObject(versions.theirs);

      await reloaded.resolveClashes(winner);
      for (const copy of [await saved(), shown(reloaded)]) {
        expect(copy).toMatchObject({
          ...versions[winner],
          title: 'By laptop',
          summary: 'By phone.',
        });
      }
      expect([reloaded.store.getState().clashes, laptop.records.size]).toEqual([[], 0]);
    },
  );

  it('holds what was typed while another device submitted, until it is taken back', async () => {
    const { rin, proposal, tab, saved } = await begin();
    type(tab, { title: 'A late thought' });
    await submit(rin, proposal);
    await tab.flush();
    expect((await saved()).title).toBe('Pond walk');
    await rin.post(`/proposals/${proposal.id}/withdraw`);
    await tab.flush();
    expect((await saved()).title).toBe('A late thought');
  });

  it('goes on saving after the server is put back to an earlier revision', async () => {
    const { proposal, tab, saved } = await begin();
    type(tab, { title: 'Before the restore' });
    await tab.flush();
    await server.context.write((tx) =>
      tx.updateTable('proposals').set({ revision: 0 }).where('id', '=', proposal.id).execute(),
    );
    type(tab, { title: 'After it' });
    await tab.flush();
    expect((await saved()).title).toBe('After it');
  });

  it('saves the words, and says so, when a photo is gone from the device or the server', async () => {
    const { tab, saved } = await begin();
    const photos = ['1-gone.jpg', `/media/${crypto.randomUUID()}.jpg`];
    tab.change((draft) => changeWaypoint(draft, '0', () => ({ name: 'Gate', photos })));
    await tab.flush();
    expect((await saved()).waypoints[0]).toMatchObject({ name: 'Gate', photos: [] });
    expect(tab.store.getState().notice).toContain('add it again');
  });
});
