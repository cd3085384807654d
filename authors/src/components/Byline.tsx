import { STARTING_NAME } from '@nature-guide/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { messageOf } from '@/lib/api/client';
import { useSite } from '../site';
import { Field } from './Field';

/** Someone who first signs in here has not been through the app's Avatar Picker. */
export function Byline(): ReactElement {
  const { api, profile } = useSite();
  const [typed, setTyped] = useState(profile.displayName === STARTING_NAME ? '' : null);
  const rename = useMutation({
    mutationFn: (displayName: string) => api.updateOwnProfile({ displayName }),
    onSuccess: () => location.reload(),
  });
  if (typed === null) {
    return (
      <p className="hint">
        Published under the name <bdi>{profile.displayName}</bdi>.{' '}
        <button className="plain small" onClick={() => setTyped(profile.displayName)}>
          Change it
        </button>
      </p>
    );
  }
  return (
    <form
      className="card stack narrow"
      onSubmit={(event) => {
        event.preventDefault();
        rename.mutate(typed);
      }}
    >
      <Field
        autoFocus
        label="Your name"
        hint="Shown on your outings, and on your posts in the app."
        problem={rename.error ? messageOf(rename.error) : undefined}
        value={typed}
        onChange={setTyped}
      />
      <div className="row">
        <button disabled={rename.isPending}>Save my name</button>
        <button type="button" className="plain" onClick={() => setTyped(null)}>
          Not now
        </button>
      </div>
    </form>
  );
}
