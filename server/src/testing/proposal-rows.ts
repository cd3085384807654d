import { WAYPOINTS } from '../catalog/fixtures';
import { propose, publishProposal, submit } from './proposals';
import type { Call, Row, Scene } from './route-table';

const OWN_DRAFT = [401, 200, 404, 404, 404];
const outing = { title: 'Half done', waypoints: WAYPOINTS };

const aDraft = async ({ owner }: Scene): Promise<Call> => ({
  params: { id: (await propose(owner)).id },
});
const aSubmission = async ({ owner }: Scene): Promise<Call> => ({
  params: { id: (await submit(owner, await propose(owner))).id },
});

/** The route table's rows for the authors' site. */
export const PROPOSAL_ROWS: Record<string, Row> = {
  'GET /proposals': { statuses: [401, 200, 200, 200, 200] },
  'POST /proposals': {
    statuses: [401, 201, 201, 201, 201],
    call: async () => ({ body: { outing } }),
  },
  'GET /proposals/:id': { statuses: [401, 200, 404, 404, 200], call: aSubmission },
  'PUT /proposals/:id': {
    statuses: OWN_DRAFT,
    call: async (scene) => ({ ...(await aDraft(scene)), body: { outing, revision: 0 } }),
  },
  'DELETE /proposals/:id': {
    statuses: [401, 204, 404, 404, 403],
    suspended: 204,
    call: aSubmission,
  },
  'POST /proposals/:id/submit': { statuses: OWN_DRAFT, call: aDraft },
  'POST /proposals/:id/withdraw': { statuses: [401, 200, 404, 404, 403], call: aSubmission },
  'POST /proposals/:id/decision': {
    statuses: [401, 403, 403, 403, 200],
    call: async (scene) => ({
      ...(await aSubmission(scene)),
      body: { decision: 'publish', note: '', revision: 0 },
    }),
  },
  'GET /outings/authored': { statuses: [401, 403, 403, 403, 200] },
  'POST /outings/:id/retire': {
    statuses: [401, 204, 403, 403, 204],
    suspended: 204,
    async call({ server, owner }) {
      const { outingId } = await publishProposal(server, owner, await propose(owner));
      return { params: { id: outingId ?? '' } };
    },
  },
};
