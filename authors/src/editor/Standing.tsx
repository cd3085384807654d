import { AUTHOR_PAGES, outingPath, type Proposal } from '@nature-guide/contract';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { Action, RETIRE_QUESTION } from '../components/Action';
import type { Autosave } from '../lib/autosave';
import { useSite } from '../site';

const DELETE_QUESTION = {
  title: 'Delete this outing?',
  message: 'Its words, route and photos are removed for good.',
  action: 'Delete it',
};
const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'The outing goes back to how it was last published.',
  action: 'Discard them',
};

/** Where the proposal stands, and what comes next. */
export function Standing({
  proposal: { state, note, outing, outingId },
}: {
  proposal: Proposal;
}): ReactNode {
  if (state === 'submitted') {
    return (
      <p className="banner" role="status">
        Thank you! A moderator will read it soon. Their answer will be here, under My outings.
      </p>
    );
  }
  if (state === 'returned' || note) {
    return (
      <div className="banner">
        <strong>A moderator sent this back.</strong>
        <p className="prose">{note ?? 'Give it another look, and send it again.'}</p>
      </div>
    );
  }
  if (outing.status === 'retired') {
    return <p className="banner">This outing is retired. To offer it again, send it for review.</p>;
  }
  return (
    outingId && (
      <p className="banner good">
        This outing is <a href={outingPath(outingId)}>in the guide</a>. It stays as it is until you
        send your changes and a moderator publishes them.
      </p>
    )
  );
}

export function RemovalActions({ autosave }: { autosave: Autosave }): ReactElement {
  const { api } = useSite();
  const { id, state, outing, outingId } = useStore(autosave.store).proposal;
  async function discard(): Promise<void> {
    await api.discardProposal(id);
    await autosave.forget();
    if (outingId) await autosave.sync();
    else location.assign(AUTHOR_PAGES.home);
  }
  return (
    <div className="row">
      {state !== 'published' && (
        <Action
          className="plain danger"
          question={outingId ? DISCARD_QUESTION : DELETE_QUESTION}
          run={discard}
        >
          {outingId ? 'Discard my changes' : 'Delete this outing'}
        </Action>
      )}
      {outingId && outing.status === 'published' && (
        <Action
          className="plain danger"
          question={RETIRE_QUESTION}
          run={() => api.retireOuting(outingId).then(() => autosave.sync())}
        >
          Retire this outing
        </Action>
      )}
    </div>
  );
}
