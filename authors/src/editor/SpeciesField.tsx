import { AUTHOR_PAGES, mayAddSpecies, OUTING_LIMITS, searchSpecies } from '@nature-guide/contract';
import { Plus, X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { CallProblem, Field } from '../components/Field';
import { useSite, useSpecies } from '../site';
import type { Form } from './form';

const MATCHES_SHOWN = 8;

export function SpeciesField({ form: { draft, change, problems } }: { form: Form }): ReactElement {
  const { role } = useSite().profile;
  const { data: catalog, error } = useSpecies();
  const [search, setSearch] = useState('');
  const matches = catalog && search.trim() ? searchSpecies(catalog, search) : undefined;
  const offered = (matches ?? []).filter(({ commonName }) => !draft.species.includes(commonName));

  function add(name: string | undefined): void {
    if (!name) return;
    change(({ species }) => ({ species: [...species, name].slice(0, OUTING_LIMITS.species) }));
    setSearch('');
  }

  return (
    <form
      className="stack tight"
      onSubmit={(event) => {
        event.preventDefault();
        add(offered[0]?.commonName);
      }}
    >
      <Field
        type="search"
        label="What you might see (optional)"
        placeholder="Search animals and plants"
        hint="The outing’s card shows the first two."
        problem={problems.of('species')}
        value={search}
        onChange={setSearch}
      />
      {!catalog && <CallProblem error={error} />}
      {offered.length > 0 && (
        <div className="matches">
          {offered.slice(0, MATCHES_SHOWN).map(({ id, commonName, scientificName }) => (
            <button key={id} type="button" onClick={() => add(commonName)}>
              <Plus /> {commonName} <span className="hint">{scientificName}</span>
            </button>
          ))}
        </div>
      )}
      {matches?.length === 0 && (
        <p role="status">
          The guide has no species by that name.{' '}
          {mayAddSpecies(role) ? (
            <a
              target="_blank"
              rel="noreferrer"
              href={`${AUTHOR_PAGES.species}?${new URLSearchParams({ name: search })}`}
            >
              Add it
            </a>
          ) : (
            'A naturalist can add it: ask in the stream.'
          )}
        </p>
      )}
      {draft.species.length > 0 && (
        <div className="row">
          {draft.species.map((name) => (
            <button
              key={name}
              type="button"
              className="chip"
              aria-label={`Remove ${name}`}
              onClick={() =>
                change(({ species }) => ({ species: species.filter((other) => other !== name) }))
              }
            >
              {name} <X />
            </button>
          ))}
        </div>
      )}
    </form>
  );
}
