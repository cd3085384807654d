import escapeHtml from 'escape-html';

/** HTML that is safe to send, because only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Insert = string | number | null | Markup | Insert[];

function render(insert: Insert | undefined): string {
  if (insert instanceof Markup) return insert.source;
  if (Array.isArray(insert)) return insert.map(render).join('');
  return escapeHtml(String(insert ?? ''));
}

/** Escapes every inserted string, so that people's text stays text. */
export function html(parts: TemplateStringsArray, ...inserts: Insert[]): Markup {
  return new Markup(parts.map((part, index) => part + render(inserts[index])).join(''));
}
