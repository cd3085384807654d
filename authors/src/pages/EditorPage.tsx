import { STARTING_NAME } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { useStore } from 'zustand';
import { Action } from '../components/Action';
import { Badge } from '../components/Badge';
import { Byline } from '../components/Byline';
import { stateOf } from '../components/labels';
import { Loaded } from '../components/Loaded';
import { Preview } from '../components/Preview';
import { Segments } from '../components/Segments';
import type { Form } from '../editor/form';
import { OutingForm } from '../editor/OutingForm';
import { SaveNotices, SaveStatus } from '../editor/SaveNotices';
import { RemovalActions, Standing } from '../editor/Standing';
import { Autosave, recordName } from '../lib/autosave';
import { titleOf, toDraft } from '../lib/draft';
import { withGuesses } from '../lib/planning';
import { problemsIn } from '../lib/problems';
import { useSite } from '../site';

const VIEWS = { write: 'Write', preview: 'Preview' };
/** Links to a proposal's photos last 15 minutes. */
const REFRESH_MS = 10 * 60_000;

/** Keeps the page abreast of other tabs, other devices and the moderator. */
function useCatchingUp(autosave: Autosave, id: string): void {
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    const sync = (): void => void autosave.sync();
    addEventListener('online', sync, { signal });
    addEventListener('focus', sync, { signal });
    const follow = (): void => void autosave.followOtherTab();
    addEventListener('storage', ({ key }) => key?.endsWith(recordName(id)) && follow(), { signal });
    // A page that Back brings out of the browser's cache has heard nothing meanwhile.
    addEventListener('pageshow', ({ persisted }) => persisted && follow(), { signal });
    const timer = setInterval(sync, REFRESH_MS);
    return () => {
      listening.abort();
      clearInterval(timer);
    };
  }, [autosave, id]);
}

function Editor({ autosave }: { autosave: Autosave }): ReactElement {
  const { api, config, profile } = useSite();
  const state = useStore(autosave.store);
  const { proposal, work } = state;
  const [view, setView] = useState<keyof typeof VIEWS>('write');
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const isInReview = proposal.state === 'submitted';
  useCatchingUp(autosave, proposal.id);

  const form: Form = {
    draft: work.draft,
    links: proposal.photoLinks,
    problems: problemsIn(state, hasTriedToSubmit),
    change: (edit) =>
      autosave.change((draft) => withGuesses(draft, { ...draft, ...edit(draft) }, config.region)),
  };

  async function submit(): Promise<void> {
    await autosave.flush();
    if (autosave.store.getState().proposal.problems.length === 0) {
      await api.submitProposal(proposal.id);
      await autosave.sync();
      return scrollTo(0, 0);
    }
    flushSync(() => {
      setHasTriedToSubmit(true);
      setView('write');
    });
    const first = document.querySelector<HTMLElement>(
      '.outing-form :is([aria-invalid=true], .problem)',
    );
    first?.focus({ preventScroll: true });
    first?.scrollIntoView({ block: 'center' });
  }

  const hasNothingToSend = proposal.state === 'published' && proposal.outing.status === 'published';
  return (
    <div className="stack">
      <div className="row apart">
        <div className="row">
          <h2>{titleOf(work.draft)}</h2>
          <Badge {...stateOf(proposal)} />
        </div>
        {isInReview ? (
          <Action run={() => api.withdrawProposal(proposal.id).then(() => autosave.sync())}>
            Take it back to edit
          </Action>
        ) : (
          <Segments label="View" choices={VIEWS} value={view} onChange={setView} />
        )}
      </div>
      <Standing proposal={proposal} />
      {profile.displayName === STARTING_NAME && <Byline />}
      {!isInReview && (
        <div hidden={view !== 'write'}>
          <OutingForm form={form} />
        </div>
      )}
      {(isInReview || view === 'preview') && (
        <Preview draft={isInReview ? toDraft(proposal.outing) : work.draft} proposal={proposal} />
      )}
      <RemovalActions autosave={autosave} />
      {!isInReview && (
        <div className="bar row apart">
          <SaveNotices autosave={autosave} />
          <SaveStatus autosave={autosave} />
          {!hasNothingToSend && (
            <Action className="main" run={submit}>
              Send for review
            </Action>
          )}
        </div>
      )}
    </div>
  );
}

export function EditorPage({ id }: { id: string }): ReactElement {
  const site = useSite();
  const query = useQuery({
    queryKey: ['autosave', id],
    queryFn: () => Autosave.open(site, id),
    staleTime: Infinity,
  });
  return <Loaded query={query}>{(autosave) => <Editor autosave={autosave} />}</Loaded>;
}
