import { API_ORIGIN } from './origin';

/** The server names its pictures and pages by path. Any other address is left as it is. */
export function serverUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? API_ORIGIN + pathOrUrl : pathOrUrl;
}
