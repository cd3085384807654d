import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Action } from '../components/Action';
import { isSaved, recordName, willPass, type Autosave } from '../lib/autosave';
import { useSite } from '../site';

const CLASH_NAMES: Record<string, string> = {
  route: 'route',
  cover: 'cover photo',
  area: 'part of town',
  durationMinutes: 'duration',
  kind: 'kind of waypoint',
  lat: 'place for a waypoint',
  lng: 'place for a waypoint',
  eventStart: 'time for an event',
  eventEnd: 'time for an event',
};

export function SaveStatus({ autosave }: { autosave: Autosave }): ReactElement {
  const { proposal, work, failure } = useStore(autosave.store);
  const isDeviceFull = useStore(
    useSite().drafts.store,
    (records) => records[recordName(proposal.id)]?.isUnsaved,
  );
  if (isSaved(work) || !failure) {
    return <p className="save-status figure hint">{isSaved(work) ? 'Saved' : 'Saving…'}</p>;
  }
  const waiting = isDeviceFull
    ? 'Can’t reach the server. Keep this page open until it is back.'
    : 'Can’t reach the server. Saved on this device.';
  return (
    <p className="save-status waiting" role="status">
      {willPass(failure) ? waiting : `Not saved. ${failure.message}`}
    </p>
  );
}

export function SaveNotices({ autosave }: { autosave: Autosave }): ReactElement {
  const { notice, clashes } = useStore(autosave.store);
  const names = new Set(clashes.map((field) => CLASH_NAMES[field] ?? field));
  return (
    <>
      {notice && (
        <p className="banner row apart" role="status">
          {notice}
          <button className="plain" onClick={() => autosave.store.setState({ notice: null })}>
            Got it
          </button>
        </p>
      )}
      {names.size > 0 && (
        <div className="banner row apart">
          <p role="alert">
            You saved a different {new Intl.ListFormat('en').format(names)} somewhere else.
          </p>
          <div className="row">
            <Action className="plain" run={() => autosave.resolveClashes('mine')}>
              Keep this one
            </Action>
            <Action className="plain" run={() => autosave.resolveClashes('theirs')}>
              Use the other
            </Action>
          </div>
        </div>
      )}
    </>
  );
}
