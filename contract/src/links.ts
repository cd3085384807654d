export const APP_SCHEME = 'natureguide';
export const APP_NAME = 'Nature Adventure Guide';

/** The app's route to which the server's sign-in page hands the ID token. */
export const SIGNED_IN_ROUTE = 'signed-in';

/** OAuth `state` is one of these, a dot, then a random part. It picks among three fixed addresses. */
export type SignInPlatform = 'app' | 'web' | 'author';

/** Pages that the server itself serves. */
export const SERVER_PAGES = {
  rules: '/about/rules',
  childSafety: '/about/child-safety',
  privacy: '/about/privacy',
  contact: '/about/contact',
  authoring: '/about/authoring',
} as const;

/** The authors' website. `species` takes the name to begin with, as `?name=`. */
export const AUTHOR_PAGES = {
  home: '/author',
  review: '/author/review',
  species: '/author/species',
} as const;

export const postPath = (postId: string): `/post/${string}` => `/post/${postId}`;
export const outingPath = (outingId: string): `/outing/${string}` => `/outing/${outingId}`;
