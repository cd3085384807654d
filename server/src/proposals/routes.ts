import { OUTING_LIMITS, type ListedProposal, type Proposal } from '@nature-guide/contract';
import {
  authoredOutingListSchema,
  idParamsSchema,
  newProposalSchema,
  proposalChangeSchema,
  proposalDecisionSchema,
  proposalListSchema,
  proposalSchema,
} from '@nature-guide/contract/schemas';
import { accountOf } from '../http/access';
import type { Routes } from '../http/context';
import { NO_CONTENT } from '../http/openapi';
import { loadPhotoLinks } from '../media/links';
import { checkOuting } from './checks';
import { linksTo } from './pictures';
import {
  listAuthoredOutings,
  listProposals,
  requireProposal,
  type StoredProposal,
} from './queries';
import { decideOnProposal, retireOuting } from './review';
import {
  createProposal,
  discardProposal,
  saveProposal,
  submitProposal,
  withdrawProposal,
} from './writing';

const tags = ['Proposals'];
const aboutOne = { tags, params: idParamsSchema, response: { 200: proposalSchema } };

export const proposalRoutes: Routes = async (app, { context }) => {
  const { db, settings } = context;
  const links = await loadPhotoLinks(db);
  const withLinks = (proposal: StoredProposal): ListedProposal => ({
    ...proposal,
    photoLinks: linksTo(proposal.outing, links),
  });
  async function inFull(reading: Promise<StoredProposal>): Promise<Proposal> {
    const proposal = await reading;
    const { problems } = await checkOuting(db, proposal.outing, settings.region);
    return { ...withLinks(proposal), problems };
  }

  app.get(
    '/proposals',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List my proposals, and for a moderator those that wait',
        tags,
        response: { 200: proposalListSchema },
      },
    },
    async (request) => ({
      proposals: (await listProposals(db, accountOf(request))).map(withLinks),
    }),
  );

  app.post(
    '/proposals',
    {
      config: { access: 'account' },
      bodyLimit: OUTING_LIMITS.bytes,
      schema: {
        summary: 'Begin an outing',
        tags,
        body: newProposalSchema,
        response: { 201: proposalSchema },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await inFull(createProposal(context, accountOf(request), request.body.outing))),
  );

  app.get(
    '/proposals/:id',
    { config: { access: 'account' }, schema: { summary: 'Get a proposal', ...aboutOne } },
    (request) => inFull(requireProposal(db, accountOf(request), request.params.id)),
  );

  app.put(
    '/proposals/:id',
    {
      config: { access: 'account' },
      bodyLimit: OUTING_LIMITS.bytes,
      schema: {
        summary: 'Save my proposal, complete or not',
        ...aboutOne,
        body: proposalChangeSchema,
      },
    },
    (request) => inFull(saveProposal(context, accountOf(request), request.params.id, request.body)),
  );

  app.delete(
    '/proposals/:id',
    {
      config: { access: 'account', whileSuspended: true },
      schema: {
        summary: 'Discard all of my proposal that is not published',
        ...aboutOne,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await discardProposal(context, accountOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/proposals/:id/submit',
    {
      config: { access: 'account' },
      schema: { summary: 'Send my proposal for review', ...aboutOne },
    },
    (request) => inFull(submitProposal(context, accountOf(request), request.params.id)),
  );

  app.post(
    '/proposals/:id/withdraw',
    {
      config: { access: 'account' },
      schema: { summary: 'Take my proposal back from review', ...aboutOne },
    },
    (request) => inFull(withdrawProposal(context, accountOf(request), request.params.id)),
  );

  app.post(
    '/proposals/:id/decision',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Publish or return a proposal',
        ...aboutOne,
        body: proposalDecisionSchema,
      },
    },
    (request) =>
      inFull(decideOnProposal(context, accountOf(request), request.params.id, request.body)),
  );

  app.get(
    '/outings/authored',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List the published outings that came from proposals',
        tags,
        response: { 200: authoredOutingListSchema },
      },
    },
    async () => ({ outings: await listAuthoredOutings(db) }),
  );

  app.post(
    '/outings/:id/retire',
    {
      config: { access: 'account', whileSuspended: true },
      schema: {
        summary: 'Retire an outing that came from a proposal',
        ...aboutOne,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await retireOuting(context, accountOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
};
