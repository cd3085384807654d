import { SPECIES_GROUPS, type SpeciesGroup } from '@nature-guide/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { CallProblem, Field, type FieldValue } from '../components/Field';
import { useSite, useSpecies } from '../site';

const GROUPS = Object.fromEntries(
  SPECIES_GROUPS.map((group) => [group, group.charAt(0).toUpperCase() + group.slice(1)]),
);
const BLANK = { commonName: '', scientificName: '', group: '', sensitive: false };

export function SpeciesPage(): ReactElement {
  const { api } = useSite();
  const catalog = useSpecies();
  const [fields, setFields] = useState({
    ...BLANK,
    commonName: new URLSearchParams(location.search).get('name') ?? '',
  });
  const bind = (field: 'commonName' | 'scientificName' | 'group'): FieldValue => ({
    value: fields[field],
    onChange: (value) => setFields({ ...fields, [field]: value }),
  });
  const {
    mutate,
    isPending,
    error,
    data: outcome,
  } = useMutation({
    async mutationFn() {
      const { id, commonName, scientificName } = await api.addSpecies({
        ...fields,
        group: fields.group as SpeciesGroup,
      });
      const wasKnown = catalog.data?.some((species) => species.id === id);
      setFields(BLANK);
      void catalog.refetch();
      return `${commonName} (${scientificName}) ${wasKnown ? 'was in the guide already' : 'is now in the guide'}. You can pick it in the app.`;
    },
  });
  return (
    <div className="stack narrow">
      <h2>Add a species</h2>
      {outcome && (
        <p className="banner good" role="status">
          {outcome}
        </p>
      )}
      <form
        className="card stack"
        onSubmit={(event) => {
          event.preventDefault();
          mutate();
        }}
      >
        <Field required label="Common name" {...bind('commonName')} />
        <Field
          required
          label="Scientific name"
          hint="Such as Ardea herodias. A genus will do."
          {...bind('scientificName')}
        />
        <Field required label="Group" choices={GROUPS} {...bind('group')} />
        <label className="check">
          <input
            type="checkbox"
            checked={fields.sensitive}
            onChange={({ target }) => setFields({ ...fields, sensitive: target.checked })}
          />
          Crowds could harm it, so keep its places private
        </label>
        <CallProblem error={error} />
        <button className="main" disabled={isPending}>
          Add to the guide
        </button>
      </form>
    </div>
  );
}
