import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** Reached only when no sign-in was waiting for the answer, as after a reload. */
export default function SignedInRoute(): ReactElement {
  return <Redirect href="/welcome" />;
}
