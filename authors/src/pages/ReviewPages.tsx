import {
  AUTHOR_PAGES,
  outingPath,
  type Proposal,
  type ProposalDecision,
} from '@nature-guide/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Action, RETIRE_QUESTION } from '../components/Action';
import { Badge } from '../components/Badge';
import { CallProblem, Field } from '../components/Field';
import { stateOf } from '../components/labels';
import { EmptyState, Loaded } from '../components/Loaded';
import { Preview } from '../components/Preview';
import { ProposalCards } from '../components/ProposalCards';
import { titleOf, toDraft } from '../lib/draft';
import { reviewPath, useSite } from '../site';

export function ReviewListPage(): ReactElement {
  const { api } = useSite();
  const waiting = useQuery({
    queryKey: ['proposals'],
    queryFn: () => api.getProposals(),
    select: (proposals) => proposals.filter(({ state }) => state === 'submitted'),
  });
  const published = useQuery({ queryKey: ['authored'], queryFn: () => api.getAuthoredOutings() });
  return (
    <div className="stack">
      <h2>Waiting for review</h2>
      <Loaded query={waiting}>
        {(proposals) =>
          proposals.length > 0 ? (
            <ProposalCards proposals={proposals} pathOf={reviewPath} showsAuthor />
          ) : (
            <EmptyState icon={Check} text="All caught up. No outings are waiting." />
          )
        }
      </Loaded>
      <h2>Published by the community</h2>
      <Loaded query={published}>
        {(outings) => (
          <div className="card narrow">
            {outings.length === 0 && <p className="hint">None yet.</p>}
            {outings.map(({ id, title, authorName }) => (
              <div key={id} className="row apart unbroken">
                <p>
                  <a href={outingPath(id)}>{title}</a>{' '}
                  <span className="hint">
                    by <bdi>{authorName}</bdi>
                  </span>
                </p>
                <Action
                  className="plain danger"
                  aria-label={`Retire ${title}`}
                  question={RETIRE_QUESTION}
                  run={() => api.retireOuting(id).then(() => published.refetch())}
                >
                  Retire
                </Action>
              </div>
            ))}
          </div>
        )}
      </Loaded>
    </div>
  );
}

function DecisionForm({
  proposal: { id, revision },
  onRefusal,
}: {
  proposal: Proposal;
  onRefusal: () => void;
}): ReactElement {
  const { api } = useSite();
  const [note, setNote] = useState('');
  const [lacksNote, setLacksNote] = useState(false);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (decision: ProposalDecision['decision']) =>
      api.decideOnProposal(id, { decision, note, revision }),
    onSuccess: () => location.assign(AUTHOR_PAGES.review),
    onError: onRefusal,
  });
  return (
    <section className="stack narrow" aria-label="Your decision">
      <h3>Your decision</h3>
      <Field
        label="Note to the author"
        rows={3}
        hint="Goes with the outing if you return it."
        problem={lacksNote && !note.trim() ? 'Tell the author what to change.' : undefined}
        value={note}
        onChange={setNote}
      />
      <div className="row">
        <button
          className="main"
          disabled={isPending || isSuccess}
          onClick={() => mutate('publish')}
        >
          Publish
        </button>
        <button
          disabled={isPending || isSuccess}
          onClick={() => (note.trim() ? mutate('return') : setLacksNote(true))}
        >
          Return with the note
        </button>
      </div>
      <CallProblem error={error} />
    </section>
  );
}

export function ReviewPage({ id }: { id: string }): ReactElement {
  const { api } = useSite();
  // It is never fetched again unasked: the decision is about what the moderator has read.
  const query = useQuery({
    queryKey: ['proposal', id],
    queryFn: () => api.getProposal(id),
    staleTime: Infinity,
  });
  return (
    <Loaded query={query}>
      {(proposal) => (
        <div className="stack">
          <div className="row">
            <h2>{titleOf(proposal.outing)}</h2>
            <Badge {...stateOf(proposal)} />
          </div>
          {proposal.state === 'submitted' && proposal.outingId && (
            <p className="banner">
              Publishing this {proposal.outing.status === 'retired' ? 'brings back' : 'replaces'}{' '}
              <a href={outingPath(proposal.outingId)}>the {proposal.outing.status} outing</a>.
            </p>
          )}
          {proposal.note && (
            <p className="banner prose">It was returned with this note: {proposal.note}</p>
          )}
          <Preview key={proposal.revision} draft={toDraft(proposal.outing)} proposal={proposal} />
          {proposal.state === 'submitted' && (
            <DecisionForm proposal={proposal} onRefusal={() => void query.refetch()} />
          )}
        </div>
      )}
    </Loaded>
  );
}
