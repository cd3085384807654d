// Proposals in each state, for tests.
import type { Proposal, ProposedOuting } from '@nature-guide/contract';
import { outingFile } from '../catalog/fixtures';
import { succeed, uploadPhoto } from './actions';
import type { Client } from './client';
import type { TestServer } from './server';

export async function completeOuting(
  author: Client,
  changes: object = {},
): Promise<ProposedOuting> {
  return outingFile('Pond walk', { cover: await uploadPhoto(author), ...changes });
}

export async function propose(author: Client, changes?: object): Promise<Proposal> {
  return succeed(author.post('/proposals', { outing: await completeOuting(author, changes) }));
}

export const submit = (author: Client, { id }: Proposal): Promise<Proposal> =>
  succeed(author.post(`/proposals/${id}/submit`));

/** Submits the proposal, and has a moderator publish it. */
export async function publishProposal(
  server: Pick<TestServer, 'signIn'>,
  author: Client,
  proposal: Proposal,
): Promise<Proposal> {
  const { id, revision } = await submit(author, proposal);
  const moderator = await server.signIn({ role: 'moderator' });
  return succeed(moderator.post(`/proposals/${id}/decision`, { decision: 'publish', revision }));
}
