import {
  distanceText,
  durationText,
  routeKilometers,
  searchSpecies,
  WAYPOINT_KINDS,
  type Proposal,
} from '@nature-guide/contract';
import { Clock, Lightbulb, MapPin, Route } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { serverNow } from '@/lib/api/serverTime';
import { eventTimeText, isPastEvent } from '@/lib/catalog/events';
import { regionTime, titleOf, type Draft, type DraftWaypoint } from '../lib/draft';
import { useSite, useSpecies } from '../site';
import { Badge } from './Badge';
import { ACTIVITY_LOOKS, KIND_LOOKS, type Look } from './labels';
import { Photo } from './Photo';
import { RouteMap } from '../map/RouteMap';

const TAGS_ON_A_CARD = 2;

function Fact({ icon: Icon, label }: Look): ReactNode {
  return (
    label && (
      <span className="fact figure">
        <Icon />
        {label}
      </span>
    )
  );
}

function WaypointPage({
  waypoint,
  place,
  links,
}: {
  waypoint: DraftWaypoint;
  place: string;
  links: Proposal['photoLinks'];
}): ReactElement {
  const { timeZone } = useSite().config.region;
  const { name, kind, description, tips, photos } = waypoint;
  const eventStart = regionTime(waypoint.eventStart, timeZone);
  const eventEnd = regionTime(waypoint.eventEnd, timeZone);
  const look = KIND_LOOKS[kind];
  return (
    <article className="card stack">
      <div className="row">
        {isPastEvent({ eventEnd }, serverNow()) ? (
          <Badge label="Past event" tone="faded" />
        ) : (
          look && <Badge {...look} tone="river" />
        )}
        <span className="figure hint">{place}</span>
      </div>
      <h4>{name || 'Unnamed waypoint'}</h4>
      {eventStart && eventEnd && (
        <p className="figure hint">
          Starts {eventTimeText(eventStart, timeZone)}
          <br />
          Ends {eventTimeText(eventEnd, timeZone)}
        </p>
      )}
      <p className="prose">{description}</p>
      {tips && (
        <div className="tip">
          <strong>
            <Lightbulb /> Insider tip
          </strong>
          <p className="prose">{tips}</p>
        </div>
      )}
      {photos.map((picture, index) => (
        <Photo key={index} picture={picture} links={links} alt={`Photo ${index + 1} of ${name}`} />
      ))}
    </article>
  );
}

/** The outing as the app lays it out: its card in Explore, its page, and each waypoint's. */
export function Preview({ draft, proposal }: { draft: Draft; proposal: Proposal }): ReactElement {
  const { distanceUnit } = useSite().config.region;
  const { data: catalog = [] } = useSpecies();
  const { photoLinks: links, outing } = proposal;
  const { cover, route, waypoints } = draft;
  const duration = durationText(draft.durationMinutes ?? 0);
  const kilometers = outing.distanceKm ?? routeKilometers(route);
  const activities = draft.activities.flatMap((activity) => ACTIVITY_LOOKS[activity] ?? []);
  const tags = draft.species.map((name) => (
    <Badge key={name} tone="fern" label={searchSpecies(catalog, name)[0]?.commonName ?? name} />
  ));
  return (
    <div className="preview">
      <div className="stack">
        <h3 className="caption">In Explore</h3>
        <article className="card stack tight">
          <Photo picture={cover} links={links} alt="" className="wide" />
          <h4>{titleOf(draft)}</h4>
          <p className="figure hint">{[duration, draft.area].filter(Boolean).join(' · ')}</p>
          <div className="row">
            {tags.slice(0, TAGS_ON_A_CARD)}
            {tags.length > TAGS_ON_A_CARD && (
              <Badge tone="faded" label={`+${tags.length - TAGS_ON_A_CARD}`} />
            )}
          </div>
        </article>
        {cover && (
          <>
            <h3 className="caption">The whole cover, as a shared link shows it</h3>
            <Photo picture={cover} links={links} alt="The cover" />
          </>
        )}
      </div>

      <div className="stack">
        <h3 className="caption">Its page</h3>
        <article className="card stack">
          <Photo picture={cover} links={links} alt="" className="hero" />
          <div>
            <h4 className="title">{titleOf(draft)}</h4>
            <p className="hint">
              By <bdi>{outing.authorName}</bdi>
            </p>
          </div>
          <div className="facts">
            <Fact icon={Clock} label={duration} />
            <Fact
              icon={Route}
              label={kilometers ? distanceText(kilometers * 1000, distanceUnit) : ''}
            />
            <Fact icon={MapPin} label={draft.area} />
            {activities.map((look) => (
              <Fact key={look.label} {...look} />
            ))}
          </div>
          <p className="prose">{draft.summary}</p>
          <RouteMap route={route} waypoints={waypoints} />
          {draft.credit && <p className="hint prose">{draft.credit}</p>}
          {WAYPOINT_KINDS.filter((kind) => waypoints.some((one) => one.kind === kind)).map(
            (kind) => (
              <div key={kind} className="stack tight">
                <h5>{KIND_LOOKS[kind]?.label}</h5>
                {waypoints.map(
                  (waypoint, index) =>
                    waypoint.kind === kind && (
                      <p key={waypoint.key} className="numbered">
                        <span className="disc">{index + 1}</span>
                        {waypoint.name}
                      </p>
                    ),
                )}
              </div>
            ),
          )}
          {tags.length > 0 && (
            <div className="stack tight">
              <h5>What you might see</h5>
              <div className="row">{tags}</div>
            </div>
          )}
        </article>
      </div>

      <div className="stack">
        <h3 className="caption">Along the way</h3>
        {waypoints.length === 0 && <p className="hint">No waypoints yet.</p>}
        {waypoints.map((waypoint, index) => (
          <WaypointPage
            key={index}
            waypoint={waypoint}
            links={links}
            place={`${index + 1} of ${waypoints.length}`}
          />
        ))}
      </div>
    </div>
  );
}
