import { SIGNED_IN_ROUTE } from '@nature-guide/contract';

/** Android also hands sign-in's return address to the router, which must stay where it is. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(`//${SIGNED_IN_ROUTE}`)) return path;
  return initial ? '/' : null;
}
