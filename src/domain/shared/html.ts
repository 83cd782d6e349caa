/** Markup that is safe to place in a page, because `html` built it. */
export class Html {
  constructor(readonly text: string) {}
}

export type HtmlPart =
  Html | string | number | null | undefined | false | readonly HtmlPart[];

function render(part: HtmlPart): string {
  if (part === null || part === undefined || part === false) return '';
  if (part instanceof Html) return part.text;
  if (typeof part === 'object') return part.map(render).join('');
  return String(part).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template whose values stay text. Quote every attribute that takes one. */
export function html(markup: TemplateStringsArray, ...parts: HtmlPart[]): Html {
  return new Html(
    markup.reduce(
      (page, literal, index) => page + render(parts[index - 1]) + literal,
    ),
  );
}
