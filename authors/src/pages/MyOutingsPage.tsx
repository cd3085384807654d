import { SERVER_PAGES } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { Plus, Route } from 'lucide-react';
import type { ReactElement } from 'react';
import { Action } from '../components/Action';
import { Byline } from '../components/Byline';
import { EmptyState, Loaded } from '../components/Loaded';
import { ProposalCards } from '../components/ProposalCards';
import { Autosave } from '../lib/autosave';
import { editorPath, useSite } from '../site';

export function MyOutingsPage(): ReactElement {
  const site = useSite();
  const { api, profile } = site;
  const query = useQuery({
    queryKey: ['proposals'],
    queryFn: () => Autosave.sendLeftovers(site).then(() => api.getProposals()),
    select: (proposals) => proposals.filter(({ authorId }) => authorId === profile.id),
  });
  const begin = async (): Promise<void> =>
    location.assign(editorPath((await api.createProposal()).id));
  return (
    <div className="stack">
      <div className="row apart">
        <h2>My outings</h2>
        <Action className="main" run={begin}>
          <Plus /> New outing
        </Action>
      </div>
      <Byline />
      <Loaded query={query}>
        {(proposals) =>
          proposals.length > 0 ? (
            <ProposalCards proposals={proposals} pathOf={editorPath} />
          ) : (
            <EmptyState
              icon={Route}
              text="Nothing here yet. Start with a place that you know well."
            >
              <a href={SERVER_PAGES.authoring}>What makes a good outing</a>
            </EmptyState>
          )
        }
      </Loaded>
    </div>
  );
}
