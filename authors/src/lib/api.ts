import type * as Wire from '@nature-guide/contract';
import { Api, path } from '@/lib/api/endpoints';

/** The app's calls, and those that only this site makes. */
export class AuthorApi extends Api {
  async getProposals(): Promise<Wire.ListedProposal[]> {
    return (await this.request<Wire.ProposalList>('GET', '/proposals')).proposals;
  }

  getProposal(id: string): Promise<Wire.Proposal> {
    return this.request('GET', path`/proposals/${id}`);
  }

  createProposal(): Promise<Wire.Proposal> {
    return this.request('POST', '/proposals', { data: { outing: {} } });
  }

  saveProposal(id: string, change: Wire.ProposalChange): Promise<Wire.Proposal> {
    return this.request('PUT', path`/proposals/${id}`, { data: change });
  }

  submitProposal(id: string): Promise<Wire.Proposal> {
    return this.request('POST', path`/proposals/${id}/submit`);
  }

  withdrawProposal(id: string): Promise<Wire.Proposal> {
    return this.request('POST', path`/proposals/${id}/withdraw`);
  }

  discardProposal(id: string): Promise<void> {
    return this.request('DELETE', path`/proposals/${id}`);
  }

  decideOnProposal(id: string, decision: Wire.ProposalDecision): Promise<Wire.Proposal> {
    return this.request('POST', path`/proposals/${id}/decision`, { data: decision });
  }

  async getAuthoredOutings(): Promise<Wire.AuthoredOutingList['outings']> {
    return (await this.request<Wire.AuthoredOutingList>('GET', '/outings/authored')).outings;
  }

  retireOuting(id: string): Promise<void> {
    return this.request('POST', path`/outings/${id}/retire`);
  }

  addSpecies(species: Wire.NewSpecies): Promise<Wire.SpeciesTag> {
    return this.request('POST', '/species', { data: species });
  }
}
