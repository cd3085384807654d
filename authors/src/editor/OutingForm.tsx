import type { NamedPlace } from '@nature-guide/contract/gpx';
import { useState, type ReactElement } from 'react';
import { Field, Problem, type FieldValue } from '../components/Field';
import { ACTIVITY_LOOKS } from '../components/labels';
import { useSite } from '../site';
import type { Form } from './form';
import { PhotoField } from './PhotoField';
import { RouteSection } from './RouteSection';
import { SpeciesField } from './SpeciesField';
import { WaypointsSection } from './WaypointsSection';

function ActivityField({ form: { draft, change, problems } }: { form: Form }): ReactElement {
  const toggle = (activity: string): void =>
    change(({ activities }) => ({
      activities: activities.includes(activity)
        ? activities.filter((other) => other !== activity)
        : [...activities, activity],
    }));
  return (
    <fieldset className="field">
      <legend>Ways to go</legend>
      <div className="row">
        {Object.entries(ACTIVITY_LOOKS).map(([activity, { label, icon: Icon }]) => (
          <button
            key={activity}
            className="chip"
            aria-pressed={draft.activities.includes(activity)}
            onClick={() => toggle(activity)}
          >
            <Icon /> {label}
          </button>
        ))}
      </div>
      <Problem>{problems.of('activities')}</Problem>
    </fieldset>
  );
}

export function OutingForm({ form }: { form: Form }): ReactElement {
  const { districts } = useSite().config.region;
  const { draft, change, problems, links } = form;
  const [places, setPlaces] = useState<NamedPlace[]>([]);
  const bind = (field: 'title' | 'summary' | 'area' | 'credit'): FieldValue => ({
    value: draft[field],
    problem: problems.of(field),
    onChange: (value) => change(() => ({ [field]: value })),
  });
  return (
    <div className="outing-form">
      <section className="stack" aria-label="About the outing">
        <h3>About the outing</h3>
        <Field label="Title" {...bind('title')} />
        <Field
          label="Summary"
          rows={3}
          hint="Why go, and who will enjoy it?"
          {...bind('summary')}
        />
        <ActivityField form={form} />
        <PhotoField
          label="Cover photo"
          pictures={draft.cover ? [draft.cover] : []}
          most={1}
          links={links}
          problem={problems.of('cover')}
          onChange={(edit) => change(() => ({ cover: edit([])[0] ?? '' }))}
        />
      </section>
      <RouteSection form={form} onPlaces={setPlaces} />
      <WaypointsSection form={form} places={places} />
      <section className="stack" aria-label="Help people find it">
        <h3>Help people find it</h3>
        <div className="pair">
          <Field
            label="Part of town"
            hint="Guessed from where the route starts."
            choices={Object.fromEntries(districts.map(({ name }) => [name, name]))}
            {...bind('area')}
          />
          <Field
            label="Minutes it takes"
            type="number"
            hint="Guessed from its length and stops."
            value={String(draft.durationMinutes ?? '')}
            problem={problems.of('durationMinutes')}
            onChange={(value) => change(() => ({ durationMinutes: value ? Number(value) : null }))}
          />
        </div>
        <SpeciesField form={form} />
        <Field
          label="Credit (optional)"
          rows={2}
          hint="If the route or the facts came from someone else, say so here."
          {...bind('credit')}
        />
      </section>
    </div>
  );
}
