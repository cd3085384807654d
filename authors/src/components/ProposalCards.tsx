import { timeAgo, type ListedProposal } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { serverNow } from '@/lib/api/serverTime';
import { titleOf } from '../lib/draft';
import { Badge } from './Badge';
import { stateOf } from './labels';
import { Photo } from './Photo';

interface ProposalCardsProps {
  proposals: ListedProposal[];
  pathOf: (id: string) => string;
  showsAuthor?: boolean;
}

export function ProposalCards({
  proposals,
  pathOf,
  showsAuthor,
}: ProposalCardsProps): ReactElement {
  return (
    <ul className="cards">
      {proposals.map((proposal) => (
        <li key={proposal.id}>
          <a className="card stack tight" href={pathOf(proposal.id)}>
            <Photo
              picture={proposal.outing.cover ?? ''}
              links={proposal.photoLinks}
              alt=""
              className="wide"
            />
            <h3>{titleOf(proposal.outing)}</h3>
            <div className="row apart">
              {showsAuthor ? (
                <span className="hint">
                  By <bdi>{proposal.outing.authorName}</bdi>
                </span>
              ) : (
                <Badge {...stateOf(proposal)} />
              )}
              <span className="figure hint">{timeAgo(proposal.updatedAt, serverNow())}</span>
            </div>
          </a>
        </li>
      ))}
    </ul>
  );
}
