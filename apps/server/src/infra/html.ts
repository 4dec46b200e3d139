import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only `html` makes it. */
class Html {
  constructor(readonly text: string) {}
}

export type { Html };

type Part = Html | string | number | false | null | undefined | readonly Part[];

function render(part: Part): string {
  if (part instanceof Html) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === false || part === null || part === undefined ? '' : escapeHtml(String(part));
}

/** A template tag that escapes whatever is put into it, except its own results. Attributes must be quoted. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({ raw: strings }, ...parts.map(render)));
}
