import { distanceText, nearestOnRoute, OUTING_LIMITS } from '@nature-guide/contract';
import type { NamedPlace } from '@nature-guide/contract/gpx';
import { ArrowDown, ArrowUp, Plus, Trash } from 'lucide-react';
import type { ReactElement } from 'react';
import { ARRIVAL_METERS } from '@/lib/guide/walk';
import { Action } from '../components/Action';
import { Field, Problem, type FieldValue } from '../components/Field';
import { KIND_LOOKS } from '../components/labels';
import { changeWaypoint, regionTime, type DraftWaypoint } from '../lib/draft';
import { addWaypoint, inRouteOrder, isInRouteOrder, nextFreePlace } from '../lib/planning';
import { useSite } from '../site';
import type { Form } from './form';
import { PhotoField } from './PhotoField';

const KINDS = Object.fromEntries(
  Object.entries(KIND_LOOKS).map(([kind, { label }]) => [kind, label]),
);
const REMOVAL_QUESTION = {
  title: 'Remove this waypoint?',
  message: 'Its words and photos go with it.',
  action: 'Remove it',
};

function WaypointFields({
  form,
  waypoint,
  index,
}: {
  form: Form;
  waypoint: DraftWaypoint;
  index: number;
}): ReactElement {
  const { timeZone, distanceUnit } = useSite().config.region;
  const { draft, change, problems, links } = form;
  const { key, description, tips, photos } = waypoint;
  const name = `waypoint ${index + 1}`;
  const metersOff = draft.route.length > 1 ? nearestOnRoute(draft.route, waypoint).metersOff : 0;
  const problem = problems.ofWaypoint(waypoint);

  const set = (fields: Partial<DraftWaypoint>): void =>
    change((now) => changeWaypoint(now, key, () => fields));
  const bind = (
    field: 'name' | 'kind' | 'description' | 'tips' | 'eventStart' | 'eventEnd',
  ): FieldValue => ({
    value: waypoint[field],
    problem: problems.ofWaypoint(waypoint, field),
    onChange: (value) => set({ [field]: value }),
  });
  const onTheClock = (time: string): string => regionTime(time, timeZone)?.slice(0, 16) ?? '';
  const others = draft.waypoints.toSpliced(index, 1);
  const moveTo = (place: number): void =>
    change(() => ({ waypoints: others.toSpliced(place, 0, waypoint) }));

  return (
    <div className="waypoint stack" role="group" aria-label={`Waypoint ${index + 1}`}>
      <div className="row apart">
        <span className="disc">{index + 1}</span>
        <div>
          <button
            className="icon"
            aria-label={`Move ${name} earlier`}
            disabled={index === 0}
            onClick={() => moveTo(index - 1)}
          >
            <ArrowUp />
          </button>
          <button
            className="icon"
            aria-label={`Move ${name} later`}
            disabled={index === others.length}
            onClick={() => moveTo(index + 1)}
          >
            <ArrowDown />
          </button>
          <Action
            className="icon"
            aria-label={`Remove ${name}`}
            question={
              waypoint.name || description || tips || photos.length > 0
                ? REMOVAL_QUESTION
                : undefined
            }
            run={() => change(() => ({ waypoints: others }))}
          >
            <Trash />
          </Action>
        </div>
      </div>
      <Problem>{problem}</Problem>
      {!problem && metersOff > ARRIVAL_METERS && (
        <p className="hint">
          This is {distanceText(metersOff, distanceUnit)} off the route, so its card opens only for
          those who go over to it.
        </p>
      )}
      <div className="pair">
        <Field label="Name" {...bind('name')} />
        <Field
          label="Kind"
          choices={KINDS}
          {...bind('kind')}
          onChange={(kind) => set({ kind, eventStart: '', eventEnd: '' })}
        />
      </div>
      {waypoint.kind === 'event' && (
        <div className="pair">
          <Field
            label="Starts"
            type="datetime-local"
            {...bind('eventStart')}
            value={onTheClock(waypoint.eventStart)}
          />
          <Field
            label="Ends"
            type="datetime-local"
            {...bind('eventEnd')}
            value={onTheClock(waypoint.eventEnd)}
          />
        </div>
      )}
      <Field label="Facts and things to notice" rows={3} {...bind('description')} />
      <Field label="Insider tip (optional)" rows={2} {...bind('tips')} />
      <PhotoField
        label="Photos (optional)"
        pictures={photos}
        most={OUTING_LIMITS.photosPerWaypoint}
        links={links}
        onChange={(edit) =>
          change((now) => changeWaypoint(now, key, (one) => ({ photos: edit(one.photos) })))
        }
      />
    </div>
  );
}

export function WaypointsSection({
  form,
  places,
}: {
  form: Form;
  places: NamedPlace[];
}): ReactElement {
  const { draft, change, problems } = form;
  const { route, waypoints } = draft;
  const isFull = waypoints.length >= OUTING_LIMITS.waypoints;
  const offered = places.filter((place) =>
    waypoints.every(
      ({ name, lat, lng }) => name !== place.name && (lat !== place.lat || lng !== place.lng),
    ),
  );
  return (
    <section className="stack" aria-label="Waypoints">
      <div>
        <h3>Waypoints</h3>
        <p className="hint">
          {route.length > 1
            ? 'The stops along the way. Each one’s card opens as a visitor reaches it.'
            : 'The stops along the way. Add the route first.'}
        </p>
      </div>
      {offered.length > 0 && !isFull && (
        <fieldset className="field">
          <legend>Named in your GPX file</legend>
          <div className="row">
            {offered.map((place, index) => (
              <button
                key={index}
                className="chip"
                onClick={() => change((now) => addWaypoint(now, place, place.name))}
              >
                <Plus /> {place.name}
              </button>
            ))}
          </div>
        </fieldset>
      )}
      {waypoints.map((waypoint, index) => (
        <WaypointFields key={waypoint.key} form={form} waypoint={waypoint} index={index} />
      ))}
      <div className="row">
        <button
          disabled={route.length < 2 || isFull}
          onClick={() => change((now) => addWaypoint(now, nextFreePlace(now)))}
        >
          <Plus /> Add a waypoint
        </button>
        {!isInRouteOrder(draft) && (
          <button className="plain" onClick={() => change(inRouteOrder)}>
            Order them along the route
          </button>
        )}
      </div>
      {isFull && (
        <p className="hint">An outing can have up to {OUTING_LIMITS.waypoints} waypoints.</p>
      )}
      <Problem>{problems.of('waypoints')}</Problem>
    </section>
  );
}
