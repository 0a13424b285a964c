import escapeHtml from 'escape-html';

/** Markup that `html` inserts without escaping. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | false | null | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeHtml(content);
  return content instanceof Markup ? content.source : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + renderContent(contents[index]));
  return new Markup(parts.join(''));
}
