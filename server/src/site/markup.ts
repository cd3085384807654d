import escapeHtml from 'escape-html';

/** HTML that is safe to send, because only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Insert = string | number | false | null | undefined | Markup | Insert[];

function render(insert: Insert): string {
  if (insert instanceof Markup) return insert.source;
  if (Array.isArray(insert)) return insert.map(render).join('');
  return insert === false ? '' : escapeHtml(String(insert ?? ''));
}

/** Escapes every inserted string, so that people's text stays text. */
export function html(parts: TemplateStringsArray, ...inserts: Insert[]): Markup {
  return new Markup(parts.map((part, index) => part + render(inserts[index])).join(''));
}

/** For the server's own rules only, since a style is not escaped. */
export const styleElement = (rules: string): Markup => new Markup(`<style>${rules}</style>`);
