import logo from '@iconify-icons/logos/google-icon';
import { SERVER_PAGES, type AppConfig } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { Action } from '../components/Action';
import { CallProblem } from '../components/Field';
import { beginSignIn } from '../lib/session';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`;

export function SignInPage({
  config,
  lastError,
}: {
  config: AppConfig;
  lastError: unknown;
}): ReactElement {
  return (
    <section className="stack narrow">
      <h2>Know a good spot?</h2>
      <p>
        Share a walk, ride, paddle or hammock spot in {config.region.name}. Bring a GPX track or
        draw the route, mark what to look for, and add a photo. A moderator reads it, and then it is
        in everyone’s app. Here is <a href={SERVER_PAGES.authoring}>what makes a good outing</a>.
      </p>
      <Action className="google" run={() => beginSignIn(config)}>
        <img src={`data:image/svg+xml,${encodeURIComponent(LOGO)}`} alt="" />
        Continue with Google
      </Action>
      <CallProblem error={lastError} />
      <p className="hint">
        Use the same account as in the app. By continuing, you agree to the{' '}
        <a href={SERVER_PAGES.rules}>community rules</a> and the{' '}
        <a href={SERVER_PAGES.privacy}>privacy page</a>.
      </p>
    </section>
  );
}
