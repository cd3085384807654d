import { tokenize } from 'linkifyjs';
import { excerpt } from './wording';

const PATH_CHARACTERS = 24;

export interface TextPart {
  text: string;
  href?: string;
}

/** Only what was typed with http or https is a link. It reads as the host that it really leads to. */
export function splitLinks(text: string): TextPart[] {
  return tokenize(text).map(({ v: typed, isLink }) => {
    if (!isLink || !/^https?:\/\//i.test(typed) || !URL.canParse(typed)) return { text: typed };
    const { href, host, pathname, search } = new URL(typed);
    return { text: host + excerpt((pathname + search).replace(/^\/$/, ''), PATH_CHARACTERS), href };
  });
}
