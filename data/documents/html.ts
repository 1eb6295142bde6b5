import escapeHtml from 'escape-html';

/** Markup that `html` inserts as it is. */
export class Html {
  constructor(readonly source: string) {}
}

type Content = Html | string | number | null | false | Content[];

function toSource(content: Content): string {
  if (content instanceof Html) {
    return content.source;
  }
  if (Array.isArray(content)) {
    return content.map(toSource).join('');
  }
  return content === null || content === false
    ? ''
    : escapeHtml(String(content));
}

/** A template tag that escapes every interpolated value except Html. */
export function html(
  strings: TemplateStringsArray,
  ...contents: Content[]
): Html {
  return new Html(
    strings
      .map((text, index) => text + toSource(contents[index] ?? null))
      .join(''),
  );
}
