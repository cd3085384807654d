import { AUTHOR_PAGES, mayAddSpecies, SERVER_PAGES } from '@nature-guide/contract';
import { Lock } from 'lucide-react';
import type { ReactElement } from 'react';
import { EmptyState } from '../components/Loaded';
import { useSite } from '../site';
import { EditorPage } from './EditorPage';
import { MyOutingsPage } from './MyOutingsPage';
import { ReviewListPage, ReviewPage } from './ReviewPages';
import { SpeciesPage } from './SpeciesPage';

// Links are plain links, so the address never changes under a page.
function Content(): ReactElement {
  const { role } = useSite().profile;
  const [, , section, id] = location.pathname.split('/');
  if (section === 'outings' && id) return <EditorPage id={id} />;
  if (section === 'species') {
    return mayAddSpecies(role) ? (
      <SpeciesPage />
    ) : (
      <EmptyState icon={Lock} text="Only naturalists and moderators can add a species." />
    );
  }
  if (section !== 'review') return <MyOutingsPage />;
  if (role !== 'moderator')
    return <EmptyState icon={Lock} text="Only moderators can review outings." />;
  return id ? <ReviewPage id={id} /> : <ReviewListPage />;
}

function NavLink({ href, children }: { href: string; children: string }): ReactElement {
  return (
    <a href={href} aria-current={href === location.pathname ? 'page' : undefined}>
      {children}
    </a>
  );
}

export function CurrentPage(): ReactElement {
  const { role, suspended } = useSite().profile;
  return (
    <div className="stack loose">
      <nav aria-label="Authors’ pages">
        <NavLink href={AUTHOR_PAGES.home}>My outings</NavLink>
        {role === 'moderator' && <NavLink href={AUTHOR_PAGES.review}>Review</NavLink>}
        {mayAddSpecies(role) && <NavLink href={AUTHOR_PAGES.species}>Species</NavLink>}
        <NavLink href={SERVER_PAGES.authoring}>Tips</NavLink>
        <NavLink href="/settings">Account</NavLink>
      </nav>
      {suspended && (
        <p className="banner">
          Your account is suspended, so you can’t write outings for now. If that seems wrong,{' '}
          <a href={SERVER_PAGES.contact}>get in touch</a>.
        </p>
      )}
      <Content />
    </div>
  );
}
