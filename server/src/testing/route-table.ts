import { randomUUID } from 'node:crypto';
import { shortId } from '@nature-guide/contract';
import type { RouteOptions } from 'fastify';
import { comment, post, publishCatalog, report, uploadPhoto } from './actions';
import { makePhoto } from './pictures';
import { PROPOSAL_ROWS } from './proposal-rows';
import type { Person, TestServer } from './server';

export interface Call {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

/** An explorer's things, for a route to be tried on. */
export interface Scene {
  server: TestServer;
  owner: Person;
}

export interface Row {
  /** For a guest, the explorer whose things they are, another explorer, a naturalist, a moderator. */
  statuses: number[];
  /** For that explorer once suspended. Left out, a read is as before, and a write is refused. */
  suspended?: number;
  /** Makes what the route needs, and gives a valid call. */
  call?: (scene: Scene) => Promise<Call>;
}

const everyone = (status: number): number[] => [status, status, status, status, status];
const accounts = (status: number): number[] => [401, status, status, status, status];
const owner = (status: number): number[] => [401, status, 403, 403, 403];
const moderators = (status: number): number[] => [401, 403, 403, 403, status];

const postId = async (scene: Scene): Promise<string> => (await post(scene.owner)).id;
const aPost = async (scene: Scene): Promise<Call> => ({ params: { id: await postId(scene) } });
const aProfile = async ({ server }: Scene): Promise<Call> => ({
  params: { id: (await server.signIn()).id },
});
const outingId = async ({ server }: Scene): Promise<string> =>
  (await publishCatalog(server)).outingId;
const lastPart = (url: string): string => url.slice(url.lastIndexOf('/') + 1);
const given = (call: Call) => async (): Promise<Call> => call;
const PAGE = { cursor: '1', limit: '5' };
const EDIT = { edition: 0, baseEdition: 0, device: 'phone' };

/** Every route of the API. A test fails when one is missing here. */
export const ROUTE_TABLE: Record<string, Row> = {
  'GET /health': { statuses: everyone(200) },
  'GET /config': { statuses: everyone(200) },
  'GET /openapi.json': { statuses: everyone(200) },
  'GET /stream': { statuses: everyone(426) },
  'POST /auth/start': { statuses: everyone(200), suspended: 200 },
  'POST /auth/google': {
    statuses: everyone(200),
    suspended: 200,
    async call({ server }) {
      const { nonce, secret } = (await server.guest.post('/auth/start')).body;
      return {
        body: { secret, idToken: await server.issuer.mintIdToken({ sub: randomUUID(), nonce }) },
      };
    },
  },
  'POST /auth/sign-out': { statuses: accounts(204), suspended: 204 },
  'GET /me': { statuses: accounts(200) },
  'PATCH /me': {
    statuses: accounts(200),
    call: async (scene) => ({
      body: {
        displayName: shortId(scene.owner.id),
        avatarKind: 'preset',
        avatarPresetId: 'owl',
        avatarUrl: null,
      },
    }),
  },
  'DELETE /me': { statuses: accounts(200), suspended: 200 },

  'POST /media': {
    statuses: accounts(201),
    async call() {
      const body = new FormData();
      body.append('photos', new Blob([new Uint8Array(await makePhoto())]), 'photo.jpg');
      return { body };
    },
  },
  'GET /media/:file': {
    statuses: everyone(200),
    call: async (scene) => ({
      params: { file: lastPart(await uploadPhoto(scene.owner)) },
      query: { pass: '' },
    }),
  },

  'GET /posts': {
    statuses: everyone(200),
    call: async (scene) => ({
      query: {
        ...PAGE,
        filter: 'all',
        outingId: await outingId(scene),
        speciesTagId: randomUUID(),
        profileId: scene.owner.id,
        q: '',
      },
    }),
  },
  'POST /posts': {
    statuses: accounts(201),
    call: async (scene) => ({
      body: {
        text: 'Hi',
        photoUrls: [],
        photoDescriptions: [],
        isQuestion: true,
        outingId: await outingId(scene),
        speciesTagId: null,
        writtenAt: new Date().toISOString(),
        seenOn: '2026-05-02',
        hidePlace: false,
        ...EDIT,
      },
    }),
  },
  'GET /posts/:id': { statuses: everyone(200), call: aPost },
  'DELETE /posts/:id': { statuses: owner(200), suspended: 200, call: aPost },
  'POST /posts/:id/like': {
    statuses: accounts(200),
    call: async (scene) => ({
      ...(await aPost(scene)),
      body: { liked: true, tap: { device: 'phone', number: 1 } },
    }),
  },
  'GET /posts/:id/comments': {
    statuses: everyone(200),
    call: async (scene) => ({ ...(await aPost(scene)), query: PAGE }),
  },
  'GET /posts/:id/namings': { statuses: everyone(200), call: aPost },
  'GET /questions/open': { statuses: everyone(200) },
  'POST /comments': {
    statuses: accounts(201),
    call: async (scene) => ({
      body: {
        postId: await postId(scene),
        text: 'Hi',
        isAnswer: true,
        speciesTagId: null,
        photoUrls: [],
        photoDescriptions: [],
        ...EDIT,
      },
    }),
  },
  'DELETE /comments/:id': {
    statuses: owner(204),
    suspended: 204,
    call: async (scene) => ({
      params: { id: (await comment(scene.owner, await post(scene.owner))).id },
    }),
  },
  'DELETE /submissions/:key': {
    statuses: accounts(204),
    suspended: 204,
    call: given({ params: { key: 'key' } }),
  },
  'GET /replies': { statuses: accounts(200), call: given({ query: PAGE }) },
  'POST /replies/read': {
    statuses: accounts(200),
    suspended: 200,
    call: async (scene) => ({ body: { postId: await postId(scene) } }),
  },

  'POST /reports': {
    statuses: [401, 422, 204, 204, 204],
    call: async (scene) => ({
      body: { targetType: 'post', targetId: await postId(scene), reason: 'spam' },
    }),
  },
  'GET /reports': { statuses: moderators(200), call: given({ query: { ...PAGE, state: 'open' } }) },
  'GET /reports/counts': { statuses: moderators(200) },
  'GET /reports/:id/thread': {
    statuses: moderators(200),
    async call(scene) {
      const reported = await post(scene.owner);
      await report(await scene.server.signIn(), reported);
      return { params: { id: reported.id } };
    },
  },
  'GET /me/updates': { statuses: accounts(200) },
  'POST /me/updates/read': { statuses: accounts(204), suspended: 204 },
  'POST /reports/decisions': {
    statuses: moderators(204),
    call: async (scene) => ({
      body: { targetType: 'post', targetId: await postId(scene), decision: 'hide' },
    }),
  },
  'GET /profiles': { statuses: moderators(200), call: given({ query: { q: 'rin' } }) },
  'PUT /profiles/:id/badge': {
    statuses: moderators(200),
    call: async (scene) => ({ ...(await aProfile(scene)), body: { naturalist: true } }),
  },
  'PUT /profiles/:id/suspension': {
    statuses: moderators(200),
    call: async (scene) => ({
      ...(await aProfile(scene)),
      body: { suspended: true, hideAll: true },
    }),
  },
  'GET /blocks': { statuses: accounts(200) },
  'PUT /blocks/:id': { statuses: accounts(204), suspended: 204, call: aProfile },
  'DELETE /blocks/:id': { statuses: accounts(204), suspended: 204, call: aProfile },

  'GET /outings': {
    statuses: everyone(200),
    call: given({
      query: {
        duration: 'half',
        area: 'North',
        activity: 'biking',
        speciesTagId: randomUUID(),
        q: 'pond',
      },
    }),
  },
  'GET /outings/:id': {
    statuses: everyone(200),
    call: async (scene) => ({ params: { id: await outingId(scene) } }),
  },
  'GET /species': { statuses: everyone(200), call: given({ query: { q: 'heron' } }) },
  'POST /species': {
    statuses: [401, 403, 403, 201, 201],
    call: async () => ({
      body: {
        commonName: `Fly ${randomUUID()}`,
        scientificName: `Musca ${randomUUID()}`,
        group: 'insect',
        sensitive: false,
      },
    }),
  },
  'GET /species/:id/last-seen': {
    statuses: everyone(200),
    call: given({ params: { id: randomUUID() } }),
  },
  'GET /me/species': { statuses: accounts(200), call: given({ query: { year: '2026' } }) },
  'GET /profiles/:id': { statuses: everyone(200), call: aProfile },
  'GET /catalog/:name': {
    statuses: everyone(200),
    async call(scene) {
      const { coverUrl } = (await scene.owner.get(`/outings/${await outingId(scene)}`)).body;
      return { params: { name: lastPart(coverUrl) } };
    },
  },
  'GET /taken': { statuses: accounts(200) },
  'POST /taken': {
    statuses: accounts(201),
    suspended: 201,
    call: async (scene) => ({
      body: { outingId: await outingId(scene), takenAt: new Date().toISOString() },
    }),
  },

  ...PROPOSAL_ROWS,
};

export const nameOf = ({ method, url }: RouteOptions): string => `${String(method)} ${url}`;

/** A page for browsers, which is the same for everyone because it never looks at a token. */
export const isPage = ({ method, schema, config }: RouteOptions): boolean =>
  method === 'GET' && schema?.hide === true && config?.access === 'anonymous';

/** Fills in a route's pattern. Values go in as they are, so the caller escapes them. */
export function pathFor(pattern: string, { params = {}, query }: Call): string {
  const path = pattern.replace(/:(\w+)|\*/g, (_match, name = '*') => params[name] ?? 'x');
  const pairs = Object.entries(query ?? {}).map((pair) => pair.join('='));
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
